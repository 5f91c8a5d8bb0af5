import { wakeUpPromptAtom } from "../../../src/atoms/sessionAtoms";
import { createAlarm, createTimerRun } from "../../fakes/factories";
import {
  advanceClock,
  countReps,
  dispatchEvent,
  getAtomValue,
  getState,
  listFiredTimes,
  listPendingTimes,
  openApp,
  type PhoneSetup,
  startRinging,
} from "../../support/startApp";

const alarms = [createAlarm({ label: "Work", hasWakeUpCheck: true })];

/** Completes the squats at 07:00. */
async function completeAlarm(setup?: PhoneSetup) {
  const phone = await startRinging({ state: { alarms }, ...setup });
  await countReps(phone, 5);
  phone.scheduler.firedLog = [];
  return phone;
}

test("does not follow an alarm that has it off", async () => {
  const phone = await completeAlarm({ state: { alarms: [createAlarm()] } });

  expect(listPendingTimes(phone)).toEqual([]);
});

test("does not follow an emergency stop", async () => {
  const phone = await startRinging({ state: { alarms } });

  await dispatchEvent(phone, { type: "emergencyCodeAccepted" });

  expect(listPendingTimes(phone)).toEqual([]);
});

test("prompts in the app 5 minutes after the squats", async () => {
  const phone = await completeAlarm();

  await advanceClock(299_999);
  expect(getAtomValue(phone, wakeUpPromptAtom)).toBeNull();

  await advanceClock(1);
  expect(getAtomValue(phone, wakeUpPromptAtom)).toMatchObject({
    dueAt: "2027-01-11T07:06:00.000Z",
  });
});

test("prompts with a notification although the app is open", async () => {
  const phone = await completeAlarm();
  phone.scheduler.deliveryDelayMs = 700;

  await advanceClock(301_000);

  expect([...phone.scheduler.delivered.values()]).toMatchObject([
    { soundId: null, payload: { title: "Still awake?" } },
  ]);
});

test("ends when the user answers", async () => {
  const phone = await completeAlarm();
  await advanceClock(359_000);

  await dispatchEvent(phone, { type: "wakeUpConfirmed" });

  expect(getAtomValue(phone, wakeUpPromptAtom)).toBeNull();
  expect(listPendingTimes(phone)).toEqual([]);
  expect(phone.scheduler.delivered.size).toBe(0);
});

test("accepts the answer when it cannot be stored", async () => {
  const phone = await completeAlarm();
  await advanceClock(300_000);
  phone.storage.failsWrites = true;

  await dispatchEvent(phone, { type: "wakeUpConfirmed" });

  expect(listPendingTimes(phone)).toEqual([]);
});

test("rings the alarm again after 60 s without an answer", async () => {
  const phone = await completeAlarm();

  await advanceClock(360_000);

  expect(getState(phone).session).toMatchObject({
    state: "ringing",
    label: "Work",
    target: 5,
    reps: 0,
  });
});

test.each(["android", "ios"] as const)(
  "prompts and rings after a kill on %s",
  async (platform) => {
    const phone = await completeAlarm({ platform });

    phone.killApp();
    await advanceClock(360_000);
    await openApp(phone);

    expect(listFiredTimes(phone)).toEqual([
      "2027-01-11T07:05:00.000Z",
      "2027-01-11T07:06:00.000Z",
    ]);
    expect(getState(phone).session?.state).toBe("ringing");
  },
);

test("counts its 5 minutes from the latest squats", async () => {
  const phone = await completeAlarm({
    state: { alarms, timerRuns: [createTimerRun()] },
  });
  await advanceClock(60_000);

  await countReps(phone, 5);

  expect(listPendingTimes(phone)[0]).toBe("2027-01-11T07:06:00.000Z");
});

test.each([
  { type: "alarmDeleted", alarmId: "alarm-1" },
  { type: "alarmToggled", alarmId: "alarm-1", enabled: false },
] as const)("is cancelled by $type for its alarm", async (event) => {
  const phone = await startRinging({
    state: { alarms: [createAlarm({ repeatDays: [1], hasWakeUpCheck: true })] },
  });
  await countReps(phone, 5);

  await dispatchEvent(phone, event);

  expect(phone.scheduler.pending.size).toBe(0);
});
