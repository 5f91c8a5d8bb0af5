import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../../../components/Screen";
import { ScrollContent } from "../../../components/ScrollContent";
import { Section } from "../../../components/Section";
import { TabTitle } from "../../../components/TabTitle";
import { LANGUAGE_NAMES } from "../../../core/i18n/language";
import { getSound } from "../../../core/sounds/catalog";
import { ClearHistoryRow } from "../components/ClearHistoryRow";
import { LinkRow } from "../components/LinkRow";
import { SensitivitySlider } from "../components/SensitivitySlider";
import { SilentModeNotice } from "../components/SilentModeNotice";
import { useRingStatus } from "../hooks/useRingStatus";
import { useSettings } from "../hooks/useSettings";

export function SettingsTabScreen(): ReactElement {
  const { t } = useTranslation();
  const [{ defaultSoundId, language, theme }] = useSettings();
  const ringStatus = useRingStatus();
  return (
    <Screen isTab>
      <ScrollContent>
        <TabTitle title={t("tabs.settings")} />
        <Section title={t("settings.detection")}>
          <SensitivitySlider />
          <LinkRow
            route="SensorTest"
            icon="pulse"
            title={t("sensorTest.title")}
            description={t("sensorTest.description")}
          />
        </Section>
        <Section title={t("settings.ringing")}>
          <LinkRow
            route="AlarmCheck"
            icon={ringStatus.icon}
            iconColor={ringStatus.color}
            title={t("alarmCheck.title")}
            description={t(`alarmCheck.statuses.${ringStatus.name}.title`)}
          />
          <LinkRow
            route="DefaultSound"
            icon="music-note"
            title={t("settings.defaultSound")}
            description={t(getSound(defaultSoundId).nameKey)}
          />
          <SilentModeNotice />
        </Section>
        <Section title={t("settings.general")}>
          <LinkRow
            route="Language"
            icon="translate"
            title={t("settings.language")}
            description={
              language === "system"
                ? t("settings.followSystem")
                : LANGUAGE_NAMES[language]
            }
          />
          <LinkRow
            route="Theme"
            icon="theme-light-dark"
            title={t("settings.theme")}
            description={t(`settings.themes.${theme}`)}
          />
          <LinkRow
            route="SafetyNotice"
            icon="heart-pulse"
            title={t("settings.safetyNotice")}
          />
          <LinkRow
            route="About"
            icon="information-outline"
            title={t("about.title")}
          />
          <ClearHistoryRow />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
