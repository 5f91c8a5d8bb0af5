import { useAtomValue, useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { dispatchAtom } from "../../../atoms/runtimeAtoms";
import { pendingRingsAtom } from "../../../atoms/stateAtoms";
import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { getDueMs } from "../../../core/rings/ringTiming";
import { useSecondsUntil } from "../../../hooks/useNow";

/** Becomes a countdown while the test alarm is pending. */
export function TestAlarmButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useSetAtom(dispatchAtom);
  const testRing = useAtomValue(pendingRingsAtom).find(
    ({ source }) => source === "test",
  );
  const seconds = useSecondsUntil(testRing ? getDueMs(testRing) : null);
  return testRing ? (
    <Banner
      tone="info"
      icon="bell-ring-outline"
      title={t("alarmCheck.testCountdown", { seconds })}
      body={t("alarmCheck.testHint")}
    />
  ) : (
    <Button
      label={t("alarmCheck.ringTest")}
      onPress={() => dispatch({ type: "testAlarmRequested" })}
    />
  );
}
