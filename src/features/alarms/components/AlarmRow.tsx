import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Pressable } from "react-native-gesture-handler";

import { formatsAtom } from "../../../atoms/deviceAtoms";
import { ringProblemsAtom } from "../../../atoms/faultAtoms";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { SwitchTrack } from "../../../components/SwitchTrack";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { getRingTitle } from "../../../core/i18n/ringTitle";
import { useDoubleTapDetector } from "../../../hooks/useDoubleTapDetector";
import type { Alarm } from "../../../models/alarm";
import { radius, spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/themes";
import { useAlarmActions } from "../hooks/useAlarmActions";
import { AlarmSchedule } from "./AlarmSchedule";
import { SkipNextRow } from "./SkipNextRow";
import { SwipeToDelete } from "./SwipeToDelete";

interface AlarmRowProps {
  alarm: Alarm;
}

export function AlarmRow({ alarm }: AlarmRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const detectDoubleTap = useDoubleTapDetector();
  const formats = useAtomValue(formatsAtom);
  const areNotificationsOff =
    useAtomValue(ringProblemsAtom).includes("notifications");
  const { editAlarm, setAlarmEnabled, setAlarmSkipped, deleteAlarm } =
    useAlarmActions();
  const label = getRingTitle({ label: alarm.label, source: "alarm" }, t);
  const time = formats.formatTime(alarm);
  const color = alarm.enabled ? "onSurface" : "onSurfaceVariant";

  return (
    <SwipeToDelete onDelete={() => deleteAlarm(alarm.id)}>
      <Card>
        {/* Gesture Handler's Pressable, because a swipe must cancel the press. */}
        <Pressable
          role="button"
          accessibilityHint={t("alarms.editHint")}
          accessibilityActions={[{ name: "delete", label: t("common.delete") }]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === "delete" && deleteAlarm(alarm.id)
          }
          onPress={(event) => !detectDoubleTap(event) && editAlarm(alarm)}
          style={({ pressed }) => [
            styles.summary,
            pressed && { backgroundColor: colors.ripple },
          ]}
        >
          <Text variant="bodyStrong" color={color} style={styles.label}>
            {label}
          </Text>
          <AlarmSchedule alarm={alarm} color={color} />
          {alarm.enabled && areNotificationsOff && (
            <Card fill="errorContainer" style={styles.badge}>
              <Icon
                name="bell-off-outline"
                color="onErrorContainer"
                size={16}
              />
              <Text variant="caption" color="onErrorContainer">
                {t("alarms.notificationsOffBadge")}
              </Text>
            </Card>
          )}
        </Pressable>
        <Touchable
          role="switch"
          aria-label={`${label}, ${time}`}
          aria-checked={alarm.enabled}
          onPress={() => setAlarmEnabled(alarm.id, !alarm.enabled)}
          style={styles.switch}
        >
          <SwitchTrack isOn={alarm.enabled} />
        </Touchable>
        {alarm.repeatDays.length > 0 && alarm.nextDate !== null && (
          <SkipNextRow
            nextDate={alarm.nextDate}
            skippedDate={alarm.skippedDate}
            onChange={(isSkipped) => setAlarmSkipped(alarm.id, isSkipped)}
          />
        )}
      </Card>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  summary: {
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
    gap: spacing.xs,
  },
  label: { marginRight: 64 },
  badge: {
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    marginBottom: spacing.xs,
  },
  switch: {
    position: "absolute",
    top: spacing.sm,
    right: spacing.md,
    borderRadius: radius.full,
  },
});
