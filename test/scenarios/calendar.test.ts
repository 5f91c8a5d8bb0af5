import { getNextAlarmMs } from "../../src/core/alarms/alarmQueries";
import { formatTimeUntil } from "../../src/core/i18n/relativeTime";
import { HOUR_MS } from "../../src/core/time/units";
import type { AlarmDraft } from "../../src/models/alarm";
import { createAlarmDraft, EVERY_DAY, WEEKDAYS } from "../fakes/factories";
import {
  advanceClock,
  countReps,
  dispatchEvent,
  getState,
  listFiredTimes,
  listPendingTimes,
  openApp,
  type PhoneSetup,
  startApp,
} from "../support/startApp";

async function saveAlarmInBerlin(
  fields: Partial<AlarmDraft>,
  setup: PhoneSetup,
) {
  const phone = await startApp({ timeZone: "Europe/Berlin", ...setup });
  const draft = createAlarmDraft({ repeatDays: EVERY_DAY, ...fields });
  await dispatchEvent(phone, { type: "alarmSaved", draft });
  return phone;
}

describe.each(["android", "ios"] as const)("on %s", (platform) => {
  test("a daily alarm keeps its wall time on the day that summer time starts", async () => {
    const phone = await saveAlarmInBerlin(
      { hour: 6 },
      { platform, now: "2027-03-27T22:00Z" },
    );

    phone.killApp();
    await advanceClock(6 * HOUR_MS);

    expect(listFiredTimes(phone)).toEqual(["2027-03-28T04:00:00.000Z"]);
  });

  test("an alarm in the repeated hour rings once, at its first instance", async () => {
    const phone = await saveAlarmInBerlin(
      { hour: 2, minute: 30 },
      { platform, now: "2027-10-30T22:30Z" },
    );
    phone.killApp();

    await advanceClock(2 * HOUR_MS);
    await openApp(phone);
    await countReps(phone, 5);
    await advanceClock(12 * HOUR_MS);

    expect(listFiredTimes(phone)).toEqual(["2027-10-31T00:30:00.000Z"]);
    expect(getState(phone).session).toBeNull();
  });

  test("an alarm in the skipped hour rings at 03:30 that day and at 02:30 the next", async () => {
    const phone = await saveAlarmInBerlin(
      { hour: 2, minute: 30 },
      { platform, now: "2027-03-27T22:30Z" },
    );
    phone.killApp();

    await advanceClock(3 * HOUR_MS);
    await openApp(phone);
    await countReps(phone, 5);
    phone.killApp();
    await advanceClock(23 * HOUR_MS);

    expect(listFiredTimes(phone)).toEqual([
      "2027-03-28T01:30:00.000Z",
      "2027-03-29T00:30:00.000Z",
    ]);
  });

  test("an alarm follows a flight from Berlin to London with the app closed", async () => {
    const phone = await saveAlarmInBerlin(
      { hour: 7 },
      { platform, now: "2027-06-14T18:00Z" },
    );
    phone.killApp();

    phone.setTimeZone("Europe/London");
    await advanceClock(12 * HOUR_MS);

    expect(listFiredTimes(phone)).toEqual(["2027-06-15T06:00:00.000Z"]);
  });
});

test("7 h remain from 23:00 to 07:00 on the night that summer time starts", async () => {
  const phone = await saveAlarmInBerlin(
    { hour: 7 },
    { now: "2027-03-27T23:00+01:00" },
  );

  const nextAlarmMs = getNextAlarmMs(getState(phone).alarms, "Europe/Berlin")!;
  const text = formatTimeUntil(
    nextAlarmMs - phone.clock.getNowMs(),
    phone.getRuntime()!.i18n.t,
  );

  expect(text).toBe("7 h");
});

test("a weekday alarm that is set after its time on Friday rings next on Monday", async () => {
  const phone = await saveAlarmInBerlin(
    { hour: 7, repeatDays: WEEKDAYS },
    { now: "2027-01-08T08:00+01:00" },
  );

  expect(listPendingTimes(phone)[0]).toBe("2027-01-11T06:00:00.000Z");
});
