import { createFullText } from './fullText';
import { createEvaluatedBuild } from '../../../../test/createEvaluatedBuild';
import { createCase, createCpu, createMemory, createMotherboard, createPsu } from '../../../../test/partFactories';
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
  ['a discontinued part', { isDiscontinued: true }, '[Memory] Crucial Pro (discontinued) – ¥12,000'],
])('marks %s', (description, memoryFields, expectedLine) => {
  expect(getLines([memory], { itemFields: { memory: memoryFields } })).toContain(expectedLine);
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
    expect(lines).toContain('Compatibility: OK · needs a drive');
  });

  test('ends with the advisory', () => {
    expect(lines.slice(-3)).toEqual(['Before you buy', '• No drive', expect.stringContaining('Add an SSD')]);
  });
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
