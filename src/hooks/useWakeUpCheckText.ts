import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { formatsAtom } from "../atoms/deviceAtoms";
import { pendingRingsAtom } from "../atoms/stateAtoms";
import { findWakeUpCheck } from "../core/rings/ringQueries";
import { getPromptMs } from "../core/rings/ringTiming";

/** Returns "Wake-up check at 07:05", or null when no check is pending. */
export function useWakeUpCheckText(): string | null {
  const { t } = useTranslation();
  const formats = useAtomValue(formatsAtom);
  const ring = findWakeUpCheck(useAtomValue(pendingRingsAtom));
  return ring
    ? t("wakeUpCheck.pending", {
        time: formats.formatTimeAt(getPromptMs(ring)),
      })
    : null;
}
