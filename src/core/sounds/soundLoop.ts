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

/**
 * Loops the first of `soundIds` that loads, with the built-in default as the last
 * fallback. Calls `onLateStart` if the last one starts after its load has timed out.
 */
export function createSoundLoop(
  player: SoundPlayer,
  soundIds: string[],
  onLateStart?: () => void,
): SoundLoop {
  let isStopped = false;

  async function reportLateStart(load: Promise<void>): Promise<void> {
    const [{ status }] = await Promise.allSettled([load]);
    if (status === "fulfilled" && !isStopped) {
      onLateStart?.();
    }
  }

  return {
    async start() {
      let load = Promise.resolve();
      for (const soundId of new Set([...soundIds, DEFAULT_SOUND_ID])) {
        load = player.play(soundId);
        const [{ status }] = await Promise.allSettled([
          withTimeout(load, LOAD_TIMEOUT_MS),
        ]);
        if (isStopped || status === "fulfilled") {
          return !isStopped;
        }
      }
      reportLateStart(load);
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
