import type { NotificationScheduler } from "../../../../src/core/platform/notifications";
import { DUE_AT_MS, PAYLOAD } from "../support/notificationFixtures";

// These tests run notify-kit's own JavaScript, which validates every option, over a mocked native module.

const ADAPTER_DIRECTORY = "../../../../src/core/platform/adapters";

/** Reloads the modules, because notify-kit reads `Platform.OS` on import. */
function mockNativeModule(platform: string) {
  jest.resetModules();
  const { NativeModules, Platform } = require("react-native");
  const nativeModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
  };
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeModule;
  require("../support/nativeAlarmMock");
  return nativeModule;
}

function loadScheduler(platform: string): NotificationScheduler {
  return require(`${ADAPTER_DIRECTORY}/scheduler.${platform}`).scheduler;
}

beforeEach(() => {
  jest.useFakeTimers({ now: DUE_AT_MS - 60_000 });
});

afterEach(() => {
  jest.useRealTimers();
});

describe.each(["android", "ios"])("%s scheduler", (platform) => {
  test.each([
    ["ring", "siren"],
    ["wakeUpCheck", null],
  ] as const)("passes a valid %s notification", async (kind, soundId) => {
    const nativeModule = mockNativeModule(platform);

    await loadScheduler(platform).schedule("alarm:1:0", DUE_AT_MS, soundId, {
      ...PAYLOAD,
      kind,
    });

    expect(nativeModule.createTriggerNotification).toHaveBeenCalledTimes(1);
  });

  test("rejects a fireAtMs that is not in the future", async () => {
    mockNativeModule(platform);
    jest.setSystemTime(DUE_AT_MS);

    await expect(
      loadScheduler(platform).schedule(
        "alarm:1:0",
        DUE_AT_MS,
        "siren",
        PAYLOAD,
      ),
    ).rejects.toThrow("must be in the future");
  });
});

test("the foreground service passes a valid, ongoing notification", async () => {
  const nativeModule = mockNativeModule("android");
  const { createForegroundService } = require(
    `${ADAPTER_DIRECTORY}/foregroundService.android`,
  );

  createForegroundService().start(PAYLOAD, true);
  await jest.advanceTimersByTimeAsync(0);

  expect(nativeModule.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({
      android: expect.objectContaining({
        asForegroundService: true,
        ongoing: true,
      }),
    }),
  );
});
