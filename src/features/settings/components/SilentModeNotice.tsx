import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Row } from "../../../components/Row";

export function SilentModeNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      icon="bell-sleep-outline"
      title={t("settings.silentModeTitle")}
      description={t("settings.silentModeBody")}
    />
  );
}
