import { createInstance, type i18n } from "i18next";

import en from "./locales/en.json";

export function createI18n(): i18n {
  const instance = createInstance();
  instance.init({
    resources: { en: { translation: en } },
    lng: "en",
    fallbackLng: "en",
    initAsync: false,
    // React Native renders plain text, so HTML escaping would be visible.
    interpolation: { escapeValue: false },
  });
  return instance;
}
