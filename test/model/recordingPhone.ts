import { appStateAtom, loadStatusAtom } from "../../src/atoms/stateAtoms";
import type { AppEvent } from "../../src/core/state/reduceAppState";
import type { AppState } from "../../src/models/appState";
import type { PlatformName } from "../fakes/fakeScheduler";
import { advanceClock, setUpPhone } from "../support/startApp";
import type { Sequence } from "./sequences";
import type { Observation, Step } from "./trace";

/** More than the longest chain of reads that the app makes before a write. */
const MAX_READ_CHAIN_LENGTH = 8;

export type RecordingPhone = ReturnType<typeof createRecordingPhone>;

/** Wraps a fake phone, and records an observation before and after each step. */
export function createRecordingPhone(
  platform: PlatformName,
  { now, timeZone, latencyMs, isServiceRefused }: Sequence,
) {
  const phone = setUpPhone({ platform, now, timeZone });
  const { clock, scheduler, storage } = phone;
  storage.latencyMs = latencyMs;
  scheduler.latencyMs = latencyMs;
  scheduler.deliveryDelayMs = latencyMs;
  phone.foregroundService.isRefused ||= isServiceRefused;
  const steps: Step[] = [];
  let isSuspended = false;

  /** Returns null unless the app is running. */
  function getAppState(): AppState | null {
    const store = phone.getRuntime()?.store;
    return store?.get(loadStatusAtom) === "ready"
      ? store.get(appStateAtom)
      : null;
  }

  function observePhone(): Observation {
    const nowMs = clock.getNowMs();
    const state = getAppState();
    return {
      nowMs,
      timeZone: clock.timeZone,
      isRunning: state !== null,
      isInForeground: phone.lifecycle.isActive(),
      isSuspended,
      hasStorageFault: storage.failsReads || storage.failsWrites,
      hasSchedulerFault: scheduler.scheduleFault !== null,
      session: state?.session ?? null,
      dueRingCount:
        state?.pendingRings.filter(({ dueAt }) => Date.parse(dueAt) <= nowMs)
          .length ?? 0,
      notifications: [...scheduler.pending.values()].filter(
        ({ id }) => !scheduler.disarmedIds.has(id),
      ),
      storageEntries: { ...storage.entries },
    };
  }

  async function recordStep(
    action: Step["action"],
    perform: () => unknown,
  ): Promise<Step> {
    const before = steps.at(-1)?.after ?? observePhone();
    await perform();
    await advanceClock();
    const step = { action, before, after: observePhone() };
    steps.push(step);
    return step;
  }

  async function waitUntilResolved<Result>(
    operation: Promise<Result>,
  ): Promise<Result> {
    let isSettled = false;
    const settlement = Promise.allSettled([operation]).then(() => {
      isSettled = true;
    });
    while (!isSettled) {
      await advanceClock(latencyMs);
    }
    await settlement;
    return operation;
  }

  async function waitUntilIdle(): Promise<void> {
    let previousState: AppState | null;
    let previousWriteCount: number;
    do {
      previousState = getAppState();
      previousWriteCount = scheduler.writeCount;
      await advanceClock(MAX_READ_CHAIN_LENGTH * latencyMs);
    } while (
      getAppState() !== previousState ||
      scheduler.writeCount !== previousWriteCount
    );
  }

  return {
    phone,
    steps,
    getAppState,
    recordStep,
    waitUntilIdle,

    markSuspended(): void {
      isSuspended = true;
    },
    /** Waits for the first screen, but not for the scheduler. */
    async openApp(): Promise<void> {
      isSuspended = false;
      await recordStep("other", () =>
        waitUntilResolved(phone.openApp().readRecords(async () => {})),
      );
    },
    /** A native call that is running at the kill still takes effect. */
    async killApp(action: "kill" | "forceStop"): Promise<void> {
      await recordStep(action, () => {
        (action === "kill" ? phone.killApp : phone.forceStopApp)();
        return advanceClock(latencyMs);
      });
    },
    async dispatchEvent(event: AppEvent): Promise<boolean> {
      let isApplied = false;
      const step = await recordStep("dispatch", async () => {
        isApplied = await waitUntilResolved(
          phone.getRuntime()!.dispatch(event),
        );
      });
      step.event = isApplied ? event : undefined;
      return isApplied;
    },
  };
}
