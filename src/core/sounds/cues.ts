import type { CueId } from "../../models/sound";

/** Returns the cue's file name without its extension. */
export function getCueFile(cueId: CueId): string {
  return `cue_${cueId}`;
}
