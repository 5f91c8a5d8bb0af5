import { Appearance } from "react-native";

import type { NativeAppearance } from "../services";

export const appearance: NativeAppearance = {
  setTheme: (theme) =>
    Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
};
