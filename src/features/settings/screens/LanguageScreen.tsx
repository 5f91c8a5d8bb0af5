import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../../components/DetailScreen";
import { RadioRow } from "../../../components/RadioRow";
import { Section } from "../../../components/Section";
import { LANGUAGE_NAMES, resolveLanguage } from "../../../core/i18n/language";
import { useServices } from "../../../hooks/useServices";
import { LANGUAGES } from "../../../models/settings";
import { useSettings } from "../hooks/useSettings";

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const [settings, changeSettings] = useSettings();
  const { languageTags } = useServices().locale.getPreferences();
  return (
    <DetailScreen title={t("settings.language")}>
      <Section>
        <RadioRow
          title={t("settings.followSystem")}
          description={LANGUAGE_NAMES[resolveLanguage("system", languageTags)]}
          isSelected={settings.language === "system"}
          onPress={() => changeSettings({ language: "system" })}
        />
      </Section>
      <Section>
        {LANGUAGES.map((language) => (
          <RadioRow
            key={language}
            title={LANGUAGE_NAMES[language]}
            isSelected={settings.language === language}
            onPress={() => changeSettings({ language })}
          />
        ))}
      </Section>
    </DetailScreen>
  );
}
