import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { formatsAtom } from "../../../atoms/deviceAtoms";
import { Row } from "../../../components/Row";
import { Section } from "../../../components/Section";
import { Text } from "../../../components/Text";
import type { SquatSession } from "../../../models/session";
import { spacing } from "../../../theme/spacing";

interface DaySessionsProps {
  sessions: SquatSession[];
}

export function DaySessions({ sessions }: DaySessionsProps): ReactElement {
  const { t } = useTranslation();
  const formats = useAtomValue(formatsAtom);
  return (
    <Section>
      {sessions.length === 0 && (
        <Row
          icon="weather-night"
          iconColor="outline"
          title={t("records.noSessions")}
        />
      )}
      {sessions.map(({ id, source, state, startedAt, reps }) => (
        <Row
          key={id}
          icon={source === "timer" ? "timer-outline" : "alarm"}
          title={formats.formatTimeAt(Date.parse(startedAt))}
          description={`${t(`sources.${source}`)} · ${state === "completed" ? t("outcomes.completed") : t("outcomes.forceStopped")}`}
          trailing={
            <Text variant="heading" style={styles.reps}>
              {reps}
            </Text>
          }
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  reps: { paddingRight: spacing.sm },
});
