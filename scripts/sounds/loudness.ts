import { createHighPass, createHighShelf } from "./filters";
import { limitPeaks } from "./limiter";
import {
  applyGain,
  getMeanSquare,
  type Signal,
  toAmplitude,
  toFrameCount,
} from "./signal";

const BLOCK_FRAMES = toFrameCount(0.4);
const HOP_FRAMES = toFrameCount(0.1);
const ABSOLUTE_GATE_LUFS = -70;
const RELATIVE_GATE_LU = -10;
const CONVERGENCE_TOLERANCE_LU = 0.05;
const MAX_ITERATION_COUNT = 12;

function getMeanLufs(blockPowers: readonly number[]): number {
  if (blockPowers.length === 0) {
    return -Infinity;
  }
  const totalPower = blockPowers.reduce((sum, power) => sum + power, 0);
  return -0.691 + 10 * Math.log10(totalPower / blockPowers.length);
}

function gateBlocks(
  blockPowers: readonly number[],
  thresholdLufs: number,
): number[] {
  return blockPowers.filter((power) => getMeanLufs([power]) > thresholdLufs);
}

/** Integrated loudness (ITU-R BS.1770): the gated mean power after K-weighting. */
export function measureLoudnessLufs(signal: Signal): number {
  const weightedSignal = signal
    .map(createHighShelf(1682, Math.SQRT1_2, 4))
    .map(createHighPass(38, 0.5));
  const blockPowers: number[] = [];
  for (let end = BLOCK_FRAMES; end <= signal.length; end += HOP_FRAMES) {
    blockPowers.push(
      getMeanSquare(weightedSignal.subarray(end - BLOCK_FRAMES, end)),
    );
  }
  const audiblePowers = gateBlocks(blockPowers, ABSOLUTE_GATE_LUFS);
  return getMeanLufs(
    gateBlocks(audiblePowers, getMeanLufs(audiblePowers) + RELATIVE_GATE_LU),
  );
}

/** Iterates because the limiter removes part of each gain increase. */
export function normalizeLoudness(
  signal: Signal,
  targetLufs: number,
  ceilingDb: number,
): Signal {
  let gainDb = targetLufs - measureLoudnessLufs(signal);
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const output = limitPeaks(
      applyGain(signal, toAmplitude(gainDb)),
      toAmplitude(ceilingDb),
    );
    const errorLu = targetLufs - measureLoudnessLufs(output);
    if (Math.abs(errorLu) < CONVERGENCE_TOLERANCE_LU) {
      return output;
    }
    gainDb += errorLu;
  }
  throw new Error(
    `signal cannot reach targetLufs ${targetLufs} under ceilingDb ${ceilingDb}`,
  );
}
