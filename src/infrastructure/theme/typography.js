// Android selects a custom font's weight by family name, so no style sets `fontWeight`.
export const fontFamilies = {
  latin: { medium: 'Barlow_500Medium', semibold: 'Barlow_600SemiBold', bold: 'Barlow_700Bold' },
  japanese: {
    medium: 'ZenKakuGothicNew_500Medium',
    semibold: 'ZenKakuGothicNew_700Bold',
    bold: 'ZenKakuGothicNew_700Bold',
  },
};

const JAPANESE_CHARACTER_PATTERN = /[\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]/;

/** Returns the key of `fontFamilies` that can draw `text`. */
export function detectScript(text) {
  return JAPANESE_CHARACTER_PATTERN.test(text) ? 'japanese' : 'latin';
}

export const textVariants = {
  total: { fontSize: 32, lineHeight: 36, weight: 'bold' },
  screenTitle: { fontSize: 30, lineHeight: 36, weight: 'bold' },
  sheetTitle: { fontSize: 22, lineHeight: 28, weight: 'bold' },
  figure: { fontSize: 19, lineHeight: 24, weight: 'bold' },
  section: { fontSize: 17, lineHeight: 22, weight: 'semibold' },
  price: { fontSize: 17, lineHeight: 22, weight: 'bold' },
  name: { fontSize: 16, lineHeight: 20, weight: 'semibold' },
  body: { fontSize: 15, lineHeight: 20, weight: 'medium' },
  label: { fontSize: 14, lineHeight: 19, weight: 'semibold' },
  explanation: { fontSize: 14, lineHeight: 19, weight: 'medium' },
  detail: { fontSize: 13, lineHeight: 18, weight: 'medium' },
  caption: { fontSize: 12, lineHeight: 16, weight: 'medium' },
};

export const MAX_FONT_SCALE = 2;

/** The limit for text in a column or bar of fixed size. */
export const MAX_COMPACT_FONT_SCALE = 1.2;
