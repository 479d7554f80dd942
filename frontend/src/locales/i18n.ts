import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './english';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// eslint-disable-next-line import/no-named-as-default-member -- the instance is what is configured
void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native never parses text as markup, so escaping would only garble people's words.
  interpolation: { escapeValue: false },
});
