import { type ReactElement, useLayoutEffect } from "react";

import { usePhoneStatus } from "../simulator/SimulatorContext";
import { startFontScaling } from "./fontScaling";
import { LockScreen } from "./LockScreen";
import { SettingsPage } from "./SettingsPage";

const LARGE_FONT_SCALE = 2;

/** What the operating system draws over the app, and its font scale. */
export function SystemScreens(): ReactElement | null {
  const { conditions, processState, settingsPage } = usePhoneStatus();
  const hasLargeFont = conditions.includes("largeFont");

  useLayoutEffect(
    () => (hasLargeFont ? startFontScaling(LARGE_FONT_SCALE) : undefined),
    [hasLargeFont],
  );

  if (processState !== "foreground") {
    return <LockScreen />;
  }
  return settingsPage ? <SettingsPage permissionId={settingsPage} /> : null;
}
