import notifee, {
  AuthorizationStatus,
  type DisplayedNotification,
  EventType,
  type Notification,
  type NotificationSettings,
} from "react-native-notify-kit";

import {
  baseScheduler,
  serializePayload,
} from "../../../../src/core/platform/adapters/notifyKit";
import {
  createLibraryNotification,
  PAYLOAD,
} from "../support/notificationFixtures";

jest.mock("react-native-notify-kit", () =>
  require("react-native-notify-kit/jest-mock"),
);

const library = jest.mocked(notifee);

function createEntries(...notifications: Notification[]) {
  return notifications.map(
    (notification) => ({ notification }) as DisplayedNotification,
  );
}

function createSettings(authorizationStatus: AuthorizationStatus) {
  return { authorizationStatus } as NotificationSettings;
}

afterEach(() => {
  jest.clearAllMocks();
});

test("returns the payload of a pending notification unchanged", async () => {
  library.getTriggerNotifications.mockResolvedValueOnce(
    createEntries({ id: "alarm:1:0", data: serializePayload(PAYLOAD) }),
  );

  expect(await baseScheduler.getPending()).toStrictEqual([
    { id: "alarm:1:0", payload: PAYLOAD },
  ]);
});

test("lists only the delivered notifications that have a payload", async () => {
  library.getDisplayedNotifications.mockResolvedValueOnce(
    createEntries(
      { id: "foreground_service" },
      { id: "1", data: {} },
      createLibraryNotification("alarm:1:0"),
    ),
  );

  expect(await baseScheduler.getDelivered()).toStrictEqual([
    { id: "alarm:1:0", payload: PAYLOAD },
  ]);
});

test("cancels a trigger without dismissing the notification with its id", async () => {
  await baseScheduler.cancel("alarm:1:0");

  expect(library.cancelTriggerNotification.mock.calls).toEqual([["alarm:1:0"]]);
  expect(library.cancelDisplayedNotification).not.toHaveBeenCalled();
});

test("dismisses a notification without cancelling the trigger with its id", async () => {
  await baseScheduler.dismiss("alarm:1:0");

  expect(library.cancelDisplayedNotification.mock.calls).toEqual([
    ["alarm:1:0"],
  ]);
  expect(library.cancelTriggerNotification).not.toHaveBeenCalled();
});

test("cancels and dismisses one group only", async () => {
  library.getTriggerNotifications.mockResolvedValueOnce(
    createEntries(
      createLibraryNotification("a:1", "a"),
      createLibraryNotification("b:1", "b"),
    ),
  );
  library.getDisplayedNotifications.mockResolvedValueOnce(
    createEntries(
      createLibraryNotification("a:0", "a"),
      createLibraryNotification("b:0", "b"),
    ),
  );

  await baseScheduler.cancelAll("a");

  expect(library.cancelTriggerNotification.mock.calls).toEqual([["a:1"]]);
  expect(library.cancelDisplayedNotification.mock.calls).toEqual([["a:0"]]);
});

test.each([
  [AuthorizationStatus.AUTHORIZED, "granted"],
  [AuthorizationStatus.DENIED, "denied"],
  [AuthorizationStatus.PROVISIONAL, "denied"],
  [AuthorizationStatus.NOT_DETERMINED, "undetermined"],
])("reports authorization status %i as %s", async (status, expected) => {
  library.getNotificationSettings.mockResolvedValueOnce(createSettings(status));

  expect(await baseScheduler.permissionStatus()).toBe(expected);
});

test("returns the answer to the permission request", async () => {
  library.requestPermission.mockResolvedValueOnce(
    createSettings(AuthorizationStatus.DENIED),
  );

  expect(await baseScheduler.requestPermission()).toBe("denied");
});

test("reads the settings when the permission request rejects", async () => {
  library.requestPermission.mockRejectedValueOnce(new Error("Request failed"));
  library.getNotificationSettings.mockResolvedValueOnce(
    createSettings(AuthorizationStatus.AUTHORIZED),
  );

  expect(await baseScheduler.requestPermission()).toBe("granted");
});

test.each([
  ["DELIVERED", 1],
  ["PRESS", 1],
  ["TRIGGER_NOTIFICATION_CREATED", 0],
] as const)(
  "a foreground %s event causes %i listener calls",
  (type, expectedCount) => {
    const listener = jest.fn();
    baseScheduler.subscribe(listener);

    library.onForegroundEvent.mock.lastCall?.[0]({
      type: EventType[type],
      detail: { notification: createLibraryNotification("alarm:1:0") },
    });

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  },
);
