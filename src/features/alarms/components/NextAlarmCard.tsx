import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatsAtom } from "../../../atoms/deviceAtoms";
import { alarmsAtom } from "../../../atoms/stateAtoms";
import { Card } from "../../../components/Card";
import { Hill } from "../../../components/scene/Hill";
import { SceneTheme } from "../../../components/scene/SceneTheme";
import { Sky } from "../../../components/scene/Sky";
import { Sun } from "../../../components/scene/Sun";
import { Text } from "../../../components/Text";
import { getNextAlarmMs } from "../../../core/alarms/alarmQueries";
import {
  formatDayAndTime,
  formatTimeUntil,
} from "../../../core/i18n/relativeTime";
import { getLocalDate } from "../../../core/time/timeZone";
import { useMinuteClock } from "../../../hooks/useNow";
import { spacing } from "../../../theme/spacing";

export function NextAlarmCard(): ReactElement {
  const { t } = useTranslation();
  const formats = useAtomValue(formatsAtom);
  const nowMs = useMinuteClock();
  const nextAlarmMs = getNextAlarmMs(
    useAtomValue(alarmsAtom),
    formats.timeZone,
  );

  return (
    <SceneTheme>
      <Card style={styles.card}>
        <View style={styles.sky}>
          <Sky phase="nightSky" />
        </View>
        {nextAlarmMs !== null && <Sun diameter={56} style={styles.sun} />}
        <Hill height={20} />
        {nextAlarmMs === null ? (
          <View accessible>
            <Text variant="heading">{t("alarms.allOff")}</Text>
            <Text variant="caption">{t("alarms.allOffHint")}</Text>
          </View>
        ) : (
          <View accessible>
            <Text variant="caption">{t("alarms.nextAlarmIn")}</Text>
            <Text variant="numeral">
              {formatTimeUntil(nextAlarmMs - nowMs, t)}
            </Text>
            <Text variant="caption" style={styles.besideSun}>
              {formatDayAndTime(
                nextAlarmMs,
                getLocalDate(nowMs, formats.timeZone),
                formats,
                t,
              )}
            </Text>
          </View>
        )}
      </Card>
    </SceneTheme>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 124,
    justifyContent: "center",
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxxl,
  },
  // The brightest part of the sky is cropped, so that the text keeps its contrast.
  sky: { position: "absolute", top: 0, left: 0, right: 0, bottom: -20 },
  sun: { position: "absolute", right: 28, bottom: -4 },
  besideSun: { marginRight: 68 },
});
