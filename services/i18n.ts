import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { ENGLISH } from '@/locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof ENGLISH;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: ENGLISH },
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so escaping would show HTML entities.
  interpolation: { escapeValue: false },
});
