import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";

import { timePicker } from "../../../../src/core/platform/adapters/timePicker.android";
import { TimeWheel } from "../../../../src/core/platform/adapters/TimeWheel.ios";
import type { TimeWheelProps } from "../../../../src/core/platform/timePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {
    open: jest.fn(),
    dismiss: jest.fn(async () => true),
  },
}));

const TIME = { hour: 7, minute: 30 };
const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

afterEach(() => {
  jest.clearAllMocks();
});

describe("Android dialog", () => {
  function getDialogOptions() {
    return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
  }

  test("opens at the time, in UTC", () => {
    timePicker.open(TIME, true);

    expect(getDialogOptions()).toMatchObject({
      mode: "time",
      is24Hour: true,
      timeZoneName: "UTC",
      value: new Date("2001-01-01T07:30:00Z"),
    });
  });

  test("resolves to the selected time", async () => {
    const result = timePicker.open(TIME, false);

    getDialogOptions()?.onValueChange?.(
      CHANGE_EVENT,
      new Date("2001-01-01T23:05:00Z"),
    );

    expect(await result).toEqual({ hour: 23, minute: 5 });
  });

  test("resolves to null when dismissed", async () => {
    const result = timePicker.open(TIME, false);

    getDialogOptions()?.onDismiss?.();

    expect(await result).toBeNull();
  });

  test("resolves to null when it fails to open", async () => {
    const result = timePicker.open(TIME, false);

    getDialogOptions()?.onError?.(new Error("No activity"));

    expect(await result).toBeNull();
  });

  test("is dismissed by close", () => {
    timePicker.close();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("time");
  });
});

describe("iOS wheel", () => {
  /** Returns the props that the library receives. */
  function renderWheel(props: Partial<TimeWheelProps> = {}) {
    render(
      <TimeWheel
        value={TIME}
        uses24HourClock
        locale="de-DE"
        isDark={false}
        onChange={() => {}}
        {...props}
      />,
    );
    return jest.mocked(DateTimePicker).mock.lastCall?.[0];
  }

  test("shows the time, in UTC", () => {
    expect(renderWheel()).toMatchObject({
      mode: "time",
      display: "spinner",
      timeZoneName: "UTC",
      value: new Date("2001-01-01T07:30:00Z"),
    });
  });

  test.each([
    [true, "de-DE@hours=h23"],
    [false, "de-DE@hours=h12"],
  ])(
    "passes uses24HourClock %s as the locale %s",
    (uses24HourClock, locale) => {
      expect(renderWheel({ uses24HourClock })).toMatchObject({ locale });
    },
  );

  test("follows the app's theme", () => {
    expect(renderWheel({ isDark: true })).toMatchObject({
      themeVariant: "dark",
    });
  });

  test("reports the selected time", () => {
    const onChange = jest.fn();

    renderWheel({ onChange })?.onValueChange?.(
      CHANGE_EVENT,
      new Date("2001-01-01T00:00:00Z"),
    );

    expect(onChange).toHaveBeenCalledWith({ hour: 0, minute: 0 });
  });
});
