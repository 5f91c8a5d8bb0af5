import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../components/Button";
import { InlineMessage } from "../../../components/InlineMessage";
import { Text } from "../../../components/Text";
import { spacing } from "../../../theme/spacing";
import type { TimerForm } from "../hooks/useTimerForm";

interface StartButtonProps {
  form: TimerForm;
  /** For a short window, where the squat count field is out of view. */
  showsSquatTarget?: boolean;
}

/** The duration's error appears here, so that the keypad does not move while typing. */
export function StartButton({
  form,
  showsSquatTarget,
}: StartButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.column}>
      {form.error && (
        <InlineMessage
          text={t(`timer.errors.${form.error}`)}
          style={styles.error}
        />
      )}
      {!form.error && showsSquatTarget && (
        <Text variant="annotation" color="onSurfaceVariant" isCentered>
          {t("timer.thenSquats", { count: form.squatTarget })}
        </Text>
      )}
      <Button icon="play" label={t("timer.start")} onPress={form.startTimer} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.xs },
  error: { justifyContent: "center" },
});
