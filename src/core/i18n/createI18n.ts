import { createInstance, type i18n, type ResourceLanguage } from "i18next";

import type { Language } from "../../models/settings";
import de from "./locales/de.json";
import en from "./locales/en.json";
import es from "./locales/es.json";
import fr from "./locales/fr.json";
import id from "./locales/id.json";
import ja from "./locales/ja.json";
import ko from "./locales/ko.json";
import pt from "./locales/pt.json";
import zhHans from "./locales/zh-Hans.json";
import zhHant from "./locales/zh-Hant.json";

export function createI18n(): i18n {
  const resources: Record<Language, ResourceLanguage> = {
    ja: { translation: ja },
    en: { translation: en },
    "zh-Hans": { translation: zhHans },
    "zh-Hant": { translation: zhHant },
    ko: { translation: ko },
    es: { translation: es },
    pt: { translation: pt },
    fr: { translation: fr },
    de: { translation: de },
    id: { translation: id },
  };
  const instance = createInstance();
  instance.init({
    resources,
    lng: "en",
    fallbackLng: "en",
    initAsync: false,
    // React Native renders plain text, so HTML escaping would be visible.
    interpolation: { escapeValue: false },
  });
  return instance;
}
