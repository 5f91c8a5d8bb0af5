import "../support/nativeAlarmMock";

import { Platform } from "react-native";
import notifee, {
  AndroidNotificationSetting,
  type NotificationSettings,
} from "react-native-notify-kit";

import { systemSettings } from "../../../../src/core/platform/adapters/systemSettings.android";
import { nativeAlarm } from "../support/nativeAlarmMock";

jest.mock("react-native-notify-kit", () =>
  require("react-native-notify-kit/jest-mock"),
);

const { DISABLED, ENABLED } = AndroidNotificationSetting;
const library = jest.mocked(notifee);
// The library's own mock lacks this method.
library.openAlarmPermissionSettings = jest.fn();

function mockPhone({
  apiLevel = 34,
  alarm = ENABLED,
  fullScreenIntent = ENABLED,
  isBatteryOptimized = false,
}) {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
  library.getNotificationSettings.mockResolvedValue({
    android: { alarm, fullScreenIntent },
  } as NotificationSettings);
  library.isBatteryOptimizationEnabled.mockResolvedValue(isBatteryOptimized);
}

afterEach(() => {
  jest.clearAllMocks();
});

test.each([31, 32])(
  "reports revoked exact alarms on API %i",
  async (apiLevel) => {
    mockPhone({ apiLevel, alarm: DISABLED });

    expect(await systemSettings.getStatuses()).toEqual([
      { id: "exactAlarms", isAllowed: false },
      { id: "battery", isAllowed: true },
    ]);
  },
);

test.each([
  [DISABLED, false],
  [ENABLED, true],
])(
  "reports full-screen setting %i as %s from API 34",
  async (fullScreenIntent, isAllowed) => {
    mockPhone({ apiLevel: 34, fullScreenIntent });

    expect(await systemSettings.getStatuses()).toEqual([
      { id: "fullScreen", isAllowed },
      { id: "battery", isAllowed: true },
    ]);
  },
);

test.each([30, 33])(
  "reports only battery optimization on API %i",
  async (apiLevel) => {
    mockPhone({ apiLevel, isBatteryOptimized: true });

    expect(await systemSettings.getStatuses()).toEqual([
      { id: "battery", isAllowed: false },
    ]);
  },
);

test.each([
  ["notifications", library.openNotificationSettings],
  ["exactAlarms", library.openAlarmPermissionSettings],
  ["fullScreen", nativeAlarm.openFullScreenIntentSettings],
  ["battery", library.openBatteryOptimizationSettings],
] as const)("opens the system page for %s", async (id, openPage) => {
  await systemSettings.open(id);

  expect(openPage).toHaveBeenCalledTimes(1);
});
