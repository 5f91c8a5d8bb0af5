import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";

interface EmergencyStopLinkProps {
  onPress: () => void;
}

export function EmergencyStopLink({
  onPress,
}: EmergencyStopLinkProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="text"
      size="small"
      color="onSurfaceVariant"
      label={t("emergency.title")}
      onPress={onPress}
    />
  );
}
