import { useTranslation } from 'react-i18next';

import { fontFamilies } from '../../infrastructure/theme';

/** An input's font follows the language: a font change during typing would end an IME composition. */
export function useInputFontFamily() {
  const { i18n } = useTranslation();
  return i18n.language === 'ja' ? fontFamilies.japanese.medium : fontFamilies.latin.medium;
}
