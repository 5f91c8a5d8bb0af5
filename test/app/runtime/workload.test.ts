import {
  createAlarm,
  createAlarms,
  createTimerRun,
  EVERY_DAY,
} from "../../fakes/factories";
import {
  advanceClock,
  dispatchEvent,
  openApp,
  startApp,
  startRinging,
} from "../../support/startApp";

describe.each(["android", "ios"] as const)("on %s", (platform) => {
  test("an activation without a change writes nothing", async () => {
    const phone = await startApp({
      platform,
      state: {
        alarms: createAlarms(5, { repeatDays: EVERY_DAY }),
        timerRuns: [createTimerRun()],
      },
    });
    phone.scheduler.writeCount = 0;
    phone.storage.writeCount = 0;

    phone.sendToBackground();
    await advanceClock(30_000);
    await openApp(phone);

    expect(phone.scheduler.writeCount).toBe(0);
    expect(phone.storage.writeCount).toBe(0);
  });

  test("a rep costs at most 2 scheduler writes on average", async () => {
    const phone = await startRinging({
      platform,
      state: {
        alarms: [createAlarm({ repeatDays: EVERY_DAY, squatTarget: 100 })],
      },
    });
    await dispatchEvent(phone, { type: "ringSilenced" });
    phone.scheduler.writeCount = 0;

    for (let index = 0; index < 50; index++) {
      await advanceClock(3000);
      await dispatchEvent(phone, { type: "repCounted" });
    }

    expect(phone.scheduler.writeCount).toBeLessThanOrEqual(100);
  });
});

test.each([
  ["an alarm", { alarms: [createAlarm({ hour: 22 })] }],
  [
    "a timer",
    {
      timerRuns: [
        createTimerRun({
          durationSec: 86_399,
          endsAt: "2027-01-11T22:00:00.000Z",
        }),
      ],
    },
  ],
])("does not poll while it waits for %s", async (_, state) => {
  const phone = await startApp({ state });
  const getNowMs = jest.spyOn(phone.clock, "getNowMs");

  await advanceClock(12 * 3_600_000);

  expect(getNowMs).not.toHaveBeenCalled();
});
