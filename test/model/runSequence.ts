import { DAY_MS, MINUTE_MS, SECOND_MS } from "../../src/core/time/units";
import type { FakePhone } from "../fakes/fakePhone";
import type { PlatformName } from "../fakes/fakeScheduler";
import { advanceClock } from "../support/startApp";
import { createRecordingPhone, type RecordingPhone } from "./recordingPhone";
import type { Fault, Sequence } from "./sequences";
import type { Step } from "./trace";
import { createUser } from "./userCommands";

/** Outlasts a series of follow-ups. */
const MAX_STEP_MS = 11 * MINUTE_MS;
/** Covers the timeout of a hanging call and the app's retry delay. */
const RECOVERY_MS = 20 * SECOND_MS;

/** Runs the real runtime through `sequence`, and returns what happened. */
export async function runSequence(
  platform: PlatformName,
  sequence: Sequence,
): Promise<Step[]> {
  const recorder = createRecordingPhone(platform, sequence);
  const { phone, recordStep } = recorder;
  const performUserCommand = createUser(recorder);

  for (const { command, isInterrupted } of sequence.commands) {
    switch (command.type) {
      case "open":
        await recorder.openApp();
        break;
      case "background":
        await recordStep("other", phone.sendToBackground);
        break;
      case "kill":
      case "forceStop":
        await recorder.killApp(platform === "android" ? command.type : "kill");
        break;
      case "wait":
        await advancePhoneClock(recorder, command.durationMs);
        break;
      case "waitForRing":
        await advancePhoneClock(
          recorder,
          getTimeUntilRingMs(phone) + command.durationMs,
        );
        break;
      case "suspend":
        await suspendApp(recorder, command.durationMs);
        break;
      case "reboot":
        await recorder.killApp("kill");
        await recordStep("other", () => phone.reboot(command.durationMs));
        break;
      case "moveClock":
        await changeTime(recorder, () =>
          phone.setClock(phone.clock.getNowMs() + command.offsetMs),
        );
        break;
      case "setTimeZone":
        await changeTime(recorder, () => phone.setTimeZone(command.timeZone));
        break;
      case "fail":
        await recordStep("other", () => injectFault(phone, command.fault));
        break;
      case "repair":
        await recordStep("other", () => repairFaults(recorder));
        break;
      default:
        await performUserCommand(command);
    }
    if (!isInterrupted) {
      await recordStep("settle", recorder.waitUntilIdle);
    }
  }
  return recorder.steps;
}

function getTimeUntilRingMs({ clock, scheduler }: FakePhone): number {
  const delaysMs = [...scheduler.pending.values()].map(
    ({ fireAtMs }) => fireAtMs - clock.getNowMs(),
  );
  return Math.max(0, Math.min(...delaysMs, 2 * DAY_MS));
}

async function advancePhoneClock(
  { recordStep }: RecordingPhone,
  durationMs: number,
): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += MAX_STEP_MS) {
    const { after } = await recordStep("other", () =>
      advanceClock(Math.min(durationMs - elapsedMs, MAX_STEP_MS)),
    );
    // Hours of ringing or of retries would show nothing new.
    if (after.session || after.hasStorageFault || after.hasSchedulerFault) {
      return;
    }
  }
}

/** Android runs the app for each delivery, so there it only moves to the background. */
async function suspendApp(
  recorder: RecordingPhone,
  durationMs: number,
): Promise<void> {
  const { phone, recordStep } = recorder;
  await recordStep("other", phone.sendToBackground);
  if (phone.platform === "ios") {
    recorder.markSuspended();
    await recordStep("other", () => phone.suspendApp(durationMs));
  }
}

async function changeTime(
  recorder: RecordingPhone,
  applyChange: () => void,
): Promise<void> {
  const { platform, lifecycle } = recorder.phone;
  if (platform === "ios" && !lifecycle.isActive()) {
    recorder.markSuspended();
  }
  await recorder.recordStep("changeTime", applyChange);
}

function injectFault({ scheduler, storage }: FakePhone, fault: Fault): void {
  if (fault === "write") {
    storage.failsWrites = true;
  } else if (fault === "read") {
    storage.failsReads = true;
  } else {
    scheduler.scheduleFault = fault;
  }
}

/** The app must recover without being reopened. */
async function repairFaults({
  phone: { scheduler, storage },
  waitUntilIdle,
}: RecordingPhone): Promise<void> {
  if (storage.failsWrites || storage.failsReads || scheduler.scheduleFault) {
    storage.failsWrites = false;
    storage.failsReads = false;
    scheduler.scheduleFault = null;
    await waitUntilIdle();
    await advanceClock(RECOVERY_MS);
  }
}
