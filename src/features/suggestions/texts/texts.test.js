import { getSuggestedBuildName } from './buildName';
import { getCpuLossText, getDifferenceTexts, getGainText } from './differences';
import { getBudgetNotes, getPartNotes } from './notes';
import { evaluateBuild } from '../../../../redux/compatibility/evaluateBuild';
import {
  createCompleteParts,
  createCpu,
  createGpu,
  createItems,
  createMemory,
  createMotherboard,
  createStorage,
} from '../../../../test/partFactories';
import { createI18n } from '../../../infrastructure/i18n/createI18n';
import { createDraft } from '../search/draft';
import { WORKLOADS } from '../search/suggestionRules';

const { t } = createI18n('en');
const baseParts = createCompleteParts();

/** Returns a build of eight parts at ¥10,000, in which `part` takes its slot. */
function createBuild(part) {
  return createDraft(
    createItems(baseParts.map((basePart) => (basePart.category === part?.category ? part : basePart))),
  );
}

test.each([
  [200_000, '予算20万円のゲーミングPC'],
  [155_000, '予算15.5万円のゲーミングPC'],
  [241_900, '予算241,900円のゲーミングPC'],
])('names a build for ¥%i in Japanese', (budgetJpy, expectedName) => {
  expect(getSuggestedBuildName(createI18n('ja').t, 'gaming', budgetJpy)).toBe(expectedName);
});

test.each([
  [createGpu({ perfScore: 72 }), ['Graphics +20%']],
  [createGpu({ perfScore: 45 }), ['Graphics −25%']],
  [createGpu({ perfScore: 62 }), ['Graphics about the same']],
  [createMemory({ capacityGb: 64 }), ['Same CPU and graphics', '64 GB of memory']],
])('describes neighbor %#', (part, expectedTexts) => {
  expect(getDifferenceTexts(t, createBuild(), createBuild(part), WORKLOADS.gaming)).toEqual(expectedTexts);
});

test.each([
  [16, 'About **2.5×** the graphics performance'],
  [28, 'About **43%** more graphics performance'],
  [null, 'Adds a **graphics card**'],
])('words the gain from an index of %s to 40', (fromIndex, expectedText) => {
  expect(getGainText(t, { indexName: 'gpu', fromIndex, toIndex: 40 })).toBe(expectedText);
});

test.each([
  [30, 'In exchange, about **25%** less multi-core performance'],
  [39, null],
  [null, null],
])('words the loss of a gaming upgrade from a multi-core index of 40 to %s', (multiCoreScore, expectedText) => {
  const [from, to] = [40, multiCoreScore].map((score) => ({ cpu: createCpu({ multiCoreScore: score }) }));

  expect(getCpuLossText(t, from, to, WORKLOADS.gaming)).toBe(expectedText);
});

describe('the budget notes', () => {
  const getTexts = (result, budgetJpy) =>
    getBudgetNotes(t, result, budgetJpy, WORKLOADS.gaming).map(({ text }) => text);

  test('say when the money goes to memory', () => {
    const suggestion = createBuild(createMemory({ capacityGb: 64, priceJpy: 50_000 }));

    expect(getTexts({ suggestion, previousSuggestion: createBuild() }, 120_000)).toEqual([
      expect.stringMatching(/¥40,000.*more memory/),
    ]);
  });

  test('say what the next build needs when money stays unspent', () => {
    const nextSuggestion = createBuild(createGpu({ priceJpy: 60_000 }));

    expect(getTexts({ suggestion: createBuild(), nextSuggestion }, 100_000)).toEqual([
      expect.stringMatching(/¥20,000.*unspent.*¥30,000/),
    ]);
  });
});

test.each([
  ['creative', 'Radeon RX 9070', 1],
  ['creative', 'GeForce RTX 5070', 0],
  ['gaming', 'Radeon RX 9070', 0],
])('a %s build with a %s has %i notes on CUDA', (workloadName, chipset, expectedCount) => {
  const build = createBuild(createGpu({ chipset }));

  expect(getPartNotes(t, build, evaluateBuild(build.items), workloadName)).toHaveLength(expectedCount);
});

test.each([
  ['8 GB of memory', createMemory({ capacityGb: 8 }), /8 GB.*hold the new parts back/],
  ['only a hard disk', createStorage({ kind: 'HDD' }), /only hard disks/],
])('a new card in a PC with %s has a note on it', (_, keptPart, expectedText) => {
  const build = { ...createBuild(keptPart), newSlots: ['gpu'] };

  expect(getPartNotes(t, build, evaluateBuild(build.items), 'gaming')).toMatchObject([
    { text: expect.stringMatching(expectedText) },
  ]);
});

test.each([
  ['cpu', /before you take out your current CPU/],
  ['platform', /Ask the shop/],
])('the BIOS note of a %s upgrade says who updates the board', (kind, expectedText) => {
  const parts = createCompleteParts({
    cpu: createCpu({ generation: 'Ryzen 9000' }),
    motherboard: createMotherboard({ chipset: 'B650', hasBiosFlashback: false }),
  });
  const upgrade = { ...createDraft(createItems(parts)), kind };

  expect(getPartNotes(t, upgrade, evaluateBuild(upgrade.items), 'gaming')).toMatchObject([
    { text: expect.stringMatching(expectedText) },
  ]);
});
