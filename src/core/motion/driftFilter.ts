/**
 * Integrated acceleration is the true vertical velocity plus a drift that grows with the sensor's
 * bias. A person's true velocity averages zero, so a Kalman filter can treat the integral as a
 * noisy measurement of the drift. The filter trusts that measurement most while the phone is still.
 */
import { interpolate } from "./filters";
import { FRAME_INTERVAL_SEC } from "./units";

// The next 7 constants are standard deviations.
/** Counting normally starts with the user standing. */
const INITIAL_OFFSET_MPS = 0.03;
/** Covers an uncalibrated accelerometer: 0.04 g. */
const INITIAL_BIAS_MPS2 = 0.4;
/** Measurement noise. It is not near zero when still, because a very slow squat also looks still. */
const STILL_VELOCITY_MPS = 0.27;
const MOVING_VELOCITY_MPS = 0.65;
/** Process noise over 1 s. Movement rotates the phone, which changes the vertical bias. */
const OFFSET_NOISE_MPS_PER_G = 0.38;
const BIAS_NOISE_MPS2_PER_G = 0.45;
const STILL_BIAS_NOISE_MPS2 = 0.002;

/** The activity from which the phone is moving: about twice the tremor of a hand. */
const MOVING_ACTIVITY_G = 0.019;

export interface Drift {
  /** The integrated velocity minus the true velocity. */
  offsetMps: number;
  /** The rate at which `offsetMps` grows. */
  biasMps2: number;
}

export interface DriftEstimate extends Drift {
  offsetVariance: number;
  biasVariance: number;
  covariance: number;
}

export const INITIAL_DRIFT_ESTIMATE: DriftEstimate = {
  offsetMps: 0,
  biasMps2: 0,
  offsetVariance: INITIAL_OFFSET_MPS ** 2,
  biasVariance: INITIAL_BIAS_MPS2 ** 2,
  covariance: 0,
};

/** The Kalman prediction step: advances the estimate by one frame. */
export function predictDrift(
  estimate: DriftEstimate,
  activityG: number,
): DriftEstimate {
  const offsetNoiseMps = OFFSET_NOISE_MPS_PER_G * activityG;
  const biasNoiseMps2 =
    STILL_BIAS_NOISE_MPS2 + BIAS_NOISE_MPS2_PER_G * activityG;
  const covariance =
    estimate.covariance + FRAME_INTERVAL_SEC * estimate.biasVariance;
  return {
    offsetMps: estimate.offsetMps + FRAME_INTERVAL_SEC * estimate.biasMps2,
    biasMps2: estimate.biasMps2,
    offsetVariance:
      estimate.offsetVariance +
      FRAME_INTERVAL_SEC *
        (estimate.covariance + covariance + offsetNoiseMps ** 2),
    biasVariance:
      estimate.biasVariance + FRAME_INTERVAL_SEC * biasNoiseMps2 ** 2,
    covariance,
  };
}

/** The Kalman correction step, with `integratedVelocityMps` as the measurement of the offset. */
export function correctDrift(
  predicted: DriftEstimate,
  integratedVelocityMps: number,
  activityG: number,
): DriftEstimate {
  const movingFraction = Math.min(1, (activityG / MOVING_ACTIVITY_G) ** 2);
  const noiseMps = interpolate(
    STILL_VELOCITY_MPS,
    MOVING_VELOCITY_MPS,
    movingFraction,
  );
  const innovationMps = integratedVelocityMps - predicted.offsetMps;
  const innovationVariance = predicted.offsetVariance + noiseMps ** 2;
  const offsetGain = predicted.offsetVariance / innovationVariance;
  const biasGain = predicted.covariance / innovationVariance;
  return {
    offsetMps: predicted.offsetMps + offsetGain * innovationMps,
    biasMps2: predicted.biasMps2 + biasGain * innovationMps,
    offsetVariance: (1 - offsetGain) * predicted.offsetVariance,
    biasVariance: predicted.biasVariance - biasGain * predicted.covariance,
    covariance: (1 - offsetGain) * predicted.covariance,
  };
}

/**
 * The Rauch-Tung-Striebel smoothing step: revises a frame's estimate with all later frames.
 * It computes `x + P Fᵀ w`, where `w = nextP⁻¹ (nextSmoothed - nextPredicted)`.
 */
export function smoothDrift(
  corrected: DriftEstimate,
  nextPredicted: DriftEstimate,
  nextSmoothed: Drift,
): Drift {
  const { offsetVariance, biasVariance, covariance } = nextPredicted;
  const offsetErrorMps = nextSmoothed.offsetMps - nextPredicted.offsetMps;
  const biasErrorMps2 = nextSmoothed.biasMps2 - nextPredicted.biasMps2;
  const determinant = offsetVariance * biasVariance - covariance * covariance;
  const offsetWeight =
    (biasVariance * offsetErrorMps - covariance * biasErrorMps2) / determinant;
  const biasWeight =
    (offsetVariance * biasErrorMps2 - covariance * offsetErrorMps) /
      determinant +
    FRAME_INTERVAL_SEC * offsetWeight;
  return {
    offsetMps:
      corrected.offsetMps +
      corrected.offsetVariance * offsetWeight +
      corrected.covariance * biasWeight,
    biasMps2:
      corrected.biasMps2 +
      corrected.covariance * offsetWeight +
      corrected.biasVariance * biasWeight,
  };
}
