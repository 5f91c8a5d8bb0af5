import { fireEvent, screen } from "@testing-library/react-native";

import {
  createAlarm,
  createAlarms,
  createSession,
} from "../../fakes/factories";
import {
  advanceClockAndRender,
  renderApp,
  runSystemAction,
} from "../../support/renderApp";
import type { PhoneSetup } from "../../support/startApp";
import { listPendingTimes } from "../../support/startApp";
import {
  pressButton,
  pressControl,
  swipeAlarm,
} from "../../support/userActions";

const WEEKDAY_ALARM = createAlarm({
  label: "Work",
  repeatDays: [1, 2, 3, 4, 5],
});

function renderSundayEvening(setup?: PhoneSetup) {
  return renderApp({
    now: "2027-01-10T23:18:00.000Z",
    state: { alarms: [WEEKDAY_ALARM] },
    ...setup,
  });
}

describe("next alarm", () => {
  test("shows the time until it rings", async () => {
    await renderSundayEvening();

    expect(screen.getByText("7 h 42 min")).toBeOnTheScreen();
    expect(screen.getByText("Tomorrow, 07:00")).toBeOnTheScreen();
  });

  test("counts down each minute", async () => {
    await renderSundayEvening();

    await advanceClockAndRender(60_000);

    expect(screen.getByText("7 h 41 min")).toBeOnTheScreen();
  });
});

describe("row", () => {
  test.each(["<b>&", "{{count}}", "$t(tabs.timer)"])(
    "shows the label %s as typed",
    async (label) => {
      await renderApp({ state: { alarms: [createAlarm({ label })] } });

      expect(screen.getByText(label)).toBeOnTheScreen();
    },
  );

  test("shows Alarm for a missing label", async () => {
    await renderApp({ state: { alarms: [createAlarm({ label: "" })] } });

    expect(screen.getByText("Alarm")).toBeOnTheScreen();
  });

  test.each([
    [true, "00:00"],
    [false, "12:00 AM"],
  ])(
    "shows midnight with uses24HourClock %s as %s",
    async (uses24HourClock, expectedText) => {
      await renderApp({
        locale: { languageTags: ["en-US"], uses24HourClock },
        state: { alarms: [createAlarm({ hour: 0, enabled: false })] },
      });

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test("cancels the notifications when switched off", async () => {
    const phone = await renderSundayEvening();

    await pressControl("switch", "Work, 07:00");

    expect(screen.getByText("All alarms are off")).toBeOnTheScreen();
    expect(phone.scheduler.pending.size).toBe(0);
  });
});

describe("skip next", () => {
  test("marks the row and leaves the alarm on", async () => {
    await renderSundayEvening();

    await pressButton("Skip next");

    expect(screen.getByText("Skipped: Tomorrow")).toBeOnTheScreen();
    expect(screen.getByRole("switch")).toBeChecked();
  });

  test("is reversible", async () => {
    const phone = await renderSundayEvening();
    await pressButton("Skip next");

    await pressButton("Don’t skip");

    expect(listPendingTimes(phone)[0]).toBe("2027-01-11T07:00:00.000Z");
  });
});

describe("deleting", () => {
  test("is undone from the snackbar", async () => {
    const phone = await renderSundayEvening();
    await swipeAlarm();

    await pressButton("Undo");

    expect(screen.getByText("Work")).toBeOnTheScreen();
    expect(listPendingTimes(phone)[0]).toBe("2027-01-11T07:00:00.000Z");
  });

  test("of two alarms in succession is undone at once", async () => {
    await renderApp({ state: { alarms: createAlarms(2) } });
    await swipeAlarm();
    await swipeAlarm();

    await pressButton("Undo");

    expect(screen.getAllByRole("switch")).toHaveLength(2);
  });

  test("is available to a screen reader without a swipe", async () => {
    await renderSundayEvening();

    fireEvent(
      screen.getByRole("button", { name: /Work/ }),
      "accessibilityAction",
      { nativeEvent: { actionName: "delete" } },
    );
    await advanceClockAndRender();

    expect(screen.getByText("No alarms yet")).toBeOnTheScreen();
  });
});

describe("notification permission", () => {
  test("shows a banner and a badge when revoked, and leaves the alarm on", async () => {
    const phone = await renderSundayEvening();

    phone.scheduler.permission = "denied";
    await runSystemAction(phone.openApp);

    expect(screen.getByText("Notifications are off")).toBeOnTheScreen();
    expect(
      screen.getByText("Rings only while the app is open"),
    ).toBeOnTheScreen();
    expect(screen.getByRole("switch")).toBeChecked();
  });

  test("links to the system settings", async () => {
    const phone = await renderSundayEvening({
      configure({ scheduler }) {
        scheduler.permission = "denied";
      },
    });

    await pressButton("Open settings");

    expect(phone.systemSettings.openedPages).toEqual(["notifications"]);
  });
});

test("shows no banner for a setting that would not stop a ring", async () => {
  await renderSundayEvening({
    configure: ({ systemSettings }) =>
      systemSettings.deniedIds.add("battery").add("fullScreen"),
  });

  expect(screen.queryByRole("alert")).toBeNull();
});

test("shows a missed alarm until it is dismissed", async () => {
  await renderSundayEvening({ now: "2027-01-11T09:00:00.000Z" });
  expect(screen.getByText("Missed 07:00")).toBeOnTheScreen();

  await pressButton("Dismiss");

  expect(screen.queryByText("Missed 07:00")).toBeNull();
});

test("refuses a 101st alarm", async () => {
  await renderApp({ state: { alarms: createAlarms(100) } });

  await pressButton("Add alarm");

  expect(
    screen.getByText(
      "You can have up to 100 alarms. Delete one to add another.",
    ),
  ).toBeOnTheScreen();
});

test("shows a session that was too old to resume as missed", async () => {
  const session = createSession({ startedAt: "2027-01-11T07:00:00.000Z" });

  await renderApp({ now: "2027-01-11T07:10:00.000Z", state: { session } });

  expect(screen.getByText("Missed 07:00")).toBeOnTheScreen();
});
