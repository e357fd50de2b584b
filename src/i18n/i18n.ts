// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance } from 'i18next';

import { ENGLISH_RESOURCES } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ENGLISH_RESOURCES };
  }
}

const i18next = createInstance();

void i18next.init({
  lng: 'en',
  resources: { en: { translation: ENGLISH_RESOURCES } },
  initAsync: false,
  // React Native renders strings as plain text, so HTML escaping would show its entities.
  interpolation: { escapeValue: false },
});

export const t = i18next.t;
