// Usage: node --disable-warning=MODULE_TYPELESS_PACKAGE_JSON assets/icons/renderIcons.mjs
// Renders the PNG files of this directory from logo.json.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';
import kebabCase from 'lodash/kebabCase.js';

import { chromiumLaunchOptions } from '../../e2e/support/chromium.js';
import { colors } from '../../src/infrastructure/theme/colors.js';

const logo = JSON.parse(readFileSync(path.join(import.meta.dirname, 'logo.json'), 'utf8'));

function createElement(tagName, attributes) {
  const attributeTexts = Object.entries(attributes).map(([name, value]) => `${kebabCase(name)}="${value}"`);
  return `<${tagName} ${attributeTexts.join(' ')}/>`;
}

function createChip({ pinColor, dieColor, letterColor }) {
  return [
    createElement('path', { ...logo.pins, stroke: pinColor }),
    createElement('rect', { ...logo.die, fill: dieColor }),
    createElement('path', { ...logo.letter, stroke: letterColor }),
  ].join('');
}

const tile = createElement('rect', { ...logo.tile, fill: colors.input });
const chip = createChip({ pinColor: colors.outline, dieColor: colors.accent, letterColor: colors.onAccent });
const chipMask = createChip({ pinColor: 'white', dieColor: 'white', letterColor: 'black' });
const silhouette = `<mask id="chip">${chipMask}</mask><rect width="100" height="100" fill="white" mask="url(#chip)"/>`;

// Keeps the pins inside the circle (66 of 108 dp) that no Android launcher masks.
const ADAPTIVE_ICON_MARGIN = 28;

const ICONS = [
  { fileName: 'icon.png', sizePx: 1024, content: chip, background: colors.input },
  { fileName: 'adaptive-foreground.png', sizePx: 1024, content: chip, margin: ADAPTIVE_ICON_MARGIN },
  { fileName: 'adaptive-monochrome.png', sizePx: 1024, content: silhouette, margin: ADAPTIVE_ICON_MARGIN },
  { fileName: 'splash.png', sizePx: 1024, content: chip },
  { fileName: 'favicon.png', sizePx: 48, content: tile + chip },
];

const browser = await chromium.launch(chromiumLaunchOptions);
for (const { fileName, sizePx, content, margin = 0, background = 'transparent' } of ICONS) {
  const viewBox = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(' ');
  const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
  await page.setContent(`<body style="margin:0;background:${background}"><svg viewBox="${viewBox}">${content}</svg>`);
  await page.screenshot({ path: path.join(import.meta.dirname, fileName), omitBackground: true });
}
await browser.close();
