import sumBy from 'lodash/sumBy';

import { detectScript } from '../../infrastructure/theme';

// Upper bounds for figures in Barlow Bold. Japanese glyphs are square.
const COMMA_WIDTH_EM = 0.27;
const GLYPH_WIDTHS_EM = { latin: 0.63, japanese: 1 };

function estimateWidthEm(text) {
  return sumBy([...text], (glyph) => (glyph === ',' ? COMMA_WIDTH_EM : GLYPH_WIDTHS_EM[detectScript(glyph)]));
}

/** Returns the largest font size up to `maxFontSize` at which `text` fits on one line of `maxWidth`. */
export function fitFontSize(text, { maxWidth, maxFontSize }) {
  return Math.min(maxFontSize, maxWidth / estimateWidthEm(text));
}
