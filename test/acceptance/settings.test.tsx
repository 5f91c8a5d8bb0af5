import { screen } from "@testing-library/react-native";

import { createShallowBendMotion } from "../fakes/syntheticMotion";
import { renderApp } from "../support/renderApp";
import {
  openTab,
  playMotion,
  pressButton,
  pressControl,
  setSensitivity,
} from "../support/userActions";

test("check 9: sensitivity setting", async () => {
  const shallowBends = createShallowBendMotion({ repCount: 3 });
  const phone = await renderApp({ state: { settings: { sensitivity: 1 } } });
  await openTab("Settings");
  await pressButton("Sensor test");

  await playMotion(phone, shallowBends);
  expect(screen.getByLabelText("0 squats")).toBeOnTheScreen();

  await setSensitivity(5);
  await playMotion(phone, shallowBends);
  expect(screen.getByLabelText("3 squats")).toBeOnTheScreen();
});

test("check 11: language", async () => {
  await renderApp();
  await openTab("Settings");
  await pressButton("Language");

  await pressControl("radio", "Deutsch");
  await pressButton("Zurück");

  for (const [tab, text] of [
    ["Wecker", "Noch keine Wecker"],
    ["Timer", "Noch keine Timer"],
    ["Statistik", "Hier erscheinen deine ersten Kniebeugen"],
    ["Einstellungen", "Sprache"],
  ]) {
    await openTab(tab);
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});
