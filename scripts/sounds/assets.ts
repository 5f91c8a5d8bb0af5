import { type SoundId, SOUNDS } from "../../src/core/sounds/catalog";
import { getCueFile } from "../../src/core/sounds/cues";
import type { CueId } from "../../src/models/sound";
import { CLASSIC_COMPOSITIONS } from "./compositions/classic";
import { CUES } from "./compositions/cues";
import { GENTLE_COMPOSITIONS } from "./compositions/gentle";
import { MELODIC_COMPOSITIONS } from "./compositions/melodic";
import { URGENT_COMPOSITIONS } from "./compositions/urgent";
import { renderCue, renderLoop } from "./render";
import type { Signal } from "./signal";
import type { Composition } from "./types";

export interface Asset {
  /** The file name without its extension. */
  baseName: string;
  isLoop: boolean;
  renderSignal: () => Signal;
}

export const COMPOSITIONS: Record<SoundId, Composition> = {
  ...GENTLE_COMPOSITIONS,
  ...MELODIC_COMPOSITIONS,
  ...CLASSIC_COMPOSITIONS,
  ...URGENT_COMPOSITIONS,
};

const ASSETS: readonly Asset[] = [
  ...SOUNDS.map((sound) => ({
    baseName: sound.file,
    isLoop: true,
    renderSignal: () => renderLoop(COMPOSITIONS[sound.id], sound.durationSec),
  })),
  ...Object.entries(CUES).map(([cueId, cue]) => ({
    baseName: getCueFile(cueId as CueId),
    isLoop: false,
    renderSignal: () => renderCue(cue),
  })),
];

/** Returns every asset if `baseNames` is empty. */
export function selectAssets(baseNames: readonly string[]): readonly Asset[] {
  if (baseNames.length === 0) {
    return ASSETS;
  }
  return baseNames.map((baseName) => {
    const asset = ASSETS.find((candidate) => candidate.baseName === baseName);
    if (asset === undefined) {
      throw new Error(
        `baseName must be a sound id or cue_<CueId>, received "${baseName}"`,
      );
    }
    return asset;
  });
}
