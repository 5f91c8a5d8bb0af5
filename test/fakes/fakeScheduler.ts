import type {
  NotificationScheduler,
  PermissionStatus,
  ScheduledNotification,
} from "../../src/core/platform/notifications";
import type { Clock } from "../../src/core/platform/services";
import { DAY_MS } from "../../src/core/time/units";
import { runWithLatency } from "./fakeLatency";
import { createListeners } from "./listeners";

export type PlatformName = "android" | "ios";

const APP_LIMITS = { android: 200, ios: 60 };
const SYSTEM_LIMITS = { android: 500, ios: 64 };

export interface FakeScheduler extends NotificationScheduler {
  pending: Map<string, ScheduledNotification>;
  delivered: Map<string, ScheduledNotification>;
  /** Every notification that has been displayed, oldest first. */
  firedLog: ScheduledNotification[];
  /** Ids that are listed as pending but have no system alarm, as after a force stop. */
  disarmedIds: Set<string>;
  directBootSchedule: ScheduledNotification[];
  permission: PermissionStatus;
  /** The user's answer to the permission prompt. */
  promptAnswer: PermissionStatus;
  /** Makes `schedule` reject, or never settle. */
  scheduleFault: "reject" | "hang" | null;
  /** How long each call takes, except those for the permission. */
  latencyMs: number;
  /** How long after its fire time the system delivers a notification. */
  deliveryDelayMs: number;
  /** The number of calls that schedule, cancel, dismiss or save. */
  writeCount: number;
  /** Fires what is due, and sets a timer for the rest. Call it after the clock jumps. */
  fireDue(): void;
  emitForegroundEvent(): void;
}

/** Keeps notifications in memory, fires them by `clock` and enforces the platform's limits. */
export function createFakeScheduler(
  platform: PlatformName,
  clock: Clock,
  onDelivery: () => void = () => {},
): FakeScheduler {
  const listeners = createListeners();
  const pending = new Map<string, ScheduledNotification>();
  const delivered = new Map<string, ScheduledNotification>();
  const disarmedIds = new Set<string>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let timerAtMs = Infinity;

  function setTimer(fireAtMs: number): void {
    clearTimeout(timer);
    timerAtMs = fireAtMs;
    const delayMs = fireAtMs + scheduler.deliveryDelayMs - clock.getNowMs();
    timer = setTimeout(fireDue, Math.min(delayMs, DAY_MS));
  }

  function fireDue(): void {
    const latestDueMs = clock.getNowMs() - scheduler.deliveryDelayMs;
    const armed = [...pending.values()]
      .filter(({ id }) => !disarmedIds.has(id))
      .sort((first, second) => first.fireAtMs - second.fireAtMs);
    const due = armed.filter(({ fireAtMs }) => fireAtMs <= latestDueMs);
    due.forEach(({ id }) => pending.delete(id));
    setTimer(armed[due.length]?.fireAtMs ?? Infinity);

    if (due.length > 0 && scheduler.permission === "granted") {
      due.forEach((notification) =>
        delivered.set(notification.id, notification),
      );
      scheduler.firedLog.push(...due);
      onDelivery();
    }
  }

  function enforceSystemLimit(): void {
    const [oldestId] = pending.keys();
    if (oldestId === undefined || pending.size < SYSTEM_LIMITS[platform]) {
      return;
    }
    if (platform === "android") {
      throw new Error(
        `The alarm count must be at most ${SYSTEM_LIMITS.android}`,
      );
    }
    pending.delete(oldestId);
  }

  function addPending(notification: ScheduledNotification): void {
    const { id, fireAtMs } = notification;
    if (fireAtMs <= clock.getNowMs()) {
      throw new Error(`fireAtMs must be in the future, received ${fireAtMs}`);
    }
    pending.delete(id);
    enforceSystemLimit();
    pending.set(id, notification);
    disarmedIds.delete(id);
    if (fireAtMs < timerAtMs) {
      setTimer(fireAtMs);
    }
  }

  function removeGroup(group: string): void {
    for (const { id, payload } of [
      ...pending.values(),
      ...delivered.values(),
    ]) {
      if (payload.group === group) {
        pending.delete(id);
        delivered.delete(id);
      }
    }
  }

  async function runWrite(write: () => void): Promise<void> {
    scheduler.writeCount += 1;
    await runWithLatency(scheduler.latencyMs, write);
  }

  const scheduler: FakeScheduler = {
    pendingLimit: APP_LIMITS[platform],
    pending,
    delivered,
    disarmedIds,
    firedLog: [],
    directBootSchedule: [],
    permission: "granted",
    promptAnswer: "granted",
    scheduleFault: null,
    latencyMs: 0,
    deliveryDelayMs: 0,
    writeCount: 0,
    fireDue,
    emitForegroundEvent: listeners.notify,
    subscribe: listeners.subscribe,

    async schedule(id, fireAtMs, soundId, payload) {
      scheduler.writeCount += 1;
      if (scheduler.scheduleFault === "hang") {
        await new Promise(() => {});
      }
      if (scheduler.scheduleFault === "reject") {
        throw new Error("Scheduling failed because scheduleFault is reject");
      }
      await runWithLatency(scheduler.latencyMs, () =>
        addPending({ id, fireAtMs, soundId, payload }),
      );
    },
    cancel: (id) => runWrite(() => pending.delete(id)),
    cancelAll: (group) => runWrite(() => removeGroup(group)),
    dismiss: (id) => runWrite(() => delivered.delete(id)),
    getPending: () =>
      runWithLatency(scheduler.latencyMs, () => [...pending.values()]),
    getDelivered: () =>
      runWithLatency(scheduler.latencyMs, () => [...delivered.values()]),
    saveDirectBootSchedule: (notifications) =>
      runWrite(() => {
        scheduler.directBootSchedule =
          platform === "android" ? notifications : [];
      }),
    permissionStatus: async () => scheduler.permission,
    async requestPermission() {
      if (scheduler.permission === "undetermined") {
        scheduler.permission = scheduler.promptAnswer;
      }
      return scheduler.permission;
    },
  };
  return scheduler;
}
