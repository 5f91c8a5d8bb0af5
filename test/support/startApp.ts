import type { Atom } from "jotai";

import { appStateAtom } from "../../src/atoms/stateAtoms";
import type { AppEvent } from "../../src/core/state/reduceAppState";
import type { SquatSession } from "../../src/models/session";
import {
  createAlarm,
  createAppState,
  NOW,
  type StateOverrides,
} from "../fakes/factories";
import {
  createFakePhone,
  type FakePhone,
  type FakePhoneOptions,
} from "../fakes/fakePhone";
import { createStorageEntries } from "../fakes/storageEntries";

export interface PhoneSetup extends FakePhoneOptions {
  /** An ISO 8601 instant. */
  now?: string;
  state?: StateOverrides;
  history?: SquatSession[];
  /** Changes the fakes before the app starts. */
  configure?: (phone: FakePhone) => void;
}

/** Installs fake timers and creates a phone that has the app's data but has not started it. */
export function setUpPhone({
  now = NOW,
  state,
  history,
  configure,
  ...options
}: PhoneSetup = {}) {
  jest.useFakeTimers({ now: Date.parse(now) });
  const phone = createFakePhone(options);
  phone.storage.entries = createStorageEntries(createAppState(state), history);
  configure?.(phone);
  return phone;
}

/** Starts the real runtime in the foreground, without screens. */
export async function startApp(setup?: PhoneSetup) {
  const phone = setUpPhone(setup);
  await phone.openApp().reconcile();
  return phone;
}

/** Starts the app and waits until 07:00, when the default alarm rings. */
export async function startRinging({ state, ...setup }: PhoneSetup = {}) {
  const phone = await startApp({
    ...setup,
    state: { alarms: [createAlarm()], ...state },
  });
  await advanceClock(60_000);
  return phone;
}

/** Brings the app to the foreground, launching it if it was killed. */
export async function openApp(phone: FakePhone) {
  phone.openApp();
  await advanceClock();
}

/** Runs the timers of the next `durationMs` and all the work that they start. */
export async function advanceClock(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

export async function dispatchEvent(phone: FakePhone, event: AppEvent) {
  const isApplied = await phone.getRuntime()!.dispatch(event);
  await advanceClock();
  return isApplied;
}

export function silenceRing(phone: FakePhone) {
  return dispatchEvent(phone, { type: "ringSilenced" });
}

/** Presses Stop and counts `repCount` reps. */
export async function countReps(phone: FakePhone, repCount: number) {
  await silenceRing(phone);
  for (let index = 0; index < repCount; index++) {
    await dispatchEvent(phone, { type: "repCounted" });
  }
}

export function getAtomValue<Value>(phone: FakePhone, atom: Atom<Value>) {
  return phone.getRuntime()!.store.get(atom);
}

export function getState(phone: FakePhone) {
  return getAtomValue(phone, appStateAtom);
}

export function readStoredValue(phone: FakePhone, key: string) {
  return JSON.parse(phone.storage.entries[key] ?? "null");
}

/** Lists the ISO fire times of the notifications that have been displayed. */
export function listFiredTimes(phone: FakePhone) {
  return phone.scheduler.firedLog.map(({ fireAtMs }) =>
    new Date(fireAtMs).toISOString(),
  );
}

/** Lists the ISO fire times of the pending notifications whose id starts with `idPrefix`. */
export function listPendingTimes(phone: FakePhone, idPrefix = "") {
  return [...phone.scheduler.pending.values()]
    .filter(({ id }) => id.startsWith(idPrefix))
    .map(({ fireAtMs }) => new Date(fireAtMs).toISOString())
    .sort();
}
