import { screen } from "@testing-library/react-native";

import { createAlarm, createSession } from "../fakes/factories";
import {
  advanceClockAndRender,
  killApp,
  launchApp,
  renderApp,
  renderRinging,
} from "../support/renderApp";
import { listFiredTimes, readStoredValue } from "../support/startApp";
import {
  openTab,
  performSquats,
  playRestMotion,
  pressButton,
  readEmergencyCode,
  submitEmergencyCode,
} from "../support/userActions";

test("check 2: completing squats", async () => {
  const phone = await renderApp({
    state: { alarms: [createAlarm({ squatTarget: 5 })] },
  });
  await advanceClockAndRender(60_000);

  await pressButton("Stop");
  await performSquats(phone, 5);
  await pressButton("Done");
  await advanceClockAndRender(120_000);
  await openTab("Records");

  expect(readStoredValue(phone, "v1:sessions:2027-01")).toMatchObject([
    { state: "completed", reps: 5 },
  ]);
  expect(phone.sound.calls).toEqual(["play:morning_bells", "stop"]);
  expect(screen.getByLabelText("Today, 5, 1-day streak")).toBeOnTheScreen();
});

test("check 3: re-ringing after idling", async () => {
  const phone = await renderRinging();
  await pressButton("Stop");
  await performSquats(phone, 2);

  await playRestMotion(phone, 60);

  expect(screen.getByRole("button", { name: "Stop" })).toBeOnTheScreen();
  expect(screen.getByText("2 / 5")).toBeOnTheScreen();
  expect(readStoredValue(phone, "v1:session").ringCount).toBe(2);
});

test("check 4: ringing when the app is killed", async () => {
  const phone = await renderApp({
    platform: "ios",
    state: { alarms: [createAlarm()] },
  });
  killApp(phone);

  await advanceClockAndRender(160_000);
  await launchApp(phone);
  await advanceClockAndRender(120_000);

  expect(listFiredTimes(phone)).toEqual([
    "2027-01-11T07:00:00.000Z",
    "2027-01-11T07:00:30.000Z",
    "2027-01-11T07:01:00.000Z",
    "2027-01-11T07:01:30.000Z",
  ]);
  expect(screen.getByRole("button", { name: "Stop" })).toBeOnTheScreen();
});

test("check 5: wrong emergency code", async () => {
  await renderRinging();
  await pressButton("Emergency stop");
  const firstCode = readEmergencyCode();

  for (const entry of ["000001", "000002", "000003"]) {
    expect(readEmergencyCode()).toBe(firstCode);
    await submitEmergencyCode(entry);
    expect(screen.getByText("Code does not match")).toBeOnTheScreen();
  }

  expect(readEmergencyCode()).not.toBe(firstCode);
});

test("check 6: correct emergency code", async () => {
  const phone = await renderApp({
    state: { session: createSession({ state: "reRinging", reps: 2 }) },
  });
  await pressButton("Emergency stop");

  await submitEmergencyCode(readEmergencyCode());

  expect(readStoredValue(phone, "v1:sessions:2027-01")).toMatchObject([
    { state: "forceStopped", reps: 2 },
  ]);
  expect(readStoredValue(phone, "v1:settings").totalReps).toBe(2);
});
