import type { ParseKeys } from "i18next";

import type { ScreenState } from "./screenState";

/** Describes the state after pressing each of `buttonKeys` in turn, starting on the Settings tab. */
function createSettingsState(
  name: string,
  buttonKeys: ParseKeys[],
  expectedKey: ParseKeys,
  setup: ScreenState["setup"] = {},
): ScreenState {
  return {
    name,
    setup: { state: {}, ...setup },
    tab: "settings",
    async enter({ press, t }) {
      for (const key of buttonKeys) {
        await press(t(key));
      }
    },
    getExpectedText: (t) => t(expectedKey),
  };
}

export const SETTINGS_STATES: ScreenState[] = [
  createSettingsState("settings", [], "settings.sensitivity"),
  createSettingsState(
    "sensor-test",
    ["sensorTest.title"],
    "sensorTest.notRecorded",
  ),
  createSettingsState(
    "sensor-test-unavailable",
    ["sensorTest.title"],
    "sensorTest.unavailableBody",
    { conditions: ["sensorRemoved"] },
  ),
  createSettingsState(
    "alarm-check",
    ["alarmCheck.title"],
    "alarmCheck.statuses.ready.body",
    { platform: "android" },
  ),
  createSettingsState(
    "alarm-check-blocked",
    ["alarmCheck.title"],
    "alarmCheck.statuses.blocked.body",
    {
      platform: "android",
      conditions: ["exactAlarmsDenied", "fullScreenDenied"],
    },
  ),
  createSettingsState(
    "alarm-check-test-pending",
    ["alarmCheck.title", "alarmCheck.ringTest"],
    "alarmCheck.testHint",
    {
      platform: "android",
      conditions: ["batteryDenied"],
    },
  ),
  createSettingsState(
    "default-sound",
    ["settings.defaultSound"],
    "sounds.previewHint",
  ),
  createSettingsState(
    "language",
    ["settings.language"],
    "settings.followSystem",
  ),
  createSettingsState("theme", ["settings.theme"], "settings.themes.dark"),
  createSettingsState(
    "safety-notice",
    ["settings.safetyNotice"],
    "safety.title",
  ),
  createSettingsState(
    "clear-history-dialog",
    ["clearHistory.title"],
    "clearHistory.body",
  ),
  createSettingsState("about", ["about.title"], "about.tagline"),
  {
    ...createSettingsState("licences", [], "about.licences"),
    hasThirdPartyText: true,
    async enter({ app, press, t }) {
      await press(t("about.title"));
      await press(t("about.licences"));
      await app.getByRole("button", { name: "MIT" }).nth(1).click();
    },
  },
];
