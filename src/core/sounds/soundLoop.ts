import { DEFAULT_SOUND_ID } from "../../models/sound";
import type { SoundPlayer } from "../platform/services";
import { SECOND_MS } from "../time/units";
import { withTimeout } from "../time/withTimeout";

const LOAD_TIMEOUT_MS = 3 * SECOND_MS;

export interface SoundLoop {
  /** Resolves to whether a sound is playing. */
  start(): Promise<boolean>;
  /** Only the first call reaches the player, which may belong to another loop afterwards. */
  stop(): void;
}

/** Loops the first of `soundIds` that loads, with the built-in default as the last fallback. */
export function createSoundLoop(
  player: SoundPlayer,
  soundIds: string[],
): SoundLoop {
  let isStopped = false;

  return {
    async start() {
      for (const soundId of new Set([...soundIds, DEFAULT_SOUND_ID])) {
        const [{ status }] = await Promise.allSettled([
          withTimeout(player.play(soundId), LOAD_TIMEOUT_MS),
        ]);
        if (isStopped || status === "fulfilled") {
          return !isStopped;
        }
      }
      return false;
    },
    stop() {
      if (!isStopped) {
        isStopped = true;
        player.stop();
      }
    },
  };
}
