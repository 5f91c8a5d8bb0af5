import { useAtomValue } from "jotai";
import type { ReactElement, ReactNode } from "react";
import { StatusBar, useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";

import { themeModeAtom } from "../atoms/stateAtoms";
import { themes } from "../theme/themes";

interface AppThemeProps {
  children: ReactNode;
}

export function AppTheme({ children }: AppThemeProps): ReactElement {
  const themeMode = useAtomValue(themeModeAtom);
  const systemScheme = useColorScheme();
  const isDark = (themeMode === "system" ? systemScheme : themeMode) === "dark";
  return (
    <PaperProvider theme={isDark ? themes.dark : themes.light}>
      <StatusBar barStyle={isDark ? "light-content" : "dark-content"} />
      {children}
    </PaperProvider>
  );
}
