import { hasUnsavedStateAtom } from "../../../src/atoms/faultAtoms";
import { loadStatusAtom } from "../../../src/atoms/stateAtoms";
import { cancelDueNotifications } from "../../../src/core/scheduling/cancelDueNotifications";
import {
  createAlarm,
  createAlarmDraft,
  createCompletedSession,
  EVERY_DAY,
} from "../../fakes/factories";
import {
  advanceClock,
  countReps,
  dispatchEvent,
  getAtomValue,
  getState,
  listPendingTimes,
  openApp,
  readStoredValue,
  setUpPhone,
  startApp,
  startRinging,
} from "../../support/startApp";

const state = { alarms: [createAlarm({ repeatDays: EVERY_DAY })] };

describe("a failed write", () => {
  test("discards an edit and keeps the prior alarm scheduled", async () => {
    const phone = await startApp({ state });
    phone.storage.failsWrites = true;

    const isApplied = await dispatchEvent(phone, {
      type: "alarmSaved",
      draft: createAlarmDraft({ hour: 9 }),
    });

    expect(isApplied).toBe(false);
    expect(getState(phone).alarms).toMatchObject([{ hour: 7 }]);
    expect(listPendingTimes(phone)[0]).toBe("2027-01-11T07:00:00.000Z");
  });

  test("lets a ring start, count and end", async () => {
    const phone = await startApp({ state });
    phone.storage.failsWrites = true;
    await advanceClock(60_000);

    await countReps(phone, 5);

    expect(phone.sound.cues.at(-1)).toBe("finish");
    expect(listPendingTimes(phone)[0]).toBe("2027-01-12T07:00:00.000Z");
  });

  test("is reported during a ring", async () => {
    const phone = await startRinging();
    phone.storage.failsWrites = true;

    await countReps(phone, 1);

    expect(getAtomValue(phone, hasUnsavedStateAtom)).toBe(true);
  });

  test("is retried until the session is recorded, once", async () => {
    const phone = await startRinging();
    phone.storage.failsWrites = true;
    await countReps(phone, 5);
    await advanceClock(35_000);

    phone.storage.failsWrites = false;
    await advanceClock(35_000);

    expect(readStoredValue(phone, "v1:sessions:2027-01")).toHaveLength(1);
    expect(readStoredValue(phone, "v1:settings").totalReps).toBe(5);
    expect(getAtomValue(phone, hasUnsavedStateAtom)).toBe(false);
  });
});

test("slow writes lose no rep", async () => {
  const phone = await startRinging();
  await dispatchEvent(phone, { type: "ringSilenced" });
  phone.storage.latencyMs = 2000;

  for (let index = 0; index < 5; index++) {
    phone.getRuntime()!.dispatch({ type: "repCounted" });
    await advanceClock(700);
  }
  await advanceClock(20_000);

  expect(readStoredValue(phone, "v1:settings").totalReps).toBe(5);
});

describe("unreadable storage", () => {
  async function relaunchUnreadable() {
    const phone = await startApp({ state });
    phone.killApp();
    phone.storage.failsReads = true;
    phone.storage.writeCount = 0;
    phone.scheduler.writeCount = 0;
    await openApp(phone);
    return phone;
  }

  test("is reported, and nothing is cancelled or overwritten", async () => {
    const phone = await relaunchUnreadable();

    await dispatchEvent(phone, {
      type: "alarmSaved",
      draft: createAlarmDraft({ id: "alarm-2" }),
    });

    expect(getAtomValue(phone, loadStatusAtom)).toBe("unreadable");
    expect(phone.scheduler.writeCount).toBe(0);
    expect(phone.storage.writeCount).toBe(0);
  });

  test("is read again after 10 s", async () => {
    const phone = await relaunchUnreadable();

    phone.storage.failsReads = false;
    await advanceClock(10_000);

    expect(getState(phone).alarms).toHaveLength(1);
  });

  test("leaves a way to end a ring that keeps the later ones", async () => {
    const phone = await relaunchUnreadable();
    await advanceClock(90_000);
    expect(phone.scheduler.delivered.size).toBe(2);

    await cancelDueNotifications(phone.scheduler, phone.clock.getNowMs());

    expect(phone.scheduler.delivered.size).toBe(0);
    expect(listPendingTimes(phone)[0]).toBe("2027-01-12T07:00:00.000Z");
  });

  test("includes a read that does not settle", async () => {
    const phone = setUpPhone({ state });
    phone.storage.getMany = () => new Promise(() => {});

    await openApp(phone);
    await advanceClock(15_000);

    expect(getAtomValue(phone, loadStatusAtom)).toBe("unreadable");
  });

  test("does not let a session overwrite the month that it could not read", async () => {
    const phone = await startRinging({
      history: [createCompletedSession("2027-01-10T07:00:00.000Z", 8)],
    });
    phone.storage.failsReads = true;
    await countReps(phone, 5);

    phone.storage.failsReads = false;
    await advanceClock(10_000);

    expect(readStoredValue(phone, "v1:sessions:2027-01")).toMatchObject([
      { reps: 8 },
      { reps: 5 },
    ]);
  });
});

test("storage of a newer format is reported and left untouched, like its notifications", async () => {
  const phone = await startApp({ state });
  phone.killApp();
  phone.storage.entries.formatVersion = "2";
  phone.storage.writeCount = 0;
  phone.scheduler.writeCount = 0;

  await openApp(phone);
  await dispatchEvent(phone, { type: "historyCleared" });

  expect(getAtomValue(phone, loadStatusAtom)).toBe("newerFormat");
  expect(phone.storage.writeCount).toBe(0);
  expect(phone.scheduler.writeCount).toBe(0);
});
