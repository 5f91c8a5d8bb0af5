import { useAtomValue, useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StatusBar, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { dispatchAtom, runtimeAtom } from "../../../atoms/runtimeAtoms";
import { Button } from "../../../components/Button";
import { SafetyTips } from "../../../components/SafetyTips";
import { SquattingFigure } from "../../../components/scene/SquattingFigure";
import { SunriseScene } from "../../../components/scene/SunriseScene";
import { SnackbarHost } from "../../../components/SnackbarHost";
import { sceneColors } from "../../../theme/colors";
import { radius, spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/themes";

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { services, reconcile } = useAtomValue(runtimeAtom);
  const dispatch = useSetAtom(dispatchAtom);

  async function acknowledgeNotice(): Promise<void> {
    // After a refusal or a failure, the Alarms tab shows a banner.
    await Promise.allSettled([services.scheduler.requestPermission()]);
    await reconcile();
    await dispatch({
      type: "settingsChanged",
      changes: { safetyAcknowledged: true },
    });
  }

  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <SunriseScene
        progress={0.42}
        figure={<SquattingFigure />}
        style={styles.scene}
      />
      <View
        style={[
          styles.sheet,
          { backgroundColor: colors.background, paddingBottom: insets.bottom },
        ]}
      >
        <ScrollView
          contentContainerStyle={styles.tips}
          alwaysBounceVertical={false}
        >
          <SafetyTips tips={["space", "grip", "health", "notifications"]} />
        </ScrollView>
        <SnackbarHost />
        <Button
          label={t("safety.acknowledge")}
          onPress={acknowledgeNotice}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: sceneColors.ground },
  scene: { minHeight: 148 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
    overflow: "hidden",
  },
  tips: { padding: spacing.xxl, paddingBottom: spacing.lg },
  button: {
    marginHorizontal: spacing.xxl,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
  },
});
