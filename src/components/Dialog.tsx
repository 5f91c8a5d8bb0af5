import { useIsFocused } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import Modal from "react-native-modal";

import { radius, spacing } from "../theme/spacing";
import { Button } from "./Button";
import { Card } from "./Card";
import { Text } from "./Text";

const FADE_DURATION_MS = 150;

interface DialogProps {
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => unknown;
  onCancel: () => void;
  children: ReactNode;
}

/** Open while mounted. The only user of react-native-modal, which needs an API that React Native 0.87 removes. */
export function Dialog({
  title,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactElement | null {
  const { t } = useTranslation();
  // A modal is above every route, so it would cover a ring that starts behind it.
  if (!useIsFocused()) {
    return null;
  }
  return (
    <Modal
      isVisible
      aria-label={title}
      statusBarTranslucent
      animationIn="fadeIn"
      animationInTiming={FADE_DURATION_MS}
      backdropTransitionInTiming={FADE_DURATION_MS}
      backdropOpacity={0.55}
      onBackdropPress={onCancel}
      onBackButtonPress={onCancel}
    >
      <Card style={styles.dialog}>
        <ScrollView
          contentContainerStyle={styles.content}
          alwaysBounceVertical={false}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {children}
        </ScrollView>
        <View style={styles.actions}>
          <Button
            variant="text"
            label={cancelLabel ?? t("common.cancel")}
            onPress={onCancel}
          />
          <Button
            variant={isDestructive ? "destructive" : "filled"}
            label={confirmLabel}
            onPress={onConfirm}
          />
        </View>
      </Card>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: "88%", borderRadius: radius.dialog },
  content: { gap: spacing.md, padding: spacing.xxl, paddingBottom: spacing.sm },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: spacing.xs,
    padding: spacing.lg,
  },
});
