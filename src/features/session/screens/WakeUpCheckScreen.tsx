import { useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { dispatchAtom } from "../../../atoms/runtimeAtoms";
import { Button } from "../../../components/Button";
import { Pill } from "../../../components/Pill";
import { getRingTitle } from "../../../core/i18n/ringTitle";
import {
  getDueMs,
  WAKE_UP_ANSWER_TIMEOUT_MS,
} from "../../../core/rings/ringTiming";
import type { PendingRing } from "../../../models/ring";
import { Headline } from "../components/Headline";
import { ReRingCountdown } from "../components/ReRingCountdown";
import { SessionLayout } from "../components/SessionLayout";

interface WakeUpCheckScreenProps {
  ring: PendingRing;
}

export function WakeUpCheckScreen({
  ring,
}: WakeUpCheckScreenProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useSetAtom(dispatchAtom);

  const footer = (
    <>
      <ReRingCountdown
        deadlineMs={getDueMs(ring)}
        timeoutMs={WAKE_UP_ANSWER_TIMEOUT_MS}
      />
      <Button
        size="large"
        label={t("wakeUpCheck.confirm")}
        onPress={() => dispatch({ type: "wakeUpConfirmed" })}
      />
    </>
  );

  return (
    <SessionLayout progress={1} isPulsing footer={footer}>
      <Headline text={t("wakeUpCheck.question")} />
      <Pill icon="eye-check-outline" text={getRingTitle(ring, t)} />
    </SessionLayout>
  );
}
