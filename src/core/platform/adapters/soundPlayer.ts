import Sound from "react-native-sound";

import { getSound } from "../../sounds/catalog";
import type { SoundPlayer } from "../services";

const INFINITE_LOOP_COUNT = -1;

const PLATFORM_OPTIONS = {
  // Without mixing, the loss of audio focus would pause the ring.
  android: { category: "Alarm", mixWithOthers: true, extension: "ogg" },
  // Playback ignores the silent switch and continues after locking.
  ios: { category: "Playback", mixWithOthers: false, extension: "caf" },
} as const;

export function createSoundPlayer(platform: "android" | "ios"): SoundPlayer {
  const { category, mixWithOthers, extension } = PLATFORM_OPTIONS[platform];
  let stopCurrent: (() => void) | null = null;

  Sound.setCategory(category, mixWithOthers);

  function loadSound(file: string): Promise<Sound> {
    const fileName = `${file}.${extension}`;
    return new Promise((resolve, reject) => {
      const sound = new Sound(fileName, Sound.MAIN_BUNDLE, (error) => {
        if (error) {
          reject(
            new Error(`Failed to load ${fileName}: ${JSON.stringify(error)}`),
          );
        } else {
          resolve(sound);
        }
      });
    });
  }

  function stop(): void {
    stopCurrent?.();
    stopCurrent = null;
  }

  return {
    play(soundId) {
      stop();
      return new Promise((resolve, reject) => {
        const discardLoad = (): void => resolve();
        stopCurrent = discardLoad;
        loadSound(getSound(soundId).file)
          .then((sound) => {
            if (stopCurrent !== discardLoad) {
              sound.release();
              return;
            }
            // iOS restarts a stopped but unreleased sound after an interruption.
            stopCurrent = () => sound.stop().release();
            sound.setNumberOfLoops(INFINITE_LOOP_COUNT).play();
            resolve();
          })
          .catch(reject);
      });
    },
    stop,
    playCue(cueId) {
      loadSound(`cue_${cueId}`)
        .then((sound) => sound.play(() => sound.release()))
        .catch(() => {});
    },
  };
}
