import { useAtomValue, useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatsAtom } from "../../../atoms/deviceAtoms";
import { dispatchAtom } from "../../../atoms/runtimeAtoms";
import { showSnackbarAtom } from "../../../atoms/snackbarAtoms";
import { Button } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { formatDuration } from "../../../core/time/duration";
import {
  canExtend,
  EXTENSION_SEC,
  getEndMs,
} from "../../../core/timer/timerRun";
import { useServices } from "../../../hooks/useServices";
import type { TimerRun } from "../../../models/timerRun";
import { spacing } from "../../../theme/spacing";
import { CountdownDial } from "./CountdownDial";

interface RunningTimerProps {
  run: TimerRun;
}

export function RunningTimer({ run }: RunningTimerProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const formats = useAtomValue(formatsAtom);
  const dispatch = useSetAtom(dispatchAtom);
  const showSnackbar = useSetAtom(showSnackbarAtom);
  const endMs = getEndMs(run);
  const isPaused = endMs === null;

  function extendTimer(): void {
    if (canExtend(run, clock.getNowMs())) {
      dispatch({ type: "timerExtended" });
    } else {
      showSnackbar({ text: t("timer.errors.tooLong") });
    }
  }

  return (
    <>
      <CountdownDial
        run={run}
        above={
          <Text
            variant="annotation"
            color="onSurfaceVariant"
            isCentered
            style={styles.target}
          >
            {t("timer.thenSquats", { count: run.squatTarget })}
          </Text>
        }
        below={
          <View style={styles.status}>
            <Icon
              name={isPaused ? "pause" : "bell-outline"}
              color="onSurfaceVariant"
              size={16}
            />
            <Text variant="annotation" color="onSurfaceVariant">
              {isPaused
                ? t("timer.paused")
                : t("timer.endsAt", { time: formats.formatTimeAt(endMs) })}
            </Text>
          </View>
        }
      />
      <View style={styles.controls}>
        <Button
          icon={isPaused ? "play" : "pause"}
          label={isPaused ? t("timer.resume") : t("timer.pause")}
          onPress={() =>
            dispatch({ type: isPaused ? "timerResumed" : "timerPaused" })
          }
          style={styles.mainControl}
        />
        <Button
          variant="tonal"
          label={t("common.cancel")}
          onPress={() => dispatch({ type: "timerCancelled" })}
          style={styles.control}
        />
        <Button
          variant="tonal"
          label={`+${formatDuration(EXTENSION_SEC)}`}
          accessibilityHint={t("timer.addMinute")}
          onPress={extendTimer}
          style={styles.control}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  target: { paddingHorizontal: spacing.lg },
  status: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  controls: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
  mainControl: { width: "100%" },
  control: { flexGrow: 1, minWidth: "40%" },
});
