import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatsAtom } from "../../../atoms/deviceAtoms";
import { Button } from "../../../components/Button";
import { Text } from "../../../components/Text";
import { formatDay } from "../../../core/i18n/relativeTime";
import { useToday } from "../../../hooks/useNow";
import type { LocalDate } from "../../../models/fields";
import { spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/themes";

interface SkipNextRowProps {
  nextDate: LocalDate;
  skippedDate: LocalDate | null;
  onChange: (isSkipped: boolean) => unknown;
}

export function SkipNextRow({
  nextDate,
  skippedDate,
  onChange,
}: SkipNextRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const day = formatDay(
    skippedDate ?? nextDate,
    useToday(),
    useAtomValue(formatsAtom),
    t,
  );
  const isSkipped = skippedDate !== null;
  const skippedStyle = {
    backgroundColor: colors.accentContainer,
    borderTopColor: colors.accentContainer,
  };

  return (
    <View
      style={[
        styles.row,
        isSkipped ? skippedStyle : { borderTopColor: colors.outlineVariant },
      ]}
    >
      <Text
        variant="caption"
        color={isSkipped ? "onAccentContainer" : "onSurfaceVariant"}
        style={styles.day}
      >
        {isSkipped ? t("alarms.skipped", { day }) : day}
      </Text>
      <Button
        variant="text"
        size="small"
        color={isSkipped ? "onAccentContainer" : "primary"}
        icon={isSkipped ? "undo" : "skip-next-outline"}
        label={isSkipped ? t("alarms.undoSkip") : t("alarms.skipNext")}
        onPress={() => onChange(!isSkipped)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    borderTopWidth: 1,
  },
  day: { flexGrow: 1, paddingVertical: spacing.sm },
});
