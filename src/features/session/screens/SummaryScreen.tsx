import { usePreventRemove } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { timeZoneAtom } from "../../../atoms/deviceAtoms";
import { hasUnsavedStateAtom } from "../../../atoms/faultAtoms";
import { Button } from "../../../components/Button";
import { Pill } from "../../../components/Pill";
import { Text } from "../../../components/Text";
import { getTimeOfDay } from "../../../core/time/timeZone";
import { useWakeUpCheckText } from "../../../hooks/useWakeUpCheckText";
import type { SquatSession } from "../../../models/session";
import { CheeringFigure } from "../components/CheeringFigure";
import { Headline } from "../components/Headline";
import { SessionLayout } from "../components/SessionLayout";
import { SessionStats } from "../components/SessionStats";
import { getSunriseProgress } from "../sunriseProgress";

const MORNING_START_HOUR = 4;
const MORNING_END_HOUR = 12;
const STOPPED_SUNRISE_PROGRESS = 0.25;

interface SummaryScreenProps {
  session: SquatSession;
  onDone: () => void;
}

export function SummaryScreen({
  session,
  onDone,
}: SummaryScreenProps): ReactElement {
  const { t } = useTranslation();
  const hasUnsavedState = useAtomValue(hasUnsavedStateAtom);
  const wakeUpCheckText = useWakeUpCheckText();
  const { hour } = getTimeOfDay(
    Date.parse(session.startedAt),
    useAtomValue(timeZoneAtom),
  );
  const isCompleted = session.state === "completed";
  const kind = isCompleted ? session.source : "stopped";
  const isMorningAlarm =
    kind === "alarm" && hour >= MORNING_START_HOUR && hour < MORNING_END_HOUR;
  usePreventRemove(true, onDone);

  return (
    <SessionLayout
      initialProgress={isCompleted ? getSunriseProgress(session) : 0}
      progress={isCompleted ? 1 : STOPPED_SUNRISE_PROGRESS}
      figure={isCompleted && <CheeringFigure />}
      details={<SessionStats session={session} />}
      footer={<Button label={t("common.done")} onPress={onDone} />}
    >
      <View accessible style={styles.message}>
        <Headline text={t(`summary.${kind}Title`)} />
        <Text variant="button" isCentered>
          {isMorningAlarm ? t("summary.morningBody") : t(`summary.${kind}Body`)}
        </Text>
      </View>
      {wakeUpCheckText !== null && (
        <Pill icon="eye-check-outline" text={wakeUpCheckText} />
      )}
      {hasUnsavedState && (
        <Pill
          icon="content-save-alert-outline"
          text={t("faults.unsaved.title")}
        />
      )}
    </SessionLayout>
  );
}

const styles = StyleSheet.create({
  message: { alignSelf: "stretch" },
});
