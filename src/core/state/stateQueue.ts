import { Mutex } from "async-mutex";

import type { AppState } from "../../models/appState";
import type { SquatSession } from "../../models/session";
import { createId } from "../createId";
import type { Services } from "../platform/services";
import type { PlannedNotification } from "../scheduling/notificationSeries";
import { planNotifications } from "../scheduling/planNotifications";
import { recordNotificationIds } from "../scheduling/recordNotificationIds";
import {
  expireInterruptedSession,
  startDueSession,
} from "../session/sessionLifecycle";
import { loadState, NewerFormatError } from "../storage/loadState";
import { createRecordStore, type RecordStore } from "../storage/recordStore";
import { saveState } from "../storage/saveState";
import { getNextDeadlineMs } from "./nextDeadline";
import { reconcileState } from "./reconcileState";
import {
  type AppEvent,
  isSessionEvent,
  reduceAppState,
} from "./reduceAppState";

interface TransitionContext {
  nowMs: number;
  timeZone: string;
  isAppActive: boolean;
}

/** A committed state, with everything that the effects derive from it. */
export interface Snapshot extends TransitionContext {
  state: AppState;
  plan: PlannedNotification[];
  nextDeadlineMs: number;
  /** False when the write failed, so that `state` exists only in memory. */
  isSaved: boolean;
}

export type LoadFailure = "unreadable" | "newerFormat";

interface StateListener {
  /** `endedSession` is the session that the committed event ended, if any. */
  onCommit(snapshot: Snapshot, endedSession?: SquatSession): void;
  onLoadFailure(failure: LoadFailure): void;
}

export interface StateQueue {
  /**
   * Reconciles the state with the clock and applies `event`, if given. Resolves
   * to false when the event was discarded because it could not be stored.
   */
  enqueue(event?: AppEvent): Promise<boolean>;
  /** Runs `read` between two transitions. */
  readRecords<Result>(
    read: (store: RecordStore) => Promise<Result>,
  ): Promise<Result>;
}

/** The only path that changes state: event, pure transition, atomic write, commit. */
export function createStateQueue(
  { clock, lifecycle, scheduler, storage }: Services,
  listener: StateListener,
): StateQueue {
  const mutex = new Mutex();
  const store = createRecordStore(storage, clock);
  let states: { current: AppState; stored: AppState } | null = null;

  async function loadStates(): Promise<typeof states> {
    try {
      const stored = await loadState(store, scheduler);
      return {
        stored,
        current: expireInterruptedSession(stored, clock.getNowMs()),
      };
    } catch (error) {
      listener.onLoadFailure(
        error instanceof NewerFormatError ? "newerFormat" : "unreadable",
      );
      return null;
    }
  }

  async function planAndSave(
    stored: AppState,
    next: AppState,
    context: TransitionContext,
    event?: AppEvent,
  ): Promise<Snapshot> {
    const plan = planNotifications(
      next,
      context.nowMs,
      context.timeZone,
      scheduler.pendingLimit,
    );
    const state = recordNotificationIds(next, plan);
    const snapshot = {
      ...context,
      plan,
      nextDeadlineMs: getNextDeadlineMs(state, context.nowMs, context.timeZone),
    };
    try {
      return {
        ...snapshot,
        state: await saveState(
          store,
          stored,
          state,
          event?.type === "historyCleared",
        ),
        isSaved: true,
      };
    } catch {
      return { ...snapshot, state, isSaved: false };
    }
  }

  async function processEvent(event?: AppEvent): Promise<boolean> {
    states ??= await loadStates();
    if (!states) {
      return false;
    }
    const context = {
      nowMs: clock.getNowMs(),
      timeZone: clock.getTimeZone(),
      isAppActive: lifecycle.isActive(),
    };
    const before = advanceState(states.current, context);
    const after = event ? applyEvent(before, event, context) : before;
    const snapshot = await planAndSave(states.stored, after, context, event);

    if (!snapshot.isSaved && event && requiresWrite(event)) {
      await processEvent();
      return false;
    }
    states = {
      current: snapshot.state,
      stored: snapshot.isSaved ? snapshot.state : states.stored,
    };
    listener.onCommit(
      snapshot,
      after.unrecordedSessions.find(({ id }) => id === before.session?.id),
    );
    return true;
  }

  function enqueue(event?: AppEvent): Promise<boolean> {
    // An event for a session that ends in the meantime must not reach the next one.
    const targetSession =
      event && isSessionEvent(event) ? states?.current.session : null;
    return mutex.runExclusive(() => {
      const isStale =
        targetSession && targetSession.id !== states?.current.session?.id;
      return processEvent(isStale ? undefined : event);
    });
  }

  return {
    enqueue,
    readRecords: (read) =>
      mutex.runExclusive(async () => {
        const result = await read(store);
        if (store.hasQueuedRepairs()) {
          await processEvent();
        }
        return result;
      }),
  };
}

/** A session starts only when Ringing can be shown. */
function advanceState(
  state: AppState,
  { nowMs, timeZone, isAppActive }: TransitionContext,
): AppState {
  const reconciled = reconcileState(state, nowMs, timeZone);
  return isAppActive
    ? startDueSession(reconciled, createId(), nowMs, timeZone)
    : reconciled;
}

/** An event that leaves the session open changes nothing that needs to be reconciled. */
function applyEvent(
  state: AppState,
  event: AppEvent,
  context: TransitionContext,
): AppState {
  const result = reduceAppState(state, event, context.nowMs, context.timeZone);
  return isSessionEvent(event) && result.session
    ? result
    : advanceState(result, context);
}

/** A failed write discards an edit, but never prevents a ring from being counted or ended. */
function requiresWrite(event: AppEvent): boolean {
  return !isSessionEvent(event) && event.type !== "wakeUpConfirmed";
}
