import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from '@/translations/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void createInstance()
  .use(initReactI18next)
  .init({
    resources: { en: { translation: en } },
    lng: getLocales()[0]?.languageTag,
    fallbackLng: 'en',
    initAsync: false,
    // React renders strings as text, so escaping here would show as entities.
    interpolation: { escapeValue: false },
  });
