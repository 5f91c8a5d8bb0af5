import { ringProblemsAtom } from "../../atoms/faultAtoms";
import type { NotificationSync } from "../../core/scheduling/notificationSync";
import type { Snapshot } from "../../core/state/stateQueue";
import { DAY_MS, SECOND_MS } from "../../core/time/units";
import type { SquatSession } from "../../models/session";
import { playSessionCue } from "./cueEffect";
import {
  createNotificationEffect,
  getNextSuppressionMs,
} from "./notificationEffect";
import { createSoundEffect, type SoundEffect } from "./soundEffect";
import type { RuntimeContext } from "./types";

/** The delay before a failed read, write or scheduler call is repeated. */
const RETRY_DELAY_MS = 10 * SECOND_MS;

interface Effects {
  apply(snapshot: Snapshot, endedSession?: SquatSession): void;
  waitUntilApplied(): Promise<unknown>;
  scheduleRetry(): void;
  previewSound: SoundEffect["previewSound"];
  dispose(): void;
}

/** Derives sound and notifications from each snapshot, and calls `requestSnapshot` at its deadline. */
export function createEffects(
  context: RuntimeContext,
  sync: NotificationSync,
  requestSnapshot: () => void,
): Effects {
  const { services, store } = context;
  const sound = createSoundEffect(context, requestSnapshot);
  const applyNotifications = createNotificationEffect(context, sync);
  let previous: Snapshot | null = null;
  let completion: Promise<unknown> = Promise.resolve();
  let deadlineTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isDisposed = false;

  function scheduleDeadline(deadlineMs: number): void {
    clearTimeout(deadlineTimer);
    // A delay above 24.8 days overflows `setTimeout`.
    deadlineTimer = setTimeout(
      requestSnapshot,
      Math.min(deadlineMs - services.clock.getNowMs(), DAY_MS),
    );
  }

  function scheduleRetry(): void {
    clearTimeout(retryTimer);
    if (!isDisposed) {
      retryTimer = setTimeout(requestSnapshot, RETRY_DELAY_MS);
    }
  }

  async function applyRinging(snapshot: Snapshot): Promise<void> {
    const soundStart = sound.apply(snapshot);
    const isAudible = sound.isAudible(snapshot.isAppActive);
    scheduleDeadline(
      Math.min(
        snapshot.nextDeadlineMs,
        isAudible ? getNextSuppressionMs(snapshot) : Infinity,
      ),
    );

    await Promise.all([soundStart, applyNotifications(snapshot, isAudible)]);
    if (
      !snapshot.isSaved ||
      store.get(ringProblemsAtom).includes("scheduling")
    ) {
      scheduleRetry();
    }
  }

  return {
    apply(snapshot, endedSession) {
      if (isDisposed) {
        return;
      }
      playSessionCue(services, previous ?? snapshot, snapshot, endedSession);
      if (previous?.timeZone !== snapshot.timeZone) {
        // iOS stores a trigger as a wall time, so a zone change moves all of them.
        sync.requestRecreation();
      }
      previous = snapshot;
      completion = applyRinging(snapshot);
    },
    waitUntilApplied: () => completion,
    scheduleRetry,
    previewSound: sound.previewSound,
    dispose() {
      isDisposed = true;
      clearTimeout(deadlineTimer);
      clearTimeout(retryTimer);
      sound.stop();
    },
  };
}
