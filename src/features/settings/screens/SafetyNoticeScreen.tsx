import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DetailScreen } from "../../../components/DetailScreen";
import { SafetyTips } from "../../../components/SafetyTips";
import { spacing } from "../../../theme/spacing";
import { SunriseCard } from "../components/SunriseCard";

export function SafetyNoticeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t("settings.safetyNotice")}>
      <SunriseCard />
      <View style={styles.tips}>
        <SafetyTips tips={["space", "grip", "health"]} />
      </View>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  tips: { padding: spacing.sm },
});
