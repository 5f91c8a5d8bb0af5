import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radius, spacing } from "../theme/spacing";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Text } from "./Text";

const TIP_ICONS = {
  space: "arrow-expand-all",
  grip: "cellphone",
  health: "heart-pulse",
  notifications: "bell-ring-outline",
} as const;

interface SafetyTipsProps {
  tips: (keyof typeof TIP_ICONS)[];
}

export function SafetyTips({ tips }: SafetyTipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      <View>
        <Text role="heading" variant="title">
          {t("safety.title")}
        </Text>
        <Text color="onSurfaceVariant">{t("safety.subtitle")}</Text>
      </View>
      {tips.map((tip) => (
        <View key={tip} accessible style={styles.tip}>
          <Card fill="primaryContainer" style={styles.tile}>
            <Icon name={TIP_ICONS[tip]} color="onPrimaryContainer" />
          </Card>
          <View style={styles.text}>
            <Text variant="bodyStrong">{t(`safety.${tip}.title`)}</Text>
            <Text variant="caption" color="onSurfaceVariant">
              {t(`safety.${tip}.body`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  tip: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  tile: {
    width: 52,
    height: 52,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.tile,
  },
  text: { flex: 1 },
});
