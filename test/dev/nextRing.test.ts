import { getNextRingMs } from "../../dev/simulator/nextRing";
import { createAlarm } from "../fakes/factories";
import { startApp } from "../support/startApp";

const ALARM_MS = Date.parse("2027-01-11T07:00:00.000Z");

test("finds no ring without an alarm or a timer", async () => {
  const phone = await startApp();

  expect(getNextRingMs(phone)).toBeNull();
});

test("finds the ring of a killed app", async () => {
  const phone = await startApp({ state: { alarms: [createAlarm()] } });

  phone.killApp();

  expect(getNextRingMs(phone)).toBe(ALARM_MS);
});

test("finds a ring that could not be scheduled", async () => {
  const phone = await startApp({
    state: { alarms: [createAlarm()] },
    configure({ scheduler }) {
      scheduler.scheduleFault = "reject";
    },
  });

  expect(getNextRingMs(phone)).toBe(ALARM_MS);
});
