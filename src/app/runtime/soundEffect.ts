import { hasSoundFailedAtom } from "../../atoms/faultAtoms";
import {
  createRingPlayback,
  type RingPlayback,
} from "../../core/rings/ringPlayback";
import { getAudibleRing } from "../../core/rings/ringQueries";
import { describeForegroundService } from "../../core/scheduling/notificationContent";
import { createSoundLoop, type SoundLoop } from "../../core/sounds/soundLoop";
import type { Snapshot } from "../../core/state/stateQueue";
import type { RuntimeContext } from "./types";

export interface SoundEffect {
  apply(snapshot: Snapshot): Promise<void>;
  isAudible(isAppActive: boolean): boolean;
  previewSound(soundId: string): () => void;
  stop(): void;
}

/** Owns the one sound player. A ring takes it from a preview. */
export function createSoundEffect(
  { services, store, i18n }: RuntimeContext,
  onSoundStateChange: () => void,
): SoundEffect {
  let current: { soundId: string; playback: RingPlayback } | null = null;
  let preview: SoundLoop | null = null;

  // An earlier process may have been killed while the volume was raised.
  services.alarmVolume.restore();

  function stop(): void {
    preview?.stop();
    current?.playback.stop();
    current = null;
  }

  return {
    async apply({ state, nowMs, isAppActive }) {
      const ring = getAudibleRing(state, nowMs);
      if (ring?.soundId !== current?.soundId) {
        stop();
      }
      if (!isAppActive) {
        preview?.stop();
      }
      if (ring) {
        const text = describeForegroundService(ring, i18n.t);
        current ??= {
          soundId: ring.soundId,
          playback: createRingPlayback(services, {
            soundIds: [ring.soundId, state.settings.defaultSoundId],
            text,
            onSoundStateChange,
          }),
        };
        current.playback.setText(text);
      }
      store.set(
        hasSoundFailedAtom,
        current?.playback.hasSoundFailed() ?? false,
      );
      await current?.playback.start(isAppActive);
    },

    isAudible: (isAppActive) =>
      current?.playback.isAudible(isAppActive) ?? false,

    previewSound(soundId) {
      if (current) {
        return () => {};
      }
      preview?.stop();
      preview = createSoundLoop(services.sound, [soundId]);
      preview.start();
      return preview.stop;
    },

    stop,
  };
}
