import { createInstance, type i18n } from "i18next";

import de from "./locales/de.json";
import en from "./locales/en.json";
import ja from "./locales/ja.json";

export function createI18n(): i18n {
  const instance = createInstance();
  instance.init({
    resources: {
      ja: { translation: ja },
      en: { translation: en },
      de: { translation: de },
    },
    lng: "en",
    fallbackLng: "en",
    initAsync: false,
    // React Native renders plain text, so HTML escaping would be visible.
    interpolation: { escapeValue: false },
  });
  return instance;
}
