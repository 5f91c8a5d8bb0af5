import {
  advanceClock,
  countReps,
  dispatchEvent,
  getState,
  listFiredTimes,
  readStoredValue,
  startApp,
} from "../../support/startApp";

async function requestTestAlarm() {
  const phone = await startApp();
  await dispatchEvent(phone, { type: "testAlarmRequested" });
  return phone;
}

test("rings after 10 s through the scheduler, even if the app is killed", async () => {
  const phone = await requestTestAlarm();

  phone.killApp();
  await advanceClock(10_000);

  expect(listFiredTimes(phone)).toEqual(["2027-01-11T06:59:10.000Z"]);
  expect(phone.sound.playingSoundId).toBe("morning_bells");
});

test("is never recorded", async () => {
  const phone = await requestTestAlarm();
  await advanceClock(10_000);
  expect(getState(phone).session?.source).toBe("test");

  await countReps(phone, 1);

  expect(getState(phone)).toMatchObject({
    session: null,
    settings: { totalReps: 0 },
  });
  expect(readStoredValue(phone, "v1:sessions:2027-01")).toBeNull();
});

test("replaces an earlier request", async () => {
  const phone = await requestTestAlarm();
  await advanceClock(5000);

  await dispatchEvent(phone, { type: "testAlarmRequested" });

  expect(getState(phone).pendingRings).toMatchObject([
    { dueAt: "2027-01-11T06:59:15.000Z" },
  ]);
});

test("is not reported as missed", async () => {
  const phone = await requestTestAlarm();

  phone.reboot(3_600_000);
  await advanceClock();

  expect(getState(phone)).toMatchObject({ pendingRings: [], missedAlarms: [] });
});
