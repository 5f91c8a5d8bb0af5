import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from "react-native";

import { formatsAtom } from "../../../atoms/deviceAtoms";
import { Card } from "../../../components/Card";
import { ChipGroup } from "../../../components/ChipGroup";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { hasSameDays } from "../../../core/alarms/alarmQueries";
import { MIN_TOUCH_SIZE, radius, spacing } from "../../../theme/spacing";

const PRESETS = [
  { name: "weekdays", days: [1, 2, 3, 4, 5] },
  { name: "weekends", days: [0, 6] },
  { name: "everyDay", days: [0, 1, 2, 3, 4, 5, 6] },
] as const;

const WEEK_WIDTH = 7 * MIN_TOUCH_SIZE;

interface RepeatDaysFieldProps {
  value: number[];
  onChange: (value: number[]) => void;
}

export function RepeatDaysField({
  value,
  onChange,
}: RepeatDaysFieldProps): ReactElement {
  const { t } = useTranslation();
  const formats = useAtomValue(formatsAtom);
  const cardWidth = useWindowDimensions().width - 2 * spacing.lg;
  const fitsOneRow = cardWidth + spacing.sm >= WEEK_WIDTH;
  const reachesCardEdges = fitsOneRow && cardWidth < WEEK_WIDTH + spacing.md;

  function toggleDay(day: number): void {
    onChange(
      value.includes(day)
        ? value.filter((other) => other !== day)
        : [...value, day].sort(),
    );
  }

  return (
    <Card style={styles.card}>
      <View
        role="group"
        aria-label={t("repeat.title")}
        style={[styles.days, !fitsOneRow && styles.twoRows]}
      >
        {formats.weekdays.map((day, index) => {
          const isSelected = value.includes(day);
          return (
            <Touchable
              key={day}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={formats.formatWeekday(day, "long")}
              onPress={() => toggleDay(day)}
              style={[
                styles.touchTarget,
                reachesCardEdges && getInsetPadding(index),
              ]}
            >
              <Card
                fill={isSelected ? "primary" : "background"}
                style={[styles.day, isSelected && styles.selectedDay]}
              >
                <Text
                  variant="button"
                  color={isSelected ? "onPrimary" : "onSurface"}
                >
                  {formats.formatWeekday(day, "narrow")}
                </Text>
              </Card>
            </Touchable>
          );
        })}
      </View>
      <ChipGroup
        chips={PRESETS.map(({ name, days }) => {
          const isSelected = hasSameDays(value, days);
          return {
            label: t(`repeat.${name}`),
            isSelected,
            onPress: () => onChange(isSelected ? [] : [...days]),
          };
        })}
      />
    </Card>
  );
}

/** Draws a smaller circle nearer to the row's centre, within a touch target of the same size. */
function getInsetPadding(dayIndex: number): ViewStyle {
  const totalPadding = 10;
  const paddingRight = (totalPadding * dayIndex) / 6;
  return {
    paddingVertical: totalPadding / 2,
    paddingLeft: totalPadding - paddingRight,
    paddingRight,
  };
}

const styles = StyleSheet.create({
  card: {
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    gap: spacing.xs,
    overflow: "visible",
  },
  days: {
    alignSelf: "center",
    flexDirection: "row",
    justifyContent: "center",
  },
  twoRows: {
    flexWrap: "wrap",
    width: 4 * (MIN_TOUCH_SIZE + spacing.md),
    columnGap: spacing.md,
  },
  touchTarget: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 3,
    borderRadius: radius.full,
  },
  day: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 14,
  },
  selectedDay: { borderRadius: radius.full },
});
