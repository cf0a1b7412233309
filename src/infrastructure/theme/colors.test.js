import Color from 'color';

import { colors, compareSeriesColors, getTint } from './colors';

const MIN_CONTRAST_RATIO = 4.5;

const STATUS_COLOR_NAMES = ['accent', 'pass', 'warn', 'fail', 'notChecked'];
const TEXT_COLOR_NAMES = ['text', 'textSecondary', 'textMuted', ...STATUS_COLOR_NAMES];
const SURFACE_NAMES = ['background', 'bar', 'card', 'input', 'summaryHighlight'];

function createPairs(textColorNames, surfaceNames) {
  return textColorNames.flatMap((textColorName) => surfaceNames.map((surfaceName) => [textColorName, surfaceName]));
}

function blendTint(tintedColor, surfaceColor) {
  const tint = Color(getTint(tintedColor));
  return Color(surfaceColor).mix(tint.alpha(1), tint.alpha());
}

function getContrastRatio(textColor, backgroundColor) {
  return Color(textColor).contrast(Color(backgroundColor));
}

test.each([
  ...createPairs(TEXT_COLOR_NAMES, [...SURFACE_NAMES, 'control']),
  ...createPairs(['onAccent'], ['accent', 'pass', 'text']),
  ['text', 'controlSelected'],
])('%s is legible on %s', (textColorName, surfaceName) => {
  expect(getContrastRatio(colors[textColorName], colors[surfaceName])).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});

test.each(createPairs(TEXT_COLOR_NAMES, SURFACE_NAMES))(
  '%s is legible on its own tint over %s',
  (textColorName, surfaceName) => {
    const backgroundColor = blendTint(colors[textColorName], colors[surfaceName]);

    expect(getContrastRatio(colors[textColorName], backgroundColor)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  },
);

test.each(STATUS_COLOR_NAMES)('textSecondary is legible on a card tinted with %s', (statusColorName) => {
  const backgroundColor = blendTint(colors[statusColorName], colors.card);

  expect(getContrastRatio(colors.textSecondary, backgroundColor)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});

test.each(compareSeriesColors)('the series color %s is legible on a card', (seriesColor) => {
  expect(getContrastRatio(seriesColor, colors.card)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});
