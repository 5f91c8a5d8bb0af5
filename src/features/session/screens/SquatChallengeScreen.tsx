import { useSetAtom } from "jotai";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { dispatchAtom } from "../../../atoms/runtimeAtoms";
import { Button } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { RepCounter } from "../../../components/RepCounter";
import { SquattingFigure } from "../../../components/scene/SquattingFigure";
import { SquatHint } from "../../../components/SquatHint";
import { Text } from "../../../components/Text";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { useRepCounting } from "../../../hooks/useRepCounting";
import type { SquatSession } from "../../../models/session";
import { EmergencyStopLink } from "../components/EmergencyStopLink";
import { RepProgressBar } from "../components/RepProgressBar";
import { SessionLayout } from "../components/SessionLayout";
import { getSunriseProgress } from "../sunriseProgress";

interface SquatChallengeScreenProps {
  session: SquatSession;
  countdown: ReactNode;
  onEmergencyStop: () => void;
}

export function SquatChallengeScreen({
  session,
  countdown,
  onEmergencyStop,
}: SquatChallengeScreenProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useSetAtom(dispatchAtom);
  const { depthM, isSensorAvailable, wasLastDipShallow } = useRepCounting(() =>
    dispatch({ type: "repCounted" }),
  );
  const progress = getSunriseProgress(session);
  useAnnouncement(
    isSensorAvailable ? null : t("session.sensorUnavailableBody"),
  );

  const footer = (
    <>
      {countdown}
      {isSensorAvailable ? (
        <EmergencyStopLink onPress={onEmergencyStop} />
      ) : (
        <Button label={t("emergency.title")} onPress={onEmergencyStop} />
      )}
    </>
  );

  if (!isSensorAvailable) {
    return (
      <SessionLayout progress={0} footer={footer}>
        <Icon name="motion-sensor-off" color="primary" size={48} />
        <Text role="alert" variant="title" isCentered>
          {t("session.sensorUnavailableTitle")}
        </Text>
        <Text isCentered>{t("session.sensorUnavailableBody")}</Text>
      </SessionLayout>
    );
  }
  return (
    <SessionLayout
      progress={progress}
      figure={<SquattingFigure depthM={depthM} />}
      footer={footer}
    >
      <RepCounter reps={session.reps} target={session.target} />
      <RepProgressBar reps={session.reps} target={session.target} />
      <SquatHint wasLastDipShallow={wasLastDipShallow} />
    </SessionLayout>
  );
}
