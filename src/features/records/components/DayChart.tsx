import { useAtomValue } from "jotai";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";

import { formatsAtom } from "../../../atoms/deviceAtoms";
import { getAdjustableProps } from "../../../components/adjustableProps";
import { getWeekday } from "../../../core/time/localDate";
import type { LocalDate } from "../../../models/fields";
import type { DailyStat } from "../../../models/records";
import { DayBar } from "./DayBar";

/** A shorter horizontal movement is a tap or the start of a scroll. */
const MIN_DRAG_DISTANCE = 8;

interface DayChartProps {
  stats: DailyStat[];
  hasLabels: boolean;
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

/** One large control: a tap or a drag selects a day, and a screen reader adjusts it like a slider. */
export function DayChart({
  stats,
  hasLabels,
  selectedDate,
  onSelect,
}: DayChartProps): ReactElement {
  const { t } = useTranslation();
  const formats = useAtomValue(formatsAtom);
  const width = useRef(1);
  const touchStartX = useRef(0);
  const maxReps = Math.max(1, ...stats.map(({ reps }) => reps));
  const selectedIndex = stats.findIndex(
    ({ localDate }) => localDate === selectedDate,
  );

  function selectIndex(index: number): void {
    const stat = stats[index];
    if (stat) {
      onSelect(stat.localDate);
    }
  }

  function selectTouchedDay({ nativeEvent }: GestureResponderEvent): void {
    selectIndex(
      Math.floor((nativeEvent.locationX / width.current) * stats.length),
    );
  }

  function handleMove(event: GestureResponderEvent): void {
    if (
      Math.abs(event.nativeEvent.locationX - touchStartX.current) >=
      MIN_DRAG_DISTANCE
    ) {
      selectTouchedDay(event);
    }
  }

  const adjustableProps = getAdjustableProps({
    label: t("records.chart"),
    min: 0,
    max: stats.length - 1,
    value: selectedIndex,
    valueText: t("records.dayValue", {
      day: formats.formatDate(selectedDate, "long"),
      squats: t("common.squats", { count: stats[selectedIndex]?.reps ?? 0 }),
    }),
    decrementLabel: t("records.previousDay"),
    incrementLabel: t("records.nextDay"),
    onChange: selectIndex,
  });

  return (
    <View
      {...adjustableProps}
      onLayout={({ nativeEvent }) => {
        width.current = nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => {
        touchStartX.current = nativeEvent.locationX;
      }}
      onResponderMove={handleMove}
      onResponderRelease={selectTouchedDay}
    >
      <View aria-hidden style={styles.bars}>
        {stats.map(({ localDate, reps }) => (
          <DayBar
            key={localDate}
            ratio={reps / maxReps}
            isSelected={localDate === selectedDate}
            labels={
              hasLabels
                ? {
                    value: formats.formatNumber(reps),
                    weekday: formats.formatWeekday(
                      getWeekday(localDate),
                      "narrow",
                    ),
                  }
                : undefined
            }
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Touch positions are relative to the touched view, which must be the whole chart.
  bars: { flexDirection: "row", minHeight: 154, pointerEvents: "none" },
});
