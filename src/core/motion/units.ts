/** 1 g. */
export const STANDARD_GRAVITY_MPS2 = 9.80665;

/** Every stage after the resampler runs at 50 Hz. */
export const SAMPLE_INTERVAL_MS = 20;
