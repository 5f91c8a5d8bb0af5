import { readFileSync } from "node:fs";
import { join } from "node:path";

import { z } from "zod";

import type { MotionSample } from "../../src/core/motion/gravityProjection";
import { parseMotionRecording } from "../../test/fakes/motionRecording";

const manifestSchema = z
  .array(
    z.object({
      file: z.string(),
      source: z.string(),
      activity: z.string(),
      placement: z.string(),
      expectedRepCount: z.int().nonnegative(),
    }),
  )
  .min(1);

export type Recording = z.infer<typeof manifestSchema>[number] & {
  /** At 50 Hz, in g. */
  samples: MotionSample[];
};

/** Reads `manifest.json` in `directory`, and every recording that it lists. */
export function loadCorpus(directory: string): Recording[] {
  const entries = parseFile(join(directory, "manifest.json"), (text) =>
    manifestSchema.parse(JSON.parse(text)),
  );
  return entries.map((entry) => ({
    ...entry,
    samples: parseFile(join(directory, entry.file), parseMotionRecording),
  }));
}

function parseFile<Result>(
  path: string,
  parseText: (text: string) => Result,
): Result {
  try {
    return parseText(readFileSync(path, "utf8"));
  } catch (error) {
    const reason =
      error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`Cannot load ${path}: ${reason}`, { cause: error });
  }
}
