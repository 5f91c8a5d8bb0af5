import Sound from "react-native-sound";

import { getSound } from "../../sounds/catalog";
import { getCueFile } from "../../sounds/cues";
import type { SoundPlayer } from "../services";

/** The library implements this method, but omits it from its type declarations. */
interface SoundWithVolume extends Sound {
  getSystemVolume(callback: (volume: number) => void): void;
}

const INFINITE_LOOP_COUNT = -1;

/** Two of the iPhone's 16 volume steps. */
const MIN_AUDIBLE_VOLUME = 0.125;

const PLATFORM_OPTIONS = {
  // Without mixing, the loss of audio focus would pause the ring.
  android: { category: "Alarm", mixWithOthers: true, extension: "ogg" },
  // Playback ignores the silent switch and continues after locking.
  ios: { category: "Playback", mixWithOthers: false, extension: "caf" },
} as const;

export function createSoundPlayer(platform: "android" | "ios"): SoundPlayer {
  const { category, mixWithOthers, extension } = PLATFORM_OPTIONS[platform];
  let stopCurrent: (() => void) | null = null;
  let loopingSound: Sound | null = null;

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
    loopingSound = null;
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
            loopingSound = sound.setNumberOfLoops(INFINITE_LOOP_COUNT).play();
            resolve();
          })
          .catch(reject);
      });
    },
    stop,
    async ensureAudible() {
      const sound = loopingSound;
      if (!sound || !(await readIsPlaying(sound))) {
        loopingSound?.play();
        return false;
      }
      // On Android the app sets the volume itself, and the library reads the wrong stream.
      return (
        platform === "android" ||
        (await readSystemVolume(sound)) >= MIN_AUDIBLE_VOLUME
      );
    },

    playCue(cueId) {
      loadSound(getCueFile(cueId))
        .then((sound) => sound.play(() => sound.release()))
        .catch(() => {});
    },
  };
}

/** Asks the native player, because `sound.isPlaying()` stays true after an interruption. */
function readIsPlaying(sound: Sound): Promise<boolean> {
  return new Promise((resolve) =>
    sound.getCurrentTime((_seconds, isPlaying) => resolve(isPlaying)),
  );
}

function readSystemVolume(sound: Sound): Promise<number> {
  return new Promise((resolve) =>
    (sound as SoundWithVolume).getSystemVolume(resolve),
  );
}
