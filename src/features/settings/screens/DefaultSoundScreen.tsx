import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../../components/DetailScreen";
import { SoundPicker } from "../../../components/SoundPicker";
import { useSettings } from "../hooks/useSettings";

export function DefaultSoundScreen(): ReactElement {
  const { t } = useTranslation();
  const [settings, changeSettings] = useSettings();
  return (
    <DetailScreen title={t("settings.defaultSound")}>
      <SoundPicker
        selectedSoundId={settings.defaultSoundId}
        onSelect={(defaultSoundId) => changeSettings({ defaultSoundId })}
      />
    </DetailScreen>
  );
}
