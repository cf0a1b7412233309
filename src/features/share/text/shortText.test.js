import * as fc from 'fast-check';
import twitterText from 'twitter-text';

import { createShortText } from './shortText';
import {
  getMaxQuantity,
  MAX_BUILD_NAME_LENGTH,
  MAX_ENTERED_AMOUNT_JPY,
  MAX_OTHER_ITEM_COUNT,
  MAX_OTHER_ITEM_NAME_LENGTH,
  MAX_OTHER_ITEM_QUANTITY,
} from '../../../../redux/builds/limits';
import { evaluateBuild } from '../../../../redux/compatibility/evaluateBuild';
import { buildArbitrary, PROPERTY_SEED } from '../../../../test/buildArbitraries';
import { createEvaluatedBuild } from '../../../../test/createEvaluatedBuild';
import {
  createCase,
  createCompleteParts,
  createCpu,
  createGpu,
  createItems,
  createMemory,
  createMotherboard,
  createPsu,
} from '../../../../test/partFactories';
import { createI18n } from '../../../infrastructure/i18n/createI18n';

const translators = { en: createI18n('en').t, ja: createI18n('ja').t };

test('lists the name, parts, total, status and hashtag', () => {
  const parts = [createCpu({ name: 'Ryzen' }), createMemory({ name: 'DDR5 32GB' }), createGpu({ name: 'Radeon' })];
  const itemFields = { memory: { quantity: 2 }, gpu: { priceOverrideJpy: 0 } };

  const text = createShortText(translators.ja, createEvaluatedBuild(parts, { name: '白いPC', itemFields }));

  expect(text.split('\n')).toEqual([
    '白いPC',
    '【CPU】Ryzen',
    '【グラボ】Radeon（手持ち）',
    '【メモリ】DDR5 32GB ×2',
    '合計 ¥30,000（入力価格を含む）',
    '互換性：作成中',
    '#自作PC',
  ]);
});

test('truncates a long CPU name to leave room for the GPU', () => {
  const build = createEvaluatedBuild([createCpu({ name: '長'.repeat(120) }), createGpu({ name: 'Radeon' })]);

  expect(createShortText(translators.ja, build)).toContain('長…\n【グラボ】Radeon\n');
});

test('counts the parts and other items that it omits', () => {
  const otherItems = ['Windows', 'ケースファン'].map((name) => ({ name, priceJpy: 1000, quantity: 1 }));
  const parts = createCompleteParts().map((part) => ({ ...part, name: 'A product name of usual length' }));

  const lines = createShortText(translators.ja, createEvaluatedBuild(parts, { otherItems })).split('\n');

  const listedCount = lines.filter((line) => line.startsWith('【')).length;
  expect(lines[listedCount + 1]).toBe(`ほか${10 - listedCount}点`);
});

test('says that a fit is still to confirm', () => {
  const build = createEvaluatedBuild(createCompleteParts({ case: createCase({ maxCoolerHeightMm: null }) }));

  expect(createShortText(translators.ja, build)).toContain('互換性：5項目OK・要確認 1件');
});

test('lists an other item that fits', () => {
  const build = createEvaluatedBuild([createCpu()], { otherItems: [{ name: 'Windows', priceJpy: null, quantity: 1 }] });

  expect(createShortText(translators.en, build)).toContain('\n[Other] Windows\nTotal: ¥10,000 + 1 unpriced');
});

describe('for any build', () => {
  const PROPERTY_OPTIONS = { seed: PROPERTY_SEED, numRuns: 400 };
  const ORDINARY_UNITS = ['a', 'W', ' ', '組', 'ｹﾞ', '🎮', '👨‍👩‍👧', '🇯🇵', '1️⃣', '©', '{{total}}', '$t(x)'];
  // X counts a domain name as 23, and normalization expands the last two to three code points.
  const EXPANDING_UNITS = ['a.co ', 'https://t.co/a ', 'x.jp、', 'a.コム ', '.', '\u{1D160}', '\uFB2C'];
  const ordinaryUnit = fc.constantFrom(...ORDINARY_UNITS);
  const expandingUnit = fc.constantFrom(...EXPANDING_UNITS);

  // This build has a long verdict: OK, with three missing parts.
  const bareItems = createItems([
    createCpu({ hasIgpu: false, includesCooler: false }),
    createMotherboard(),
    createMemory({ modules: 1 }),
    createPsu(),
    createCase(),
  ]);

  function createNameArbitrary(units, maxLength) {
    return fc
      .oneof(...units.map((unit) => fc.string({ unit, minLength: 1, maxLength, size: 'max' })))
      .map((text) => [...text].slice(0, maxLength).join(''));
  }

  const anyUnits = ['binary', ordinaryUnit, expandingUnit, fc.oneof(ordinaryUnit, expandingUnit)];

  function createEditedItemArbitrary(item) {
    return fc
      .record({
        name: fc.oneof(fc.constant(item.part.name), createNameArbitrary(anyUnits, 120)),
        quantity: fc.integer({ min: 1, max: getMaxQuantity(item.slot) }),
        ownedQuantity: fc.constantFrom(0, 1),
        priceOverrideJpy: fc.constantFrom(null, 0, MAX_ENTERED_AMOUNT_JPY),
      })
      .map(({ name, ...fields }) => ({ ...item, ...fields, part: { ...item.part, name } }));
  }

  const otherItemArbitrary = fc.record({
    name: createNameArbitrary(anyUnits, MAX_OTHER_ITEM_NAME_LENGTH),
    priceJpy: fc.constantFrom(null, 0, MAX_ENTERED_AMOUNT_JPY),
    quantity: fc.constantFrom(1, MAX_OTHER_ITEM_QUANTITY),
    uncheckedCategory: fc.constantFrom(null, 'motherboard'),
  });

  function createPostArbitrary(nameUnits) {
    return fc
      .record({
        language: fc.constantFrom('en', 'ja'),
        name: createNameArbitrary(nameUnits, MAX_BUILD_NAME_LENGTH),
        items: fc
          .oneof(buildArbitrary, fc.constant(bareItems))
          .chain((items) => fc.tuple(...items.map(createEditedItemArbitrary))),
        otherItems: fc.array(otherItemArbitrary, { maxLength: MAX_OTHER_ITEM_COUNT, size: 'max' }),
      })
      .map(({ language, ...build }) => ({
        name: build.name,
        text: createShortText(translators[language], {
          ...build,
          evaluation: evaluateBuild(build.items, build.otherItems),
        }),
      }));
  }

  test('fits in 280 weighted characters with any name', async () => {
    const property = fc.property(createPostArbitrary(anyUnits), ({ text }) => {
      expect(twitterText.parseTweet(text).weightedLength).toBeLessThanOrEqual(280);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('starts with the whole name, unless X would count it as longer than Japanese text', async () => {
    const property = fc.property(createPostArbitrary([ordinaryUnit, fc.constant('組')]), ({ name, text }) => {
      expect(text.split('\n')[0]).toBe(name);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
