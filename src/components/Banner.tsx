import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../theme/spacing";
import { Button } from "./Button";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

const TONE_COLORS = {
  info: { fill: "primaryContainer", content: "onPrimaryContainer" },
  warning: { fill: "accentContainer", content: "onAccentContainer" },
  error: { fill: "errorContainer", content: "onErrorContainer" },
} as const;

interface BannerProps {
  tone: keyof typeof TONE_COLORS;
  icon: IconName;
  title?: string;
  body: string;
  action?: { label: string; onPress: () => unknown };
  onDismiss?: () => unknown;
}

export function Banner({
  tone,
  icon,
  title,
  body,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <Card fill={fill}>
      <View style={styles.row}>
        <View
          accessible
          role={tone === "info" ? undefined : "alert"}
          aria-live={tone === "info" ? "off" : "polite"}
          style={styles.message}
        >
          <Icon name={icon} color={content} />
          <View style={styles.text}>
            {title !== undefined && (
              <Text variant="bodyStrong" color={content}>
                {title}
              </Text>
            )}
            <Text variant="caption" color={content}>
              {body}
            </Text>
          </View>
        </View>
        {onDismiss && (
          <IconButton
            icon="close"
            label={t("common.dismiss")}
            color={content}
            onPress={onDismiss}
            style={styles.dismiss}
          />
        )}
      </View>
      {action && (
        <Button
          variant="text"
          size="small"
          color={content}
          style={styles.action}
          {...action}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  message: {
    flex: 1,
    flexDirection: "row",
    gap: spacing.lg,
    padding: spacing.lg,
  },
  text: { flex: 1, justifyContent: "center", gap: 2 },
  dismiss: { marginLeft: -spacing.lg, marginRight: spacing.sm },
  action: {
    alignSelf: "flex-end",
    marginTop: -spacing.xl,
    marginRight: spacing.sm,
    marginBottom: spacing.xs,
  },
});
