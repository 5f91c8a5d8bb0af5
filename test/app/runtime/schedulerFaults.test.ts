import { ringProblemsAtom } from "../../../src/atoms/faultAtoms";
import { createAlarm, createAlarmDraft } from "../../fakes/factories";
import {
  advanceClock,
  countReps,
  dispatchEvent,
  getAtomValue,
  getState,
  listFiredTimes,
  listPendingTimes,
  openApp,
  readStoredValue,
  startApp,
  startRinging,
} from "../../support/startApp";

const state = { alarms: [createAlarm()] };

describe.each(["reject", "hang"] as const)(
  "a scheduler whose calls %s",
  (fault) => {
    /** Saves an alarm and waits until the call has timed out. */
    async function saveAlarmDuringFault() {
      const phone = await startApp();
      phone.scheduler.scheduleFault = fault;
      await dispatchEvent(phone, {
        type: "alarmSaved",
        draft: createAlarmDraft({ hour: 8 }),
      });
      await advanceClock(5000);
      return phone;
    }

    test("leaves the alarm enabled and causes a warning", async () => {
      const phone = await saveAlarmDuringFault();

      expect(readStoredValue(phone, "v1:alarms")).toMatchObject([
        { enabled: true },
      ]);
      expect(getAtomValue(phone, ringProblemsAtom)).toEqual(["scheduling"]);
    });

    test("is called again on activation", async () => {
      const phone = await saveAlarmDuringFault();
      phone.scheduler.scheduleFault = null;

      await openApp(phone);

      expect(listPendingTimes(phone)).toHaveLength(21);
      expect(getAtomValue(phone, ringProblemsAtom)).toEqual([]);
    });

    test("is called again after 10 s while the app stays open", async () => {
      const phone = await saveAlarmDuringFault();
      phone.scheduler.scheduleFault = null;

      await advanceClock(10_000);

      expect(listPendingTimes(phone)).toHaveLength(21);
    });

    test("delays neither a ring nor its end", async () => {
      const phone = await startApp({ state });
      phone.scheduler.scheduleFault = fault;
      await advanceClock(60_000);

      await countReps(phone, 5);

      expect(phone.sound.calls).toEqual(["play:morning_bells", "stop"]);
      expect(getState(phone).settings.totalReps).toBe(5);
    });

    test("leaves nothing to ring after the session", async () => {
      const phone = await startRinging();
      phone.scheduler.scheduleFault = fault;

      await countReps(phone, 5);
      await advanceClock(5000);

      expect(listPendingTimes(phone)).toEqual([]);
    });
  },
);

describe("denied notifications", () => {
  test("do not prevent a ring while the app is open", async () => {
    const phone = await startApp({ state });
    phone.scheduler.permission = "denied";

    await advanceClock(60_000);

    expect(listFiredTimes(phone)).toEqual([]);
    expect(phone.sound.playingSoundId).toBe("morning_bells");
  });

  test("are one problem, although iOS then rejects scheduling too", async () => {
    const phone = await startApp({
      platform: "ios",
      state,
      configure: ({ scheduler }) => {
        scheduler.permission = "denied";
        scheduler.scheduleFault = "reject";
      },
    });

    expect(getAtomValue(phone, ringProblemsAtom)).toEqual(["notifications"]);
  });
});

test("recreates the notifications once exact alarms are allowed", async () => {
  const phone = await startApp({
    state,
    configure: ({ systemSettings }) =>
      systemSettings.deniedIds.add("exactAlarms"),
  });
  const schedule = jest.spyOn(phone.scheduler, "schedule");

  phone.systemSettings.deniedIds.clear();
  await openApp(phone);

  expect(schedule).toHaveBeenCalledTimes(21);
});

test("schedules the alarms when the permissions cannot be read", async () => {
  const phone = await startApp({
    state,
    configure: ({ scheduler }) =>
      jest
        .spyOn(scheduler, "permissionStatus")
        .mockRejectedValue(new Error("Native call failed")),
  });

  expect(listPendingTimes(phone)).toHaveLength(21);
});
