import { useAtomValue } from "jotai";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatsAtom } from "../../../atoms/deviceAtoms";
import { timerHistoryAtom } from "../../../atoms/stateAtoms";
import type { IconName } from "../../../components/Icon";
import { Row } from "../../../components/Row";
import { Section } from "../../../components/Section";
import { formatDayAndTime } from "../../../core/i18n/relativeTime";
import { formatDuration } from "../../../core/time/duration";
import type { TimerOutcome } from "../../../core/timer/timerRun";
import { useToday } from "../../../hooks/useNow";
import type { TimerRun } from "../../../models/timerRun";

const OUTCOME_ICONS: Record<TimerOutcome, IconName> = {
  completed: "check-circle-outline",
  forceStopped: "stop-circle-outline",
  cancelled: "close-circle-outline",
  missed: "alert-circle-outline",
};

interface TimerHistoryProps {
  onSelect: (run: TimerRun) => void;
}

/** Memoised, so that a key press does not render its 50 rows. */
export const TimerHistory = memo(function TimerHistoryList({
  onSelect,
}: TimerHistoryProps): ReactElement {
  const { t } = useTranslation();
  const formats = useAtomValue(formatsAtom);
  const runs = useAtomValue(timerHistoryAtom);
  const today = useToday();
  return (
    <Section title={t("timer.history")}>
      {runs.length === 0 && (
        <Row
          icon="history"
          iconColor="outline"
          title={t("timer.historyEmptyTitle")}
          description={t("timer.historyEmptyBody")}
        />
      )}
      {runs.map((run) => (
        <Row
          key={run.id}
          icon={OUTCOME_ICONS[run.state]}
          title={`${formatDuration(run.durationSec)} · ${t("common.squats", { count: run.squatTarget })}`}
          description={`${t(`outcomes.${run.state}`)} · ${formatDayAndTime(Date.parse(run.startedAt), today, formats, t)}`}
          trailingIcon="replay"
          accessibilityHint={t("timer.reuseHint")}
          onPress={() => onSelect(run)}
        />
      ))}
    </Section>
  );
});
