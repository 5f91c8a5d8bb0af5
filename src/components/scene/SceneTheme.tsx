import type { ReactElement, ReactNode } from "react";
import { ThemeProvider } from "react-native-paper";

import { themes } from "../../theme/themes";

interface SceneThemeProps {
  children: ReactNode;
}

/** Gives `children` the colours for the sunrise scene, in both the light and the dark theme. */
export function SceneTheme({ children }: SceneThemeProps): ReactElement {
  return <ThemeProvider theme={themes.session}>{children}</ThemeProvider>;
}
