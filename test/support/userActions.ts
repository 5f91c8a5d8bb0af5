import Slider from "@react-native-community/slider";
import {
  fireEvent,
  screen,
  userEvent,
  within,
} from "@testing-library/react-native";
import { BackHandler } from "react-native";

import type { MotionReading } from "../../src/core/platform/motion";
import type { FakePhone } from "../fakes/fakePhone";
import { createRestMotion, createSquatMotion } from "../fakes/syntheticMotion";
import {
  advanceClockAndRender,
  reportLayout,
  runSystemAction,
} from "./renderApp";

const READINGS_PER_SECOND = 50;

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceClockAndRender();
}

export function pressButton(name: string | RegExp) {
  return pressControl("button", name);
}

export async function openTab(name: string) {
  // Paper's tab bar ignores touches until it has been measured.
  reportLayout(screen.getByTestId("bottom-navigation-bar"), 390, 80);
  await pressButton(name);
}

export async function openAlarm(name: RegExp) {
  // Gesture Handler's Pressable responds to `userEvent` only.
  await userEvent.press(screen.getByRole("button", { name }));
  await advanceClockAndRender();
}

export async function swipeAlarm() {
  fireEvent(screen.getAllByTestId("swipe-to-delete")[0], "swipeableOpen");
  await advanceClockAndRender();
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceClockAndRender();
}

export async function pressKeys(keys: string) {
  for (const key of keys) {
    await pressButton(key);
  }
}

export async function setSensitivity(level: number) {
  const slider = within(screen.getByLabelText("Sensitivity")).UNSAFE_getByType(
    Slider,
  );
  fireEvent(slider, "valueChange", level);
  await advanceClockAndRender();
}

export function readEmergencyCode(): string {
  return screen
    .getByRole("img", { name: /^Code/ })
    .props["aria-label"].replace(/Code:| /g, "");
}

export async function submitEmergencyCode(entry: string) {
  await enterText("Type the code", entry);
  await pressButton("End ring");
}

/** Streams 50 Hz readings to the sensor while the clock advances with them. */
export async function playMotion(phone: FakePhone, readings: MotionReading[]) {
  for (let index = 0; index < readings.length; index += READINGS_PER_SECOND) {
    const chunk = readings.slice(index, index + READINGS_PER_SECOND);
    await advanceClockAndRender((1000 * chunk.length) / READINGS_PER_SECOND);
    await runSystemAction(() => phone.motion.emitReadings(chunk));
  }
}

export function performSquats(phone: FakePhone, repCount: number) {
  return playMotion(phone, createSquatMotion({ repCount }));
}

export function playRestMotion(phone: FakePhone, durationSec: number) {
  return playMotion(phone, createRestMotion({ durationSec }));
}

/** Call it before rendering. Returns a function that presses Android's Back button. */
export function spyOnBackButton() {
  const handlers = new Set<
    Parameters<typeof BackHandler.addEventListener>[1]
  >();
  jest
    .spyOn(BackHandler, "addEventListener")
    .mockImplementation((_eventName, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
  return () =>
    runSystemAction(() => [...handlers].reverse().some((handler) => handler()));
}
