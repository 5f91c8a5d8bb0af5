import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { App } from "../../src/app/App";
import { createAlarm } from "../fakes/factories";
import type { FakePhone } from "../fakes/fakePhone";
import { advanceClock, type PhoneSetup, setUpPhone } from "./startApp";

/** Renders the real app over the fakes. */
export async function renderApp(setup?: PhoneSetup) {
  const phone = setUpPhone(setup);
  await launchApp(phone);
  return phone;
}

/** Renders the app at 07:00, when the default alarm is due. */
export function renderRinging({ state, ...setup }: PhoneSetup = {}) {
  return renderApp({
    now: "2027-01-11T07:00:00.000Z",
    state: { alarms: [createAlarm()], ...state },
    ...setup,
  });
}

export async function launchApp(phone: FakePhone) {
  render(<App runtime={phone.openApp()} />);
  await advanceClockAndRender();
}

export function killApp(phone: FakePhone) {
  screen.unmount();
  phone.killApp();
}

/** Advances the clock and renders the result. */
export async function advanceClockAndRender(durationMs = 0) {
  await act(() => advanceClock(durationMs));
  // The render may have started more work, such as a storage read.
  await act(() => advanceClock());
}

/** Runs something that the phone does, and renders the result. */
export async function runSystemAction(action: () => unknown) {
  await act(async () => {
    action();
  });
  await advanceClockAndRender();
}

/** Reports a size to an element, which the test renderer does not measure. */
export function reportLayout(
  element: ReturnType<typeof screen.getByRole>,
  width: number,
  height: number,
) {
  fireEvent(element, "layout", {
    nativeEvent: { layout: { x: 0, y: 0, width, height } },
  });
}
