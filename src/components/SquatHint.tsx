import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Pill } from "./Pill";

interface SquatHintProps {
  wasLastDipShallow: boolean;
}

export function SquatHint({ wasLastDipShallow }: SquatHintProps): ReactElement {
  const { t } = useTranslation();
  return wasLastDipShallow ? (
    <Pill isHighlighted icon="arrow-down" text={t("session.goLower")} />
  ) : (
    <Pill text={t("session.holdAtChest")} />
  );
}
