import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatusBar, StyleSheet, View } from "react-native";

import { SunriseBadge } from "../components/scene/SunriseBadge";
import { sceneColors } from "../theme/colors";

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
      <SunriseBadge size={160} />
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
