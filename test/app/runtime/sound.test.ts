import { hasSoundFailedAtom } from "../../../src/atoms/faultAtoms";
import { createAlarm } from "../../fakes/factories";
import {
  advanceClock,
  countReps,
  dispatchEvent,
  getAtomValue,
  getState,
  listFiredTimes,
  startApp,
} from "../../support/startApp";

const state = { alarms: [createAlarm()] };

describe("a sound that does not load", () => {
  test.each(["reject", "hang"] as const)(
    "falls back to the default sound on a %s",
    async (fault) => {
      const phone = await startApp({
        state: {
          alarms: [createAlarm({ soundId: "siren" })],
          settings: { defaultSoundId: "birdsong" },
        },
      });
      phone.sound.loadFaults = { siren: fault };

      await advanceClock(63_000);

      expect(phone.sound.playingSoundId).toBe("birdsong");
    },
  );

  test("falls back to the built-in sound when it is the default itself", async () => {
    const phone = await startApp({
      state: {
        alarms: [createAlarm({ soundId: "siren" })],
        settings: { defaultSoundId: "siren" },
      },
    });
    phone.sound.loadFaults = { siren: "reject" };

    await advanceClock(60_000);

    expect(phone.sound.playingSoundId).toBe("morning_bells");
  });

  test("is reported, and leaves the vibration and the follow-ups, when there is no fallback", async () => {
    const phone = await startApp({ state });
    phone.sound.loadFaults = { morning_bells: "hang" };

    await advanceClock(90_000);

    expect(getAtomValue(phone, hasSoundFailedAtom)).toBe(true);
    expect(phone.haptics.isVibrating).toBe(true);
    expect(phone.scheduler.delivered.size).toBe(1);
  });

  test("does not prevent the squats from ending the ring", async () => {
    const phone = await startApp({ state });
    phone.sound.loadFaults = { morning_bells: "hang" };
    await advanceClock(90_000);

    await countReps(phone, 5);

    expect(getState(phone).settings.totalReps).toBe(5);
    expect(getAtomValue(phone, hasSoundFailedAtom)).toBe(false);
    expect(phone.scheduler.delivered.size).toBe(0);
  });
});

describe("a sound that loads slowly", () => {
  test("counts as playing when it starts after its timeout", async () => {
    const phone = await startApp({ state });
    phone.sound.latencyMs = 4000;
    await advanceClock(60_000);
    phone.scheduler.firedLog = [];

    await advanceClock(60_000);

    expect(getAtomValue(phone, hasSoundFailedAtom)).toBe(false);
    expect(listFiredTimes(phone)).toEqual([]);
  });

  test("does not start after Stop, and neither does a fallback", async () => {
    const phone = await startApp({
      state: { alarms: [createAlarm({ soundId: "siren" })] },
    });
    phone.sound.latencyMs = 4000;
    await advanceClock(61_000);

    await dispatchEvent(phone, { type: "ringSilenced" });
    await advanceClock(20_000);

    expect(phone.sound.calls).toEqual(["play:siren", "stop"]);
  });
});

describe("a preview", () => {
  test("plays until it is stopped", async () => {
    const phone = await startApp();
    const stopPreview = phone.getRuntime()!.previewSound("siren");
    await advanceClock();

    stopPreview();

    expect(phone.sound.calls).toEqual(["play:siren", "stop"]);
  });

  test("is not stopped by the clean-up of the previous one", async () => {
    const phone = await startApp();
    const stopFirstPreview = phone.getRuntime()!.previewSound("siren");
    phone.getRuntime()!.previewSound("birdsong");

    stopFirstPreview();

    expect(phone.sound.playingSoundId).toBe("birdsong");
  });

  test("stops when the app leaves the screen", async () => {
    const phone = await startApp();
    phone.getRuntime()!.previewSound("siren");

    phone.sendToBackground();
    await advanceClock();

    expect(phone.sound.playingSoundId).toBeNull();
  });

  test("can neither stop nor replace a ring", async () => {
    const phone = await startApp({ state });
    const stopPreview = phone.getRuntime()!.previewSound("siren");
    await advanceClock(60_000);

    stopPreview();
    phone.getRuntime()!.previewSound("birdsong");

    expect(phone.sound.playingSoundId).toBe("morning_bells");
  });
});
