import type { ParseKeys } from "i18next";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { formatsAtom } from "../../../atoms/deviceAtoms";
import { hasSoundFailedAtom } from "../../../atoms/faultAtoms";
import { queuedSessionIdAtom } from "../../../atoms/sessionAtoms";
import { Button } from "../../../components/Button";
import { Pill } from "../../../components/Pill";
import { Text } from "../../../components/Text";
import { TimeText } from "../../../components/TimeText";
import { getRingTitle } from "../../../core/i18n/ringTitle";
import { useIsCompact } from "../../../hooks/useIsCompact";
import { useMinuteClock } from "../../../hooks/useNow";
import type { SquatSession } from "../../../models/session";
import { spacing } from "../../../theme/spacing";
import { EmergencyStopLink } from "../components/EmergencyStopLink";
import { SessionLayout } from "../components/SessionLayout";

interface RingingScreenProps {
  session: SquatSession;
  onStop: () => void;
  onEmergencyStop: () => void;
}

export function RingingScreen({
  session,
  onStop,
  onEmergencyStop,
}: RingingScreenProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isCompact = useIsCompact();
  const hasSoundFailed = useAtomValue(hasSoundFailedAtom);
  const reasonKey = getReasonKey(session, useAtomValue(queuedSessionIdAtom));
  const time = useAtomValue(formatsAtom).formatTimeAt(useMinuteClock());

  const footer = (
    <>
      <Button size="large" label={t("session.stop")} onPress={onStop} />
      <EmergencyStopLink onPress={onEmergencyStop} />
    </>
  );

  return (
    <SessionLayout progress={0} isPulsing footer={footer}>
      <View style={[styles.heading, !isCompact && styles.tallHeading]}>
        <Text role="heading" variant="heading" isCentered>
          {getRingTitle(session, t)}
        </Text>
        <TimeText
          variant={isCompact ? "editorTime" : "ringingTime"}
          formattedTime={time}
          maxWidth={width - 2 * spacing.xxl}
        />
      </View>
      <View style={styles.pills}>
        {session.reps > 0 && (
          <Pill isHighlighted text={`${session.reps} / ${session.target}`} />
        )}
        <Pill
          text={t("session.squatsToFinish", {
            count: session.target - session.reps,
          })}
        />
      </View>
      {reasonKey && <Text isCentered>{t(reasonKey)}</Text>}
      {hasSoundFailed && (
        <Pill icon="volume-off" text={t("session.soundFailed")} />
      )}
    </SessionLayout>
  );
}

/** Explains a ring that the user may not expect. */
function getReasonKey(
  session: SquatSession,
  queuedSessionId: string | null,
): ParseKeys | null {
  if (session.state === "reRinging") {
    return "session.ringingAgain";
  }
  if (session.isWakeUpCheck) {
    return "wakeUpCheck.unanswered";
  }
  return session.id === queuedSessionId ? "session.queued" : null;
}

const styles = StyleSheet.create({
  heading: { alignSelf: "stretch", alignItems: "center" },
  tallHeading: { paddingTop: spacing.xxl },
  pills: {
    alignSelf: "stretch",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: spacing.sm,
  },
});
