import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatusBar, StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { getSquatPose } from "../components/scene/figurePose";
import { sceneColors } from "../theme/colors";

// These repeat the logo in scripts/icons/scene.ts, which the native splash screens show.
const LOGO_SIZE = 192;
const VIEW_BOX = "-44 -22 288 288";
const SUN_PATHS = [
  "M69.9 204.7 A88 88 0 1 1 130.1 204.7 Z",
  "M13.5 76 A37.5 37.5 0 0 1 69.7 28.8 A130 130 0 0 0 13.5 76 Z",
  "M130.3 28.8 A37.5 37.5 0 0 1 186.5 76 A130 130 0 0 0 130.3 28.8 Z",
  "M96 36 v-14 h-4 a5 5 0 0 1 0 -10 h16 a5 5 0 0 1 0 10 h-4 v14 Z",
];
const HILL_PATH = "M-120 229 Q100 157 320 229 V340 H-120 Z";
const FIGURE_WITHOUT_PHONE = getSquatPose(1).slice(0, -1);

/** Continues the native splash screen until the state has loaded. */
export function SplashScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={styles.screen}
    >
      <StatusBar barStyle="light-content" />
      <Svg width={LOGO_SIZE} height={LOGO_SIZE} viewBox={VIEW_BOX}>
        {SUN_PATHS.map((path) => (
          <Path key={path} d={path} fill={sceneColors.sun} />
        ))}
        <Path d={HILL_PATH} fill={sceneColors.ground} />
        <G
          fill="none"
          stroke={sceneColors.ground}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {FIGURE_WITHOUT_PHONE.map(({ path, width }) => (
            <Path key={path} d={path} strokeWidth={width} />
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: sceneColors.ground,
  },
});
