import {
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme,
} from "react-native-paper";

import { type Colors, darkColors, lightColors, sessionColors } from "./colors";

export type AppTheme = MD3Theme & { colors: Colors };

function createTheme(base: MD3Theme, colors: Colors): AppTheme {
  return {
    ...base,
    colors: {
      ...base.colors,
      ...colors,
      surface: colors.background,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.onPrimaryContainer,
    },
  };
}

export const themes = {
  light: createTheme(MD3LightTheme, lightColors),
  dark: createTheme(MD3DarkTheme, darkColors),
  session: createTheme(MD3DarkTheme, sessionColors),
};

export function useColors(): Colors {
  return useTheme<AppTheme>().colors;
}
