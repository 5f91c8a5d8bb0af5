import { spawnSync, type SpawnSyncReturns } from "node:child_process";

import type { OutputFormat } from "./formats";
import { SAMPLE_RATE_HZ, type Signal } from "./signal";

const PCM_ARGUMENTS = ["-f", "f32le", "-ar", `${SAMPLE_RATE_HZ}`, "-ac", "1"];
/** Omits the version tags and the random Ogg serial number. */
const BIT_EXACT_ARGUMENTS = ["-fflags", "+bitexact", "-flags:a", "+bitexact"];
const MAX_OUTPUT_BYTES = 64_000_000;

function runFfmpeg(
  args: readonly string[],
  input?: Signal,
): SpawnSyncReturns<Buffer> {
  const result = spawnSync("ffmpeg", ["-hide_banner", "-nostats", ...args], {
    input,
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  if (result.status !== 0) {
    throw new Error(
      `ffmpeg ${args.join(" ")} failed: ${result.stderr ?? result.error}`,
    );
  }
  return result;
}

export function encodeFile(
  signal: Signal,
  filePath: string,
  format: OutputFormat,
): void {
  runFfmpeg(
    [
      ...PCM_ARGUMENTS,
      "-i",
      "pipe:0",
      ...format.encoderArguments,
      ...BIT_EXACT_ARGUMENTS,
      "-y",
      filePath,
    ],
    signal,
  );
}

export function decodeFile(filePath: string, format: OutputFormat): Signal {
  const { stdout } = runFfmpeg([
    "-c:a",
    format.decoder,
    "-i",
    filePath,
    ...PCM_ARGUMENTS,
    "pipe:1",
  ]);
  return new Float32Array(new Uint8Array(stdout).buffer);
}

/** Uses ffmpeg's ebur128 filter, which is independent of loudness.ts. */
export function measureLevels(filePath: string): {
  loudnessLufs: number;
  truePeakDb: number;
} {
  const { stderr } = runFfmpeg([
    "-i",
    filePath,
    "-af",
    "ebur128=peak=true:framelog=verbose",
    "-f",
    "null",
    "-",
  ]);
  const summary = stderr.toString();
  return {
    loudnessLufs: Number(/I:\s+(\S+) LUFS/.exec(summary)?.[1]),
    truePeakDb: Number(/Peak:\s+(\S+) dBFS/.exec(summary)?.[1]),
  };
}
