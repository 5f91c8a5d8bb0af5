import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "../../../components/Card";
import { DetailScreen } from "../../../components/DetailScreen";
import { EmptyState } from "../../../components/EmptyState";
import { IconButton } from "../../../components/IconButton";
import { RepCounter } from "../../../components/RepCounter";
import { SceneTheme } from "../../../components/scene/SceneTheme";
import { SquattingFigure } from "../../../components/scene/SquattingFigure";
import { SunriseScene } from "../../../components/scene/SunriseScene";
import { SquatHint } from "../../../components/SquatHint";
import { Text } from "../../../components/Text";
import { playCue } from "../../../core/sounds/cues";
import { useRepCounting } from "../../../hooks/useRepCounting";
import { useServices } from "../../../hooks/useServices";
import { DEFAULT_SQUAT_TARGET } from "../../../models/fields";
import { spacing } from "../../../theme/spacing";
import { SensitivitySlider } from "../components/SensitivitySlider";

export function SensorTestScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const [reps, setReps] = useState(0);
  const { depthM, isSensorAvailable, wasLastDipShallow } = useRepCounting(
    () => {
      setReps((count) => count + 1);
      playCue(services, "rep");
    },
  );

  if (!isSensorAvailable) {
    return (
      <DetailScreen title={t("sensorTest.title")}>
        <EmptyState
          faultIcon="motion-sensor-off"
          title={t("session.sensorUnavailableTitle")}
          body={t("sensorTest.unavailableBody")}
        />
      </DetailScreen>
    );
  }

  const slider = (
    <Card>
      <SensitivitySlider />
    </Card>
  );

  return (
    <DetailScreen title={t("sensorTest.title")} footer={slider}>
      <SceneTheme>
        <Card fill="background" style={styles.card}>
          <SunriseScene
            progress={Math.min(1, reps / DEFAULT_SQUAT_TARGET)}
            figure={<SquattingFigure depthM={depthM} />}
          >
            <View style={styles.counter}>
              <RepCounter reps={reps} />
              <SquatHint wasLastDipShallow={wasLastDipShallow} />
            </View>
          </SunriseScene>
          <Text
            variant="caption"
            color="onSurfaceVariant"
            isCentered
            style={styles.note}
          >
            {t("sensorTest.notRecorded")}
          </Text>
          <IconButton
            icon="restart"
            label={t("sensorTest.reset")}
            onPress={() => setReps(0)}
            style={styles.reset}
          />
        </Card>
      </SceneTheme>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, marginBottom: -spacing.md },
  counter: { alignItems: "center", paddingHorizontal: spacing.sm },
  note: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  reset: { position: "absolute", top: spacing.sm, right: spacing.sm },
});
