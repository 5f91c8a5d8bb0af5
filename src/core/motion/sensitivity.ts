export interface SensitivityThresholds {
  /** T: a threshold pair falls below -T and then rises above +T. */
  thresholdG: number;
  /** The depth from which a dip that contains a threshold pair counts. */
  minDepthM: number;
  /** The depth from which a dip that is too slow to reach T counts. */
  minSlowDepthM: number;
}

const THRESHOLDS_BY_SENSITIVITY: Record<number, SensitivityThresholds> = {
  1: { thresholdG: 0.35, minDepthM: 0.3, minSlowDepthM: 0.34 },
  2: { thresholdG: 0.28, minDepthM: 0.22, minSlowDepthM: 0.25 },
  3: { thresholdG: 0.22, minDepthM: 0.16, minSlowDepthM: 0.17 },
  4: { thresholdG: 0.17, minDepthM: 0.13, minSlowDepthM: 0.14 },
  5: { thresholdG: 0.12, minDepthM: 0.1, minSlowDepthM: 0.11 },
};

export function getSensitivityThresholds(
  sensitivity: number,
): SensitivityThresholds {
  const thresholds = THRESHOLDS_BY_SENSITIVITY[sensitivity];
  if (!thresholds) {
    throw new RangeError(
      `sensitivity must be an integer between 1 and 5, received ${sensitivity}`,
    );
  }
  return thresholds;
}
