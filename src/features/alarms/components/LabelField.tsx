import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "../../../components/Icon";
import { InlineMessage } from "../../../components/InlineMessage";
import { Text } from "../../../components/Text";
import { TextField } from "../../../components/TextField";
import { limitLabel } from "../../../core/input/label";
import { MAX_LABEL_LENGTH } from "../../../models/fields";
import { radius, spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/themes";

interface LabelFieldProps {
  value: string;
  onChange: (value: string) => void;
}

export function LabelField({ value, onChange }: LabelFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [wasTruncated, setWasTruncated] = useState(false);

  function handleChangeText(text: string): void {
    const label = limitLabel(text);
    const isTooLong = label.length < text.length;
    setWasTruncated(isTooLong);
    // Typing into the middle of a full label must not push its end out.
    const isFull = Array.from(value).length === MAX_LABEL_LENGTH;
    onChange(isTooLong && isFull ? value : label);
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Icon name="tag-outline" color="primary" />
        <Text aria-hidden>{t("alarmEdit.label")}</Text>
        <TextField
          label={t("alarmEdit.label")}
          variant="body"
          placeholder={t("sources.alarm")}
          value={value}
          onChangeText={handleChangeText}
          style={[styles.input, { backgroundColor: colors.background }]}
        />
      </View>
      {wasTruncated && (
        <InlineMessage
          text={t("alarmEdit.labelLimit", { limit: MAX_LABEL_LENGTH })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    gap: spacing.xs,
  },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.lg,
    rowGap: spacing.sm,
  },
  input: {
    flexGrow: 1,
    width: 150,
    paddingHorizontal: spacing.md,
    borderRadius: radius.tile,
  },
});
