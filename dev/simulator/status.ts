import type { NotificationText } from "../../src/core/platform/notifications";
import type { PermissionId } from "../../src/core/scheduling/permissions";
import { SECOND_MS } from "../../src/core/time/units";
import type { PlatformName } from "../../test/fakes/fakeScheduler";
import type { BrowserPhone } from "../phone/browserPhone";
import type { ConditionId } from "../phone/conditions";

/** What the panel and the system screens display. */
export interface PhoneStatus {
  platform: PlatformName;
  conditions: ConditionId[];
  /** Rounded down to a second. */
  nowMs: number;
  processState: "foreground" | "background" | "killed";
  /** Newest first. */
  notifications: NotificationText[];
  /** The page of the system settings that the app has opened. */
  settingsPage: PermissionId | undefined;
  playingFile: string | null;
  isSensorRunning: boolean;
  remainingMotionSec: number;
}

export function readStatus(
  phone: BrowserPhone,
  conditions: ReadonlySet<ConditionId>,
): PhoneStatus {
  return {
    platform: phone.platform,
    conditions: [...conditions],
    nowMs: Math.floor(phone.clock.getNowMs() / SECOND_MS) * SECOND_MS,
    processState: getProcessState(phone),
    notifications: listNotifications(phone),
    settingsPage: phone.systemSettings.openedPages.at(-1) as
      PermissionId | undefined,
    playingFile: phone.getPlayingFile(),
    isSensorRunning: phone.motion.isRunning(),
    remainingMotionSec: Math.ceil(
      phone.motionStream.getRemainingMs() / SECOND_MS,
    ),
  };
}

function getProcessState(phone: BrowserPhone): PhoneStatus["processState"] {
  if (phone.lifecycle.isActive()) {
    return "foreground";
  }
  return phone.getRuntime() ? "background" : "killed";
}

function listNotifications({
  foregroundService,
  scheduler,
}: BrowserPhone): NotificationText[] {
  const delivered = [...scheduler.delivered.values()]
    .map(({ payload }) => payload)
    .reverse();
  return foregroundService.text
    ? [foregroundService.text, ...delivered]
    : delivered;
}
