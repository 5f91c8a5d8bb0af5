import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAnnouncement } from "../hooks/useAnnouncement";
import { Pill } from "./Pill";

interface SquatHintProps {
  wasLastDipShallow: boolean;
}

export function SquatHint({ wasLastDipShallow }: SquatHintProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(wasLastDipShallow ? t("session.goLower") : null);
  return wasLastDipShallow ? (
    <Pill isHighlighted icon="arrow-down" text={t("session.goLower")} />
  ) : (
    <Pill text={t("session.holdAtChest")} />
  );
}
