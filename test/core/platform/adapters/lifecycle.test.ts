import "../support/nativeAlarmMock";

import { AppState } from "react-native";

import { lifecycle as androidLifecycle } from "../../../../src/core/platform/adapters/lifecycle.android";
import { lifecycle as iosLifecycle } from "../../../../src/core/platform/adapters/lifecycle.ios";
import { nativeAlarm } from "../support/nativeAlarmMock";

const addEventListener = jest.mocked(AppState.addEventListener);

afterEach(() => {
  jest.clearAllMocks();
});

test.each([
  { state: "active", isBehindLockScreen: false, expected: true },
  { state: "active", isBehindLockScreen: true, expected: false },
  { state: "background", isBehindLockScreen: false, expected: false },
] as const)(
  "Android: isActive is $expected when $state with isBehindLockScreen $isBehindLockScreen",
  ({ state, isBehindLockScreen, expected }) => {
    AppState.currentState = state;
    nativeAlarm.isBehindLockScreen.mockReturnValue(isBehindLockScreen);

    expect(androidLifecycle.isActive()).toBe(expected);
  },
);

test.each([
  { state: "active", expected: true },
  { state: "inactive", expected: false },
  { state: "background", expected: false },
] as const)("iOS: isActive is $expected when $state", ({ state, expected }) => {
  AppState.currentState = state;

  expect(iosLifecycle.isActive()).toBe(expected);
});

describe.each([
  ["Android", androidLifecycle, ["change", "focus"]],
  ["iOS", iosLifecycle, ["change"]],
])("%s subscription", (_platform, lifecycle, eventNames) => {
  test(`calls the listener on ${eventNames.join(" and ")}`, () => {
    const listener = jest.fn();
    lifecycle.subscribe(listener);

    addEventListener.mock.calls.forEach(([, handler]) => handler("active"));

    expect(addEventListener.mock.calls.map(([name]) => name)).toEqual(
      eventNames,
    );
    expect(listener).toHaveBeenCalledTimes(eventNames.length);
  });

  test("removes every event listener", () => {
    const remove = jest.fn();
    addEventListener.mockReturnValue({ remove });
    const unsubscribe = lifecycle.subscribe(() => {});

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(eventNames.length);
  });
});
