import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChipGroup } from "../../../components/ChipGroup";
import { SquatTargetField } from "../../../components/SquatTargetField";
import { spacing } from "../../../theme/spacing";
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
        <DurationDisplay entry={form.entry} isInvalid={form.error !== null} />
        <ChipGroup
          chips={PRESET_MINUTES.map((minutes) => ({
            label: t("time.minutes", { minutes }),
            isSelected: form.durationSec === minutes * 60,
            onPress: () => form.fillDuration(minutes * 60),
          }))}
        />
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
});
