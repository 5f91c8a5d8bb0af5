import { TARGET_LUFS } from "./render";
import { toFrameCount } from "./signal";

export interface Measurements {
  frameCount: number;
  loudnessLufs: number;
  truePeakDb: number;
  bandEnergyRatio: number;
  boundaryPeakDb: number;
}

const MAX_FRAME_COUNT = toFrameCount(30) - 1;
const LOUDNESS_TOLERANCE_LU = 0.5;
const MAX_TRUE_PEAK_DB = -0.5;
const MIN_BAND_ENERGY_RATIO = 0.8;
const MAX_BOUNDARY_PEAK_DB = -50;
const MAX_PLATFORM_BYTES = 12_000_000;

function checkMinimum(name: string, value: number, minimum: number): string[] {
  return value >= minimum
    ? []
    : [`${name} must be at least ${minimum}, received ${value}`];
}

function checkMaximum(name: string, value: number, maximum: number): string[] {
  return value <= maximum
    ? []
    : [`${name} must be at most ${maximum}, received ${value}`];
}

/** The limits of every file, cues included. */
export function getFileViolations(measurements: Measurements): string[] {
  const { frameCount, truePeakDb, bandEnergyRatio, boundaryPeakDb } =
    measurements;
  return [
    ...checkMaximum("frameCount", frameCount, MAX_FRAME_COUNT),
    ...checkMaximum("truePeakDb", truePeakDb, MAX_TRUE_PEAK_DB),
    ...checkMinimum("bandEnergyRatio", bandEnergyRatio, MIN_BAND_ENERGY_RATIO),
    ...checkMaximum("boundaryPeakDb", boundaryPeakDb, MAX_BOUNDARY_PEAK_DB),
  ];
}

/** The additional limits of a loop. Codec padding would shift its rhythm. */
export function getLoopViolations(
  { frameCount, loudnessLufs }: Measurements,
  expectedFrameCount: number,
): string[] {
  return [
    ...checkMinimum("frameCount", frameCount, expectedFrameCount),
    ...checkMaximum("frameCount", frameCount, expectedFrameCount),
    ...checkMinimum(
      "loudnessLufs",
      loudnessLufs,
      TARGET_LUFS - LOUDNESS_TOLERANCE_LU,
    ),
    ...checkMaximum(
      "loudnessLufs",
      loudnessLufs,
      TARGET_LUFS + LOUDNESS_TOLERANCE_LU,
    ),
  ];
}

export function getPlatformViolations(totalBytes: number): string[] {
  return checkMaximum("totalBytes", totalBytes, MAX_PLATFORM_BYTES);
}
