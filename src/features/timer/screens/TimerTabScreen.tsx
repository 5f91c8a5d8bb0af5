import { useAtomValue, useSetAtom } from "jotai";
import { type ReactElement, useCallback, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";

import { showSnackbarAtom } from "../../../atoms/snackbarAtoms";
import { openTimerRunAtom } from "../../../atoms/stateAtoms";
import { RingProblemBanners } from "../../../components/RingProblemBanners";
import { Screen } from "../../../components/Screen";
import { ScrollContent } from "../../../components/ScrollContent";
import { TabTitle } from "../../../components/TabTitle";
import { formatDuration } from "../../../core/time/duration";
import { useIsCompact } from "../../../hooks/useIsCompact";
import type { TimerRun } from "../../../models/timerRun";
import { RunningTimer } from "../components/RunningTimer";
import { StartButton } from "../components/StartButton";
import { TimerHistory } from "../components/TimerHistory";
import { TimerSetup } from "../components/TimerSetup";
import { useTimerForm } from "../hooks/useTimerForm";

export function TimerTabScreen(): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const showSnackbar = useSetAtom(showSnackbarAtom);
  const openRun = useAtomValue(openTimerRunAtom);
  const hasOpenRun = openRun !== undefined;
  const scrollView = useRef<ScrollView>(null);
  const form = useTimerForm();
  const { fillDuration, setSquatTarget } = form;

  // The countdown and the keypad replace each other at the top.
  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0 });
  }, [hasOpenRun]);

  const refillForm = useCallback(
    (run: TimerRun) => {
      fillDuration(run.durationSec);
      setSquatTarget(run.squatTarget);
      scrollView.current?.scrollTo({ y: 0 });
      if (hasOpenRun) {
        showSnackbar({
          text: t("timer.reuseLater", {
            duration: formatDuration(run.durationSec),
          }),
        });
      }
    },
    [fillDuration, hasOpenRun, setSquatTarget, showSnackbar, t],
  );

  return (
    <Screen
      isTab
      footer={
        isCompact && !hasOpenRun && <StartButton form={form} showsSquatTarget />
      }
    >
      <ScrollContent ref={scrollView}>
        <TabTitle title={t("tabs.timer")} />
        {openRun ? <RunningTimer run={openRun} /> : <TimerSetup form={form} />}
        {!isCompact && !hasOpenRun && <StartButton form={form} />}
        {hasOpenRun && <RingProblemBanners />}
        <TimerHistory onSelect={refillForm} />
      </ScrollContent>
    </Screen>
  );
}
