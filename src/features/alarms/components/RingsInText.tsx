import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { timeZoneAtom } from "../../../atoms/deviceAtoms";
import { alarmsAtom } from "../../../atoms/stateAtoms";
import { Text } from "../../../components/Text";
import { applyDraft } from "../../../core/alarms/reduceAlarms";
import { useMinuteClock } from "../../../hooks/useNow";
import type { AlarmDraft } from "../../../models/alarm";
import { formatRingsIn } from "../formatRingsIn";

interface RingsInTextProps {
  draft: AlarmDraft;
}

/** Says when the alarm would ring if `draft` were saved now. */
export function RingsInText({ draft }: RingsInTextProps): ReactElement {
  const { t } = useTranslation();
  const timeZone = useAtomValue(timeZoneAtom);
  const nowMs = useMinuteClock();
  const alarm = applyDraft(useAtomValue(alarmsAtom), draft, nowMs);
  return (
    <Text variant="caption" color="onSurfaceVariant" isCentered>
      {formatRingsIn(alarm, nowMs, timeZone, t)}
    </Text>
  );
}
