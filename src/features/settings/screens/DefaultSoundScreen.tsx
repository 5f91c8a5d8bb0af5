import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SoundPicker } from "../../../components/SoundPicker";
import { useSettings } from "../hooks/useSettings";

export function DefaultSoundScreen(): ReactElement {
  const { t } = useTranslation();
  const [settings, changeSettings] = useSettings();
  return (
    <SoundPicker
      title={t("settings.defaultSound")}
      selectedSoundId={settings.defaultSoundId}
      onSelect={(defaultSoundId) => changeSettings({ defaultSoundId })}
    />
  );
}
