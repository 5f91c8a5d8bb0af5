import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { clampSquatTarget, parseSquatTarget } from "../core/input/squatTarget";
import { MAX_SQUAT_TARGET, MIN_SQUAT_TARGET } from "../models/fields";
import { radius, spacing } from "../theme/spacing";
import { Card } from "./Card";
import { InlineMessage } from "./InlineMessage";
import { StepButton } from "./StepButton";
import { Text } from "./Text";
import { TextField } from "./TextField";

const MAX_TEXT_LENGTH = 12;

interface SquatTargetFieldProps {
  value: number;
  description?: string;
  /** Receives only valid values, on every keystroke, so that saving mid-edit loses nothing. */
  onChange: (value: number) => void;
}

export function SquatTargetField({
  value,
  description,
  onChange,
}: SquatTargetFieldProps): ReactElement {
  const { t } = useTranslation();
  const [edit, setEdit] = useState<{
    text: string;
    initialValue: number;
  } | null>(null);
  const [correction, setCorrection] = useState<{
    kind: "clamped" | "invalid";
    value: number;
  } | null>(null);

  function requestValue(requestedValue: number): void {
    const clampedValue = clampSquatTarget(requestedValue);
    setCorrection(
      clampedValue === requestedValue
        ? null
        : { kind: "clamped", value: clampedValue },
    );
    onChange(clampedValue);
  }

  function handleStep(step: number): void {
    setEdit(null);
    requestValue(value + step);
  }

  function handleChangeText(text: string): void {
    const initialValue = edit?.initialValue ?? value;
    const typedValue = parseSquatTarget(text);
    setEdit({ text, initialValue });
    requestValue(typedValue ?? initialValue);
    if (typedValue === null && text.trim() !== "") {
      setCorrection({ kind: "invalid", value: initialValue });
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.text}>
          <Text>{t("squatTarget.title")}</Text>
          {description !== undefined && (
            <Text variant="caption" color="onSurfaceVariant">
              {description}
            </Text>
          )}
        </View>
        <View style={styles.stepper}>
          <StepButton
            icon="minus"
            label={t("squatTarget.decrease")}
            onStep={() => handleStep(-1)}
          />
          <TextField
            label={t("squatTarget.title")}
            variant="numeral"
            inputMode="numeric"
            selectTextOnFocus
            maxLength={MAX_TEXT_LENGTH}
            value={edit?.text ?? String(value)}
            onChangeText={handleChangeText}
            onBlur={() => setEdit(null)}
            style={styles.input}
          />
          <StepButton
            icon="plus"
            label={t("squatTarget.increase")}
            onStep={() => handleStep(1)}
          />
        </View>
      </View>
      {correction?.value === value && (
        <InlineMessage
          text={t(`squatTarget.${correction.kind}`, {
            min: MIN_SQUAT_TARGET,
            max: MAX_SQUAT_TARGET,
            value,
          })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
    paddingVertical: 10,
  },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
  },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  stepper: { flexDirection: "row", alignItems: "center" },
  input: { width: 68, textAlign: "center", borderRadius: radius.chip },
});
