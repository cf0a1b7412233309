import { createFullText } from './fullText';
import { createEvaluatedBuild } from '../../../../test/createEvaluatedBuild';
import {
  createCase,
  createCompleteParts,
  createCpu,
  createMemory,
  createMotherboard,
  createPsu,
} from '../../../../test/partFactories';
import { createI18n } from '../../../infrastructure/i18n/createI18n';

const TEMPLATE_LIKE_NAME = '{{total}} <b>$t(x) $& **🎮**';

function getLines(parts, buildOptions, language = 'en') {
  return createFullText(createI18n(language).t, createEvaluatedBuild(parts, buildOptions)).split('\n');
}

const cpu = createCpu({ maker: 'AMD', name: 'Ryzen', priceJpy: 30000, tdpW: 65, socket: 'AM5' });
const memory = createMemory({ maker: 'Crucial', name: 'Pro', priceJpy: 12000 });

test('lists the name, parts, total, power and the five results', () => {
  expect(getLines([cpu], { name: 'Desk' })).toEqual([
    'Desk',
    '',
    '[CPU] AMD Ryzen – ¥30,000',
    '',
    'Total: ¥30,000 (reference prices)',
    'Estimated power: 115 W',
    '',
    'Compatibility: Incomplete',
    '• CPU socket: Not checked',
    '• Memory: Not checked',
    '• Power supply: Not checked',
    '• CPU cooler: Not checked',
    '• Case: Not checked',
  ]);
});

test('writes a slot in Japanese as a shop lists it', () => {
  expect(getLines([memory], {}, 'ja')).toContain('【メモリ】Crucial Pro ¥12,000');
});

test.each([
  ['a quantity', { quantity: 2 }, '[Memory] Crucial Pro ×2 – ¥24,000'],
  ['an entered price', { quantity: 2, priceOverrideJpy: 9000 }, '[Memory] Crucial Pro ×2 – ¥18,000 (entered price)'],
  ['an owned part', { priceOverrideJpy: 0 }, '[Memory] Crucial Pro (already owned)'],
  ['a partly owned part', { quantity: 3, ownedQuantity: 1 }, '[Memory] Crucial Pro ×3 (1 already owned) – ¥24,000'],
  ['a discontinued part', { isDiscontinued: true }, '[Memory] Crucial Pro (discontinued) – ¥12,000'],
])('marks %s', (description, memoryFields, expectedLine) => {
  expect(getLines([memory], { itemFields: { memory: memoryFields } })).toContain(expectedLine);
});

test('shows an unknown price as unknown in the line and in the total', () => {
  const lines = getLines([cpu, { ...memory, priceJpy: null }]);

  expect(lines).toContain('[Memory] Crucial Pro – No price');
  expect(lines).toContain('Total: ¥30,000 + 1 unpriced (reference prices)');
});

test.each([
  [{ name: 'Fan', priceJpy: 1500, quantity: 3 }, '[Other] Fan ×3 – ¥4,500'],
  [{ name: 'Fan ×3', priceJpy: 4500 }, '[Other] Fan ×3 ×1 – ¥4,500'],
  [{ name: 'Windows', priceJpy: null }, '[Other] Windows – No price'],
  [{ name: 'Mouse', priceJpy: 0 }, '[Other] Mouse (already owned)'],
  [{ name: 'KRPW 600W', priceJpy: 6000, uncheckedCategory: 'psu' }, '[PSU] KRPW 600W (not checked) – ¥6,000'],
])('lists the other item %j after the parts', (otherItem, expectedLine) => {
  expect(getLines([cpu], { otherItems: [{ quantity: 1, ...otherItem }] })[3]).toBe(expectedLine);
});

test('marks a total that does not consist of reference prices', () => {
  const lines = getLines([cpu, memory], { itemFields: { memory: { priceOverrideJpy: 0 } } });

  expect(lines).toContain('Total: ¥30,000 (with my prices)');
});

test('explains a failed check on the next line, without bold markers', () => {
  const lines = getLines([cpu, createMotherboard({ socket: 'LGA1700' })]);

  expect(lines[lines.indexOf('• CPU socket: Fail') + 1]).toContain('the CPU is AM5 and the board is LGA1700');
});

describe('a build without a drive', () => {
  const lines = getLines([cpu, createMotherboard(), memory, createPsu(), createCase()]);

  test('says what it needs beside its status', () => {
    expect(lines).toContain('Compatibility: Checks OK · needs a drive');
  });

  test('ends with the advisory', () => {
    expect(lines.slice(-3)).toEqual(['Before you buy', '• No drive', expect.stringContaining('Add an SSD')]);
  });
});

test('names a skipped fit in the verdict and under "Before you buy"', () => {
  const lines = getLines(createCompleteParts({ case: createCase({ maxCoolerHeightMm: null }) }));

  expect(lines).toContain('Compatibility: Checks OK · 1 fit to confirm');
  expect(lines.slice(-2)).toEqual(['Before you buy', '• To confirm: Will the cooler fit in the case?']);
});

test('names the other item that was not checked', () => {
  const otherItems = [{ name: TEMPLATE_LIKE_NAME, priceJpy: null, quantity: 1, uncheckedCategory: 'storage' }];

  expect(getLines(createCompleteParts(), { otherItems }).at(-1)).toBe(`→ ${TEMPLATE_LIKE_NAME}`);
});

test('omits retailer links', () => {
  const lines = getLines([createCpu({ amazonUrl: 'https://example.com/a', rakutenUrl: 'https://example.com/r' })]);

  expect(lines.join()).not.toContain('example.com');
});

test('keeps a build name that looks like a template as typed', () => {
  expect(getLines([cpu], { name: TEMPLATE_LIKE_NAME })[0]).toBe(TEMPLATE_LIKE_NAME);
});

test('shows a custom part by its name as typed, with its price marked as entered', () => {
  const customCpu = createCpu({ maker: null, name: TEMPLATE_LIKE_NAME, priceJpy: 500 });

  const lines = getLines([customCpu], { itemFields: { cpu: { isCustom: true } } });

  expect(lines).toContain(`[CPU] ${TEMPLATE_LIKE_NAME} – ¥500 (entered price)`);
});
