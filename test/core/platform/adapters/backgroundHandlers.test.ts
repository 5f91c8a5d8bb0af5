import { AppRegistry } from "react-native";
import notifee, { EventType, type Notification } from "react-native-notify-kit";

import { registerBackgroundHandlers } from "../../../../src/core/platform/adapters/backgroundHandlers";
import { createLibraryNotification } from "../support/notificationFixtures";

jest.mock("react-native-notify-kit", () =>
  require("react-native-notify-kit/jest-mock"),
);

const registerHeadlessTask = jest
  .spyOn(AppRegistry, "registerHeadlessTask")
  .mockImplementation(() => {});
const reconcile = jest.fn(async () => {});

async function emitEvent(type: EventType, notification: Notification) {
  await jest
    .mocked(notifee.onBackgroundEvent)
    .mock.lastCall?.[0]({ type, detail: { notification } });
}

beforeEach(() => {
  jest.clearAllMocks();
  registerBackgroundHandlers(reconcile);
});

test.each(["DELIVERED", "PRESS", "DISMISSED"] as const)(
  "reconciles after a %s event",
  async (type) => {
    await emitEvent(EventType[type], createLibraryNotification("alarm:1:0"));

    expect(reconcile).toHaveBeenCalledTimes(1);
  },
);

test("ignores the creation of a trigger", async () => {
  await emitEvent(
    EventType.TRIGGER_NOTIFICATION_CREATED,
    createLibraryNotification("alarm:1:0"),
  );

  expect(reconcile).not.toHaveBeenCalled();
});

test("ignores the delivery of the foreground service's notification", async () => {
  await emitEvent(EventType.DELIVERED, { id: "foreground_service" });

  expect(reconcile).not.toHaveBeenCalled();
});

test("reconciles in the headless task named Reconcile", async () => {
  const [taskName, getTask] = registerHeadlessTask.mock.lastCall ?? [];

  await getTask?.()({});

  expect(taskName).toBe("Reconcile");
  expect(reconcile).toHaveBeenCalledTimes(1);
});
