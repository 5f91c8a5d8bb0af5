import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatsAtom } from "../../../atoms/deviceAtoms";
import { Text } from "../../../components/Text";
import { TimeText } from "../../../components/TimeText";
import { formatRepeatDays } from "../../../core/i18n/repeatSummary";
import type { Alarm } from "../../../models/alarm";
import type { ColorName } from "../../../theme/colors";

const SEPARATOR_WIDTH = 16;

interface AlarmScheduleProps {
  alarm: Alarm;
  color: ColorName;
}

/** "07:00 · Mon–Fri · 15 squats". If the details wrap, their separator lands outside the clip. */
export function AlarmSchedule({
  alarm,
  color,
}: AlarmScheduleProps): ReactElement {
  const { t } = useTranslation();
  const formats = useAtomValue(formatsAtom);
  const squats = t("common.squats", { count: alarm.squatTarget });
  return (
    <View style={styles.clip}>
      <View style={styles.line}>
        <TimeText
          variant="display"
          color={color}
          formattedTime={formats.formatTime(alarm)}
        />
        <View style={styles.details}>
          <Text
            variant="annotation"
            color="onSurfaceVariant"
            isCentered
            style={styles.separator}
          >
            {" · "}
          </Text>
          <Text color="onSurfaceVariant">{`${formatRepeatDays(alarm.repeatDays, formats, t)} · ${squats}`}</Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: "hidden" },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SEPARATOR_WIDTH,
  },
  details: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "baseline",
    marginLeft: -SEPARATOR_WIDTH,
  },
  separator: { width: SEPARATOR_WIDTH, flexShrink: 0 },
});
