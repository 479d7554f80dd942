import { isolate } from '@nightlife/contract/rules/text';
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
  // React Native parses no markup. What a name can do to a sentence is reorder it.
  interpolation: { escape: (value) => isolate(String(value)) },
});
