/** 1 g. */
export const STANDARD_GRAVITY_MPS2 = 9.80665;

/** The resampler's output rate is 50 Hz. */
export const SAMPLE_INTERVAL_MS = 20;

/** A squat is slower than about 1 Hz, so the depth stages work on 10 Hz frames. */
export const SAMPLES_PER_FRAME = 5;
export const FRAME_INTERVAL_SEC =
  (SAMPLES_PER_FRAME * SAMPLE_INTERVAL_MS) / 1000;
