import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { honorifics } from '@core/honorifics';
import { languageOf } from '@core/languages';
import type { memberStrings } from './memberStrings';
import { reviewStrings } from './reviewStrings';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof reviewStrings.en & typeof memberStrings.en;
  }
}

export const deviceLanguage = () => languageOf(getLocales()[0]?.languageTag);

export const i18n = createInstance();
void i18n.use(initReactI18next).init({
  resources: reviewStrings,
  lng: deviceLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React shows strings as text, so escaping would only garble names.
  interpolation: { escapeValue: false },
});
for (const [name, format] of Object.entries(honorifics)) i18n.services.formatter?.add(name, format);

export const currentLanguage = () => languageOf(i18n.language);
