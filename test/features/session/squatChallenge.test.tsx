import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import {
  createShakeMotion,
  createShallowBendMotion,
} from "../../fakes/syntheticMotion";
import {
  advanceClockAndRender,
  killApp,
  launchApp,
  renderRinging,
  runSystemAction,
} from "../../support/renderApp";
import {
  performSquats,
  playMotion,
  playRestMotion,
  pressButton,
} from "../../support/userActions";

async function renderChallenge() {
  const phone = await renderRinging();
  await pressButton("Stop");
  return phone;
}

test("shows each rep on the counter", async () => {
  const phone = await renderChallenge();

  await performSquats(phone, 3);

  expect(screen.getByText("3 / 5")).toBeOnTheScreen();
});

test("announces each rep to a screen reader", async () => {
  const phone = await renderChallenge();
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await performSquats(phone, 2);

  expect(
    jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls,
  ).toEqual([["1 of 5"], ["2 of 5"]]);
});

test("does not count shaking", async () => {
  const phone = await renderChallenge();

  await playMotion(phone, createShakeMotion({ durationSec: 10 }));

  expect(screen.getByText("0 / 5")).toBeOnTheScreen();
});

test("asks to go lower after a shallow bend, until the next rep", async () => {
  const phone = await renderChallenge();

  await playMotion(phone, createShallowBendMotion({ repCount: 1 }));
  expect(screen.getByText("Go a little lower")).toBeOnTheScreen();

  await performSquats(phone, 1);
  expect(screen.getByText("Hold phone at chest")).toBeOnTheScreen();
});

test("counts down the idle timeout", async () => {
  const phone = await renderChallenge();

  await playRestMotion(phone, 3);

  expect(screen.getByRole("timer")).toHaveTextContent("Rings again in 57 s");
});

test("resumes at the same count after a kill", async () => {
  const phone = await renderChallenge();
  await performSquats(phone, 2);

  killApp(phone);
  await launchApp(phone);

  expect(screen.getByRole("heading", { name: "2 of 5" })).toBeOnTheScreen();
});

describe("sensor", () => {
  test("is off on Ringing", async () => {
    const phone = await renderRinging();

    expect(phone.motion.isRunning()).toBe(false);
  });

  test("is off in the background", async () => {
    const phone = await renderChallenge();

    await runSystemAction(phone.sendToBackground);

    expect(phone.motion.isRunning()).toBe(false);
  });

  test("is off on Emergency Code", async () => {
    const phone = await renderChallenge();

    await pressButton("Emergency stop");

    expect(phone.motion.isRunning()).toBe(false);
  });

  test("leaves only the emergency code when it is missing", async () => {
    await renderRinging({
      configure: ({ motion }) => motion.setAvailable(false),
    });

    await pressButton("Stop");

    expect(screen.getByText("Can’t count squats")).toBeOnTheScreen();
    expect(screen.getByRole("button")).toHaveTextContent("Emergency stop");
  });

  test("is reported when it goes silent", async () => {
    await renderChallenge();

    await advanceClockAndRender(5000);

    expect(screen.getByText("Can’t count squats")).toBeOnTheScreen();
  });

  test("continues the count when it recovers", async () => {
    const phone = await renderChallenge();
    await performSquats(phone, 1);
    await advanceClockAndRender(5000);

    await performSquats(phone, 1);

    expect(screen.getByText("2 / 5")).toBeOnTheScreen();
  });
});
