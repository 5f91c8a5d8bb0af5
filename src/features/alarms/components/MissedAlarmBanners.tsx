import { useAtomValue, useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatsAtom } from "../../../atoms/deviceAtoms";
import { dispatchAtom } from "../../../atoms/runtimeAtoms";
import { missedAlarmsAtom } from "../../../atoms/stateAtoms";
import { Banner } from "../../../components/Banner";
import { formatDay } from "../../../core/i18n/relativeTime";
import { getRingTitle } from "../../../core/i18n/ringTitle";
import { getLocalDate } from "../../../core/time/timeZone";
import { useToday } from "../../../hooks/useNow";

export function MissedAlarmBanners(): ReactElement[] {
  const { t } = useTranslation();
  const formats = useAtomValue(formatsAtom);
  const dispatch = useSetAtom(dispatchAtom);
  const today = useToday();

  return useAtomValue(missedAlarmsAtom).map(({ alarmId, label, dueAt }) => {
    const dueMs = Date.parse(dueAt);
    const day = formatDay(
      getLocalDate(dueMs, formats.timeZone),
      today,
      formats,
      t,
    );
    return (
      <Banner
        key={alarmId}
        tone="warning"
        icon="alarm-snooze"
        title={t("alarms.missed", { time: formats.formatTimeAt(dueMs) })}
        body={`${getRingTitle({ label, source: "alarm" }, t)} · ${day}`}
        onDismiss={() => dispatch({ type: "missedAlarmDismissed", alarmId })}
      />
    );
  });
}
