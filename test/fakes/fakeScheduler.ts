import type {
  NotificationScheduler,
  PermissionStatus,
  ScheduledNotification,
} from "../../src/core/platform/notifications";
import type { Clock } from "../../src/core/platform/services";
import { DAY_MS } from "../../src/core/time/units";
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
  /** The number of `schedule`, `cancel`, `cancelAll` and `dismiss` calls. */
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
    timer = setTimeout(fireDue, Math.min(fireAtMs - clock.getNowMs(), DAY_MS));
  }

  function fireDue(): void {
    const nowMs = clock.getNowMs();
    const armed = [...pending.values()]
      .filter(({ id }) => !disarmedIds.has(id))
      .sort((first, second) => first.fireAtMs - second.fireAtMs);
    const due = armed.filter(({ fireAtMs }) => fireAtMs <= nowMs);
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
      if (fireAtMs <= clock.getNowMs()) {
        throw new Error(`fireAtMs must be in the future, received ${fireAtMs}`);
      }
      pending.delete(id);
      enforceSystemLimit();
      pending.set(id, { id, fireAtMs, soundId, payload });
      disarmedIds.delete(id);
      if (fireAtMs < timerAtMs) {
        setTimer(fireAtMs);
      }
    },
    async cancel(id) {
      scheduler.writeCount += 1;
      pending.delete(id);
    },
    async cancelAll(group) {
      scheduler.writeCount += 1;
      for (const { id, payload } of [
        ...pending.values(),
        ...delivered.values(),
      ]) {
        if (payload.group === group) {
          pending.delete(id);
          delivered.delete(id);
        }
      }
    },
    async dismiss(id) {
      scheduler.writeCount += 1;
      delivered.delete(id);
    },
    getPending: async () => [...pending.values()],
    getDelivered: async () => [...delivered.values()],
    async saveDirectBootSchedule(notifications) {
      scheduler.directBootSchedule =
        platform === "android" ? notifications : [];
    },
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
