import type { CueId } from "../../models/sound";
import type { Services } from "../platform/services";

/** Returns the cue's file name without its extension. */
export function getCueFile(cueId: CueId): string {
  return `cue_${cueId}`;
}

/** Reports by touch and sound, because the screen faces the chest during squats. */
export function playCue({ haptics, sound }: Services, cueId: CueId): void {
  haptics.playCue(cueId);
  sound.playCue(cueId);
}
