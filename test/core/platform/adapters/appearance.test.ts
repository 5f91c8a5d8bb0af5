import { Appearance } from "react-native";

import { appearance } from "../../../../src/core/platform/adapters/appearance";

test.each([
  ["system", "unspecified"],
  ["dark", "dark"],
] as const)("passes theme %s as colour scheme %s", (theme, expectedScheme) => {
  const setColorScheme = jest
    .spyOn(Appearance, "setColorScheme")
    .mockImplementation();

  appearance.setTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
