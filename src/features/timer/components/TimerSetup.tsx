import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChipGroup } from "../../../components/ChipGroup";
import { InlineMessage } from "../../../components/InlineMessage";
import { SquatTargetField } from "../../../components/SquatTargetField";
import { MIN_TOUCH_SIZE, spacing } from "../../../theme/spacing";
import type { TimerForm } from "../hooks/useTimerForm";
import { DurationDisplay } from "./DurationDisplay";
import { Keypad } from "./Keypad";

const PRESET_MINUTES = [5, 15, 25, 50];

interface TimerSetupProps {
  form: TimerForm;
}

export function TimerSetup({ form }: TimerSetupProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.duration}>
        <DurationDisplay entry={form.entry} />
        {/* The message takes the presets' row, so that the keys do not move while typing. */}
        {form.error === "tooLong" ? null : (
          <ChipGroup
            chips={PRESET_MINUTES.map((minutes) => ({
              label: t("time.minutes", { minutes }),
              isSelected: form.durationSec === minutes * 60,
              onPress: () => form.fillDuration(minutes * 60),
            }))}
          />
        )}
        {form.error && (
          <InlineMessage
            text={t(`timer.errors.${form.error}`)}
            style={styles.error}
          />
        )}
      </View>
      <Keypad
        onDigits={form.typeDigits}
        onDelete={form.deleteDigit}
        onClear={() => form.fillDuration(0)}
      />
      <SquatTargetField
        value={form.squatTarget}
        onChange={form.setSquatTarget}
      />
    </>
  );
}

const styles = StyleSheet.create({
  duration: { marginTop: -spacing.sm, marginBottom: -spacing.xs },
  error: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
});
