import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, type ListRenderItemInfo, StyleSheet } from "react-native";

import { sortedAlarmsAtom } from "../../../atoms/stateAtoms";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { IconButton } from "../../../components/IconButton";
import { RingProblemBanners } from "../../../components/RingProblemBanners";
import { Screen } from "../../../components/Screen";
import { contentStyles } from "../../../components/ScrollContent";
import { StorageBanners } from "../../../components/StorageBanners";
import { TabTitle } from "../../../components/TabTitle";
import type { Alarm } from "../../../models/alarm";
import { spacing } from "../../../theme/spacing";
import { AlarmRow } from "../components/AlarmRow";
import { MissedAlarmBanners } from "../components/MissedAlarmBanners";
import { NextAlarmCard } from "../components/NextAlarmCard";
import { WakeUpCheckBanner } from "../components/WakeUpCheckBanner";
import { useAlarmActions } from "../hooks/useAlarmActions";

const ADD_BUTTON_SIZE = 68;
const VISIBLE_ROW_COUNT = 5;

export function AlarmsTabScreen(): ReactElement {
  const { t } = useTranslation();
  const alarms = useAtomValue(sortedAlarmsAtom);
  const { addAlarm } = useAlarmActions();
  const hasAlarms = alarms.length > 0;

  const addButton = (
    <IconButton
      icon="plus"
      label={t("alarms.add")}
      fill="primary"
      color="onPrimary"
      onPress={addAlarm}
      style={styles.addButton}
    />
  );

  return (
    <Screen isTab floatingAction={hasAlarms && addButton}>
      <FlatList
        data={alarms}
        renderItem={renderAlarm}
        initialNumToRender={VISIBLE_ROW_COUNT}
        contentContainerStyle={[
          contentStyles.column,
          hasAlarms && styles.clearOfAddButton,
        ]}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            <TabTitle title={t("tabs.alarms")} />
            <RingProblemBanners />
            <StorageBanners />
            <MissedAlarmBanners />
            <WakeUpCheckBanner />
            {hasAlarms && <NextAlarmCard />}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            title={t("alarms.emptyTitle")}
            body={t("alarms.emptyBody")}
          >
            <Button icon="plus" label={t("alarms.add")} onPress={addAlarm} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

function renderAlarm({ item }: ListRenderItemInfo<Alarm>): ReactElement {
  return <AlarmRow alarm={item} />;
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  clearOfAddButton: { paddingBottom: ADD_BUTTON_SIZE + 2 * spacing.lg },
  addButton: {
    alignSelf: "flex-end",
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    margin: spacing.lg,
    borderRadius: 22,
    boxShadow: "0 4px 12px rgba(10, 8, 30, 0.35)",
  },
});
