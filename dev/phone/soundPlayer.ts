import type { SoundPlayer } from "../../src/core/platform/services";
import { getSound } from "../../src/core/sounds/catalog";
import { getCueFile } from "../../src/core/sounds/cues";
import { type AudioChannel, createAudioChannel } from "./audioChannel";

export function createSoundPlayer(
  loopChannel: AudioChannel,
  isFailing: () => boolean,
): SoundPlayer {
  const cueChannel = createAudioChannel({ loops: false });
  return {
    async play(soundId) {
      loopChannel.stop();
      if (isFailing()) {
        throw new Error(
          `Sound ${soundId} failed to load because soundsFail is set`,
        );
      }
      await loopChannel.play(getSound(soundId).file);
    },
    ensureAudible: async () => true,
    stop: loopChannel.stop,
    playCue(cueId) {
      if (!isFailing()) {
        cueChannel.play(getCueFile(cueId)).catch(console.error);
      }
    },
  };
}
