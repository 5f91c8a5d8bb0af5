import { fireEvent, screen } from "@testing-library/react-native";

import { createAlarm } from "../../fakes/factories";
import { advanceClockAndRender, renderApp } from "../../support/renderApp";
import type { PhoneSetup } from "../../support/startApp";
import { readStoredValue } from "../../support/startApp";
import {
  enterText,
  openAlarm,
  openTab,
  pressButton,
  pressControl,
  spyOnBackButton,
} from "../../support/userActions";

async function renderNewAlarm(setup?: PhoneSetup) {
  const phone = await renderApp({ now: "2027-01-10T23:18:00.000Z", ...setup });
  await pressButton("Add alarm");
  return phone;
}

describe("saving", () => {
  test("sets a weekday alarm in three taps", async () => {
    const phone = await renderNewAlarm();

    await pressControl("radio", "Weekdays");
    await pressButton("Save");

    expect(readStoredValue(phone, "v1:alarms")).toMatchObject([
      {
        hour: 7,
        minute: 0,
        repeatDays: [1, 2, 3, 4, 5],
        squatTarget: 10,
        hasWakeUpCheck: false,
        enabled: true,
      },
    ]);
  });

  test("stores every edited field", async () => {
    const phone = await renderNewAlarm();
    phone.timePicker.selection = { hour: 6, minute: 45 };

    await pressButton("Change time, 07:00");
    await pressControl("checkbox", "Saturday");
    await enterText("Label", "  Run ");
    await pressControl("switch", "Wake-up check");
    await pressButton("Sound");
    await pressControl("radio", "Siren");
    await pressButton("Back");
    await pressButton("Save");

    expect(readStoredValue(phone, "v1:alarms")).toMatchObject([
      {
        hour: 6,
        minute: 45,
        repeatDays: [6],
        label: "Run",
        hasWakeUpCheck: true,
        soundId: "siren",
      },
    ]);
  });

  test("says when the alarm rings, before and after", async () => {
    await renderNewAlarm();
    expect(screen.getByText("Rings in 7 h 42 min")).toBeOnTheScreen();

    await pressButton("Save");

    expect(screen.queryByText("New alarm")).toBeNull();
    expect(screen.getByText("Rings in 7 h 42 min")).toBeOnTheScreen();
  });

  test("writes once for a double tap", async () => {
    const phone = await renderNewAlarm();

    fireEvent.press(screen.getByRole("button", { name: "Save" }));
    await pressButton("Save");

    expect(phone.storage.writeCount).toBe(1);
  });

  test("warns about a duplicate but stores it", async () => {
    const phone = await renderNewAlarm({ state: { alarms: [createAlarm()] } });
    expect(
      screen.getByText(/You already have an alarm at this time/),
    ).toBeOnTheScreen();

    await pressButton("Save");

    expect(readStoredValue(phone, "v1:alarms")).toHaveLength(2);
  });

  test("keeps the editor and its text when the write fails", async () => {
    const phone = await renderNewAlarm();
    await enterText("Label", "Flight");
    phone.storage.failsWrites = true;

    await pressButton("Save");

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Label")).toHaveDisplayValue("Flight");
  });
});

describe("squat count", () => {
  test.each([
    ["250", "Choose 1 to 100 squats. Set to 100."],
    ["0", "Choose 1 to 100 squats. Set to 1."],
    ["1.5", "Enter a whole number from 1 to 100. Kept at 10."],
  ])("corrects %s with a message", async (text, expectedMessage) => {
    await renderNewAlarm();

    await enterText("Squats", text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test("accepts full-width digits and spaces", async () => {
    const phone = await renderNewAlarm();

    await enterText("Squats", " ２５ ");
    await pressButton("Save");

    expect(readStoredValue(phone, "v1:alarms")[0].squatTarget).toBe(25);
  });

  test("steps by one", async () => {
    await renderNewAlarm();

    await pressButton("Fewer squats");

    expect(screen.getByLabelText("Squats")).toHaveDisplayValue("9");
  });

  test("repeats only while a step button is held", async () => {
    await renderNewAlarm();
    const button = screen.getByRole("button", { name: "More squats" });

    fireEvent(button, "longPress");
    await advanceClockAndRender(80);
    await advanceClockAndRender(80);
    fireEvent(button, "pressOut");
    await advanceClockAndRender(1000);

    expect(screen.getByLabelText("Squats")).toHaveDisplayValue("12");
  });
});

test("limits the label to 30 characters with a message", async () => {
  await renderNewAlarm();

  await enterText("Label", "🌅".repeat(31));

  expect(screen.getByLabelText("Label")).toHaveDisplayValue("🌅".repeat(30));
  expect(
    screen.getByText("A label can have up to 30 characters."),
  ).toBeOnTheScreen();
});

test.each([
  ["DE", "Monday"],
  ["US", "Sunday"],
])(
  "starts the week in region %s on %s, with the same days selected",
  async (regionCode, expectedDay) => {
    await renderApp({
      locale: { regionCode },
      state: { alarms: [createAlarm({ repeatDays: [1] })] },
    });

    await openAlarm(/07:00/);

    expect(screen.getAllByRole("checkbox")[0]).toHaveAccessibleName(
      expectedDay,
    );
    expect(
      screen.getByRole("checkbox", { checked: true }),
    ).toHaveAccessibleName("Monday");
  },
);

test("deletes the alarm with its Delete button", async () => {
  await renderApp({ state: { alarms: [createAlarm()] } });
  await openAlarm(/07:00/);

  await pressButton("Delete");

  expect(screen.getByText("No alarms yet")).toBeOnTheScreen();
});

describe("leaving", () => {
  test("does not ask without changes", async () => {
    await renderNewAlarm();

    await pressButton("Close");

    expect(screen.getByText("No alarms yet")).toBeOnTheScreen();
  });

  test("asks on Android's Back with changes", async () => {
    const pressBackButton = spyOnBackButton();
    await renderNewAlarm();
    await enterText("Label", "Flight");

    await pressBackButton();

    expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
  });

  test("keeps the changes on Keep editing", async () => {
    await renderNewAlarm();
    await enterText("Label", "Flight");
    await pressButton("Close");

    await pressButton("Keep editing");

    expect(screen.getByLabelText("Label")).toHaveDisplayValue("Flight");
  });

  test("forgets the changes on Discard", async () => {
    await renderNewAlarm();
    await enterText("Label", "Flight");
    await pressButton("Close");

    await pressButton("Discard");
    await pressButton("Add alarm");

    expect(screen.getByLabelText("Label")).toHaveDisplayValue("");
  });
});

test("keeps the end of a full label when more is typed before it", async () => {
  await renderNewAlarm();
  await enterText("Label", "Wednesday swim with Maximilian");

  await enterText("Label", "XWednesday swim with Maximilian");

  expect(screen.getByLabelText("Label")).toHaveDisplayValue(
    "Wednesday swim with Maximilian",
  );
});

test("does not carry its confirmation to another tab", async () => {
  await renderNewAlarm();
  await pressButton("Save");

  await openTab("Timer");

  expect(screen.queryByText("Rings in 7 h 42 min")).toBeNull();
});
