import notifee, {
  AndroidGroupAlertBehavior,
  AndroidImportance,
  AndroidVisibility,
} from "react-native-notify-kit";

import { createForegroundService } from "../../../../src/core/platform/adapters/foregroundService.android";

jest.mock("react-native-notify-kit", () =>
  require("react-native-notify-kit/jest-mock"),
);

const library = jest.mocked(notifee);
const TEXT = { title: "<b>&", body: "10 squats", channelName: "Ringing now" };

/** Starts the headless task, as the native service does. Returns a spy on its completion. */
async function startHeadlessTask() {
  await jest.advanceTimersByTimeAsync(0);
  const onTaskFinish = jest.fn();
  library.registerForegroundService.mock.lastCall?.[0]({}).then(onTaskFinish);
  await jest.advanceTimersByTimeAsync(0);
  return onTaskFinish;
}

async function startService(isAppActive = false) {
  const service = createForegroundService();
  const result = service.start(TEXT, isAppActive);
  const onTaskFinish = await startHeadlessTask();
  return { service, onTaskFinish, hasStarted: await result };
}

function getLastNotification() {
  return library.displayNotification.mock.lastCall?.[0];
}

beforeEach(() => {
  jest.useFakeTimers();
  library.stopForegroundService.mockResolvedValue();
});

afterEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
});

test("resolves to true once the headless task runs", async () => {
  const { hasStarted } = await startService();

  expect(hasStarted).toBe(true);
});

test("creates a high-importance channel without sound or vibration", async () => {
  await startService();

  expect(library.createChannel).toHaveBeenCalledWith({
    id: "foreground_service_v1",
    name: "Ringing now",
    importance: AndroidImportance.HIGH,
    vibration: false,
    visibility: AndroidVisibility.PUBLIC,
  });
});

test("opens an inactive app full screen", async () => {
  await startService(false);

  expect(getLastNotification()).toMatchObject({
    title: "&lt;b&gt;&amp;",
    android: {
      asForegroundService: true,
      fullScreenAction: { id: "default" },
      lightUpScreen: true,
    },
  });
});

test("shows no banner over an active app", async () => {
  await startService(true);

  expect(getLastNotification()?.android).not.toHaveProperty("fullScreenAction");
  expect(getLastNotification()?.android).toMatchObject({
    groupId: "foreground_service",
    groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY,
  });
});

test("keeps the headless task running while the service runs", async () => {
  const { onTaskFinish } = await startService();

  await jest.advanceTimersByTimeAsync(600_000);

  expect(onTaskFinish).not.toHaveBeenCalled();
  expect(library.stopForegroundService).not.toHaveBeenCalled();
});

test("updates the notification of a running service", async () => {
  const { service } = await startService();

  const hasStarted = await service.start({ ...TEXT, title: "Gym" }, false);

  expect(hasStarted).toBe(true);
  expect(getLastNotification()?.title).toBe("Gym");
});

test("stops the service and finishes its task", async () => {
  const { service, onTaskFinish } = await startService();

  await Promise.all([service.stop(), jest.runAllTimersAsync()]);

  expect(library.stopForegroundService).toHaveBeenCalledTimes(1);
  expect(onTaskFinish).toHaveBeenCalledTimes(1);
});

test("does not stop a service that is not running", async () => {
  await createForegroundService().stop();

  expect(library.stopForegroundService).not.toHaveBeenCalled();
});

test("stops a service whose start was in progress", async () => {
  const service = createForegroundService();

  service.start(TEXT, false);
  service.stop();
  const onTaskFinish = await startHeadlessTask();
  await jest.runAllTimersAsync();

  expect(library.stopForegroundService).toHaveBeenCalledTimes(1);
  expect(onTaskFinish).toHaveBeenCalledTimes(1);
});

test("delays a start until the preceding stop has taken effect", async () => {
  const { service } = await startService();

  service.stop();
  service.start(TEXT, false);

  await jest.advanceTimersByTimeAsync(249);
  expect(library.displayNotification).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(library.displayNotification).toHaveBeenCalledTimes(2);
});

test("resolves to false when Android refuses the service", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  library.displayNotification.mockRejectedValueOnce(
    new Error("Start not allowed"),
  );

  expect(await createForegroundService().start(TEXT, false)).toBe(false);
});

test("resolves to false and stops the service when its task never starts", async () => {
  const result = createForegroundService().start(TEXT, false);

  await jest.runAllTimersAsync();

  expect(await result).toBe(false);
  expect(library.stopForegroundService).toHaveBeenCalledTimes(1);
});

test("finishes a task that starts after the timeout", async () => {
  createForegroundService().start(TEXT, false);
  await jest.runAllTimersAsync();

  const onTaskFinish = await startHeadlessTask();

  expect(onTaskFinish).toHaveBeenCalledTimes(1);
});

test("finishes the task when the stop call rejects", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  const { service, onTaskFinish } = await startService();
  library.stopForegroundService.mockRejectedValueOnce(new Error("Stop failed"));

  await Promise.all([service.stop(), jest.runAllTimersAsync()]);

  expect(onTaskFinish).toHaveBeenCalledTimes(1);
});
