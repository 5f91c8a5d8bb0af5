import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { settingsAtom } from "../../../atoms/stateAtoms";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { Screen } from "../../../components/Screen";
import { ScrollContent } from "../../../components/ScrollContent";
import { StorageBanners } from "../../../components/StorageBanners";
import { TabTitle } from "../../../components/TabTitle";
import { getDailyStat } from "../../../core/records/dailyStats";
import { getMonth, listDatesUntil } from "../../../core/time/localDate";
import { useToday } from "../../../hooks/useNow";
import type { LocalDate } from "../../../models/fields";
import { useColors } from "../../../theme/themes";
import { ChartCard } from "../components/ChartCard";
import { DayPager } from "../components/DayPager";
import { DaySessions } from "../components/DaySessions";
import { TotalCards } from "../components/TotalCards";
import { CHART_RANGES_DAYS, useStoredRecords } from "../hooks/useStoredRecords";

export function RecordsTabScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isTab>
      <ScrollContent>
        <TabTitle title={t("tabs.records")} />
        <StorageBanners />
        <RecordsContent />
      </ScrollContent>
    </Screen>
  );
}

function RecordsContent(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { totalReps } = useAtomValue(settingsAtom);
  const today = useToday();
  const [dayCount, setDayCount] = useState<number>(CHART_RANGES_DAYS[0]);
  const [tappedDate, setTappedDate] = useState<LocalDate | null>(null);
  const dates = listDatesUntil(today, dayCount);
  const selectedDate =
    tappedDate !== null && dates.includes(tappedDate) ? tappedDate : today;
  const { records, retryRead } = useStoredRecords(
    today,
    getMonth(selectedDate),
  );

  if (records === "loading") {
    return (
      <ActivityIndicator
        aria-label={t("common.loading")}
        size="large"
        color={colors.primary}
        style={styles.loading}
      />
    );
  }
  if (records === "failed") {
    return (
      <EmptyState
        faultIcon="database-alert-outline"
        title={t("records.loadFailedTitle")}
        body={t("records.loadFailedBody")}
      >
        <Button label={t("common.retry")} onPress={retryRead} />
      </EmptyState>
    );
  }
  if (totalReps === 0 && records.dailyStats.length === 0) {
    return (
      <EmptyState
        title={t("records.emptyTitle")}
        body={t("records.emptyBody")}
      />
    );
  }
  return (
    <>
      <TotalCards todayStat={getDailyStat(records.dailyStats, today)} />
      <ChartCard
        stats={dates.map((date) => getDailyStat(records.dailyStats, date))}
        selectedDate={selectedDate}
        onSelectDate={setTappedDate}
        onSelectRange={setDayCount}
      />
      <DayPager
        dates={dates}
        selectedStat={getDailyStat(records.dailyStats, selectedDate)}
        onSelect={setTappedDate}
      />
      {records.month === getMonth(selectedDate) && (
        <DaySessions
          sessions={records.sessions.filter(
            ({ localDate }) => localDate === selectedDate,
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1 },
});
