import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatsAtom } from "../../../atoms/deviceAtoms";
import { IconButton } from "../../../components/IconButton";
import { Text } from "../../../components/Text";
import { addDays } from "../../../core/time/localDate";
import type { LocalDate } from "../../../models/fields";
import type { DailyStat } from "../../../models/records";
import { spacing } from "../../../theme/spacing";

interface DayPagerProps {
  dates: LocalDate[];
  selectedStat: DailyStat;
  onSelect: (date: LocalDate) => void;
}

export function DayPager({
  dates,
  selectedStat: { localDate, reps },
  onSelect,
}: DayPagerProps): ReactElement {
  const { t } = useTranslation();
  const formats = useAtomValue(formatsAtom);
  return (
    <View style={styles.row}>
      <View accessible aria-live="polite" style={styles.day}>
        <Text role="heading" variant="label" color="primary">
          {formats.formatDate(localDate, "long")}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {t("common.squats", { count: reps })}
        </Text>
      </View>
      <IconButton
        icon="chevron-left"
        acceptsDoubleTap
        label={t("records.previousDay")}
        disabled={localDate === dates[0]}
        onPress={() => onSelect(addDays(localDate, -1))}
      />
      <IconButton
        icon="chevron-right"
        acceptsDoubleTap
        label={t("records.nextDay")}
        disabled={localDate === dates.at(-1)}
        onPress={() => onSelect(addDays(localDate, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    marginVertical: -spacing.xs,
  },
  day: { flex: 1, paddingLeft: spacing.sm },
});
