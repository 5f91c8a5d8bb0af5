import { useAtomValue } from "jotai";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { StatusBar, useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";

import { themeModeAtom } from "../atoms/stateAtoms";
import { useServices } from "../hooks/useServices";
import { themes } from "../theme/themes";

interface AppThemeProps {
  children: ReactNode;
}

export function AppTheme({ children }: AppThemeProps): ReactElement {
  const themeMode = useAtomValue(themeModeAtom);
  const { appearance } = useServices();
  const systemScheme = useColorScheme();
  const isDark = (themeMode === "system" ? systemScheme : themeMode) === "dark";

  useEffect(() => appearance.setTheme(themeMode), [appearance, themeMode]);

  return (
    <PaperProvider theme={isDark ? themes.dark : themes.light}>
      <StatusBar barStyle={isDark ? "light-content" : "dark-content"} />
      {children}
    </PaperProvider>
  );
}
