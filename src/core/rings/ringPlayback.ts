import type { NotificationText } from "../platform/notifications";
import type { Services } from "../platform/services";
import { dismissNotifications } from "../scheduling/dismissNotifications";
import { createSoundLoop } from "../sounds/soundLoop";
import { SECOND_MS } from "../time/units";
import { withTimeout } from "../time/withTimeout";

/** How soon a ring recovers from a lowered volume or an audio interruption. */
const OUTPUT_CHECK_INTERVAL_MS = SECOND_MS;
/** A slow scheduler may delay the sound by this much at most. */
const DISMISS_TIMEOUT_MS = SECOND_MS;

export interface RingPlayback {
  /** Starts whatever is not running yet. Call it again to retry a refused service. */
  start(isAppActive: boolean): Promise<void>;
  /** Makes the next `start` show `text`, for a ring that continues the previous one's sound. */
  setText(text: NotificationText): void;
  /** Whether the app's own sound can be heard, so that a notification would double it. */
  isAudible(isAppActive: boolean): boolean;
  hasSoundFailed(): boolean;
  stop(): void;
}

interface RingPlaybackOptions {
  /** The sound to play, followed by its fallbacks. */
  soundIds: string[];
  text: NotificationText;
  /** Called when the sound starts or stops being audible, or every fallback has failed. */
  onSoundStateChange: () => void;
}

/** The sound, vibration, volume and foreground service of one ring. */
export function createRingPlayback(
  services: Services,
  { soundIds, text, onSoundStateChange }: RingPlaybackOptions,
): RingPlayback {
  const { alarmVolume, foregroundService, haptics, scheduler } = services;
  const soundLoop = createSoundLoop(services.sound, soundIds, () =>
    setSoundState("playing"),
  );
  let serviceText = text;
  let soundState: "pending" | "playing" | "muted" | "failed" = "pending";
  let soundStart: Promise<void> | null = null;
  let serviceStart: Promise<void> | null = null;
  let isServiceRunning = false;
  let isStopped = false;
  let outputTimer: ReturnType<typeof setInterval> | undefined;

  function setSoundState(nextState: typeof soundState): void {
    if (nextState !== soundState) {
      soundState = nextState;
      onSoundStateChange();
    }
  }

  async function checkOutput(): Promise<void> {
    alarmVolume.raise();
    if (soundState === "playing" || soundState === "muted") {
      setSoundState(
        (await services.sound.ensureAudible()) ? "playing" : "muted",
      );
    }
  }

  async function startService(isAppActive: boolean): Promise<void> {
    isServiceRunning = await foregroundService.start(serviceText, isAppActive);
    if (!isServiceRunning) {
      serviceStart = null;
    }
  }

  async function startSound(): Promise<void> {
    alarmVolume.raise();
    outputTimer = setInterval(checkOutput, OUTPUT_CHECK_INTERVAL_MS);
    // A delivered notification plays the same sound. If it cannot be dismissed, both play.
    await Promise.allSettled([
      withTimeout(
        dismissNotifications(scheduler, ["ring"]),
        DISMISS_TIMEOUT_MS,
      ),
    ]);
    if (isStopped) {
      return;
    }
    haptics.startVibration();
    setSoundState((await soundLoop.start()) ? "playing" : "failed");
  }

  return {
    async start(isAppActive) {
      serviceStart ??= startService(isAppActive);
      if (!isAppActive) {
        await serviceStart;
      }
      // In the background, only a foreground service may play. Without it, the notifications ring.
      if (!isStopped && (isAppActive || isServiceRunning)) {
        soundStart ??= startSound();
        await soundStart;
      }
    },
    setText(nextText) {
      if (
        nextText.title !== serviceText.title ||
        nextText.body !== serviceText.body
      ) {
        serviceText = nextText;
        serviceStart = null;
      }
    },
    isAudible: (isAppActive) =>
      soundState === "playing" && (isAppActive || isServiceRunning),
    hasSoundFailed: () => soundState === "failed",
    stop() {
      isStopped = true;
      clearInterval(outputTimer);
      soundLoop.stop();
      haptics.stopVibration();
      alarmVolume.restore();
      foregroundService.stop();
    },
  };
}
