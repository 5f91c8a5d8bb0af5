import { createNotificationSync } from "../../../src/core/scheduling/notificationSync";
import { createNotification, NOW_MS } from "../../fakes/factories";
import { createFakeClock } from "../../fakes/fakeClock";
import { createFakeScheduler } from "../../fakes/fakeScheduler";

const FIRST = createNotification("first", NOW_MS + 3_600_000);
const SECOND = createNotification("second", NOW_MS + 7_200_000);
const THIRD = createNotification("third", NOW_MS + 10_800_000);
const FOLLOW_UP = createNotification("followUp", NOW_MS + 30_000, {
  group: "alarm",
  dueAtMs: NOW_MS,
});
const RE_RING = createNotification("reRing", NOW_MS + 30_000, {
  group: "session",
  dueAtMs: NOW_MS,
});

/** Returns a sync that has scheduled `pending`, and a log of its later calls. */
async function setUpSync(pending = [FIRST], pendingLimit = 200) {
  jest.useFakeTimers({ now: NOW_MS });
  const clock = createFakeClock("UTC");
  const scheduler = createFakeScheduler("android", clock);
  const calls: string[] = [];
  const sync = createNotificationSync(
    {
      ...scheduler,
      pendingLimit,
      schedule(id, ...rest) {
        calls.push(`schedule ${id}`);
        return scheduler.schedule(id, ...rest);
      },
      cancel(id) {
        calls.push(`cancel ${id}`);
        return scheduler.cancel(id);
      },
    },
    clock,
  );
  await sync.syncNotifications(pending);
  calls.length = 0;
  return { calls, clock, scheduler, sync };
}

test("applies only the difference, and schedules before it cancels", async () => {
  const { calls, sync } = await setUpSync([FIRST, SECOND]);

  await sync.syncNotifications([SECOND, THIRD]);

  expect(calls).toEqual(["schedule third", "cancel first"]);
});

test("makes room at the limit by cancelling the latest obsolete notification", async () => {
  const { calls, sync } = await setUpSync([FIRST, FOLLOW_UP], 2);

  await sync.syncNotifications([RE_RING]);

  expect(calls).toEqual(["cancel first", "schedule reRing", "cancel followUp"]);
});

test("cancels an ended ring before it schedules later ones", async () => {
  const { calls, sync } = await setUpSync([RE_RING]);

  await sync.syncNotifications([FIRST]);

  expect(calls).toEqual(["cancel reRing", "schedule first"]);
});

test("completes only the urgent groups once it is superseded", async () => {
  const { calls, sync } = await setUpSync([FOLLOW_UP, FIRST]);

  await sync.syncNotifications([RE_RING, SECOND], () => true);

  expect(calls).toEqual(["schedule reRing", "cancel followUp"]);
});

test("keeps a ring's follow-ups when their replacement cannot be scheduled", async () => {
  const { scheduler, sync } = await setUpSync([FOLLOW_UP]);
  scheduler.scheduleFault = "reject";

  await expect(sync.syncNotifications([RE_RING])).rejects.toThrow(
    "scheduleFault",
  );

  expect([...scheduler.pending.keys()]).toEqual(["followUp"]);
});

test("cancels a later notification even when scheduling fails", async () => {
  const { scheduler, sync } = await setUpSync([FIRST]);
  scheduler.scheduleFault = "reject";

  await expect(sync.syncNotifications([SECOND])).rejects.toThrow(
    "scheduleFault",
  );

  expect(scheduler.pending.size).toBe(0);
});

test("continues after a fire time that passed since planning", async () => {
  const { clock, scheduler, sync } = await setUpSync([]);
  clock.offsetMs = 30_000;

  await sync.syncNotifications([FOLLOW_UP, FIRST]);

  expect([...scheduler.pending.keys()]).toEqual(["first"]);
});

test("replaces a notification that the system lost when asked to verify", async () => {
  const { calls, scheduler, sync } = await setUpSync([FIRST, SECOND]);
  scheduler.pending.delete("second");

  sync.requestVerification();
  await sync.syncNotifications([FIRST, SECOND]);

  expect(calls).toEqual(["schedule second"]);
});

describe("the direct boot schedule", () => {
  test("holds the rings by fire time, without wake-up prompts", async () => {
    const prompt = createNotification("prompt", NOW_MS + 1000, {
      kind: "wakeUpCheck",
    });

    const { scheduler } = await setUpSync([SECOND, prompt, FIRST]);

    expect(scheduler.directBootSchedule).toEqual([FIRST, SECOND]);
  });

  test("is updated even when scheduling fails", async () => {
    const { scheduler, sync } = await setUpSync([FIRST]);
    scheduler.scheduleFault = "reject";

    await expect(sync.syncNotifications([SECOND])).rejects.toThrow(
      "scheduleFault",
    );

    expect(scheduler.directBootSchedule).toEqual([SECOND]);
  });
});
