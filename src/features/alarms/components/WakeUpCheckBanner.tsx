import type { ReactElement } from "react";

import { Banner } from "../../../components/Banner";
import { useWakeUpCheckText } from "../../../hooks/useWakeUpCheckText";

export function WakeUpCheckBanner(): ReactElement | null {
  const text = useWakeUpCheckText();
  return text === null ? null : (
    <Banner tone="info" icon="eye-check-outline" body={text} />
  );
}
