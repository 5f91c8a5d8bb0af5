import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../../components/DetailScreen";
import { RadioRow } from "../../../components/RadioRow";
import { Section } from "../../../components/Section";
import { THEME_MODES } from "../../../models/settings";
import { ThemePreview } from "../components/ThemePreview";
import { useSettings } from "../hooks/useSettings";

export function ThemeScreen(): ReactElement {
  const { t } = useTranslation();
  const [settings, changeSettings] = useSettings();
  return (
    <DetailScreen title={t("settings.theme")}>
      <Section>
        {THEME_MODES.map((theme) => (
          <RadioRow
            key={theme}
            title={t(`settings.themes.${theme}`)}
            trailing={<ThemePreview theme={theme} />}
            isSelected={settings.theme === theme}
            onPress={() => changeSettings({ theme })}
          />
        ))}
      </Section>
    </DetailScreen>
  );
}
