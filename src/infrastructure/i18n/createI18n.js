// i18next selects plural forms with Intl.PluralRules, which Hermes lacks.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { formatInteger, formatYen } from '../formatters';
import { en } from './locales/en';
import { ja } from './locales/ja';

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { en: { translation: en }, ja: { translation: ja } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter.add('integer', formatInteger);
  i18n.services.formatter.add('yen', formatYen);
  return i18n;
}
