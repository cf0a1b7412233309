import { evaluateBuild } from './evaluateBuild';
import { getItemProblems, getSlotResults } from './itemProblems';
import {
  createCase,
  createGpu,
  createItems,
  createMotherboard,
  createPsu,
  createStorage,
} from '../../test/partFactories';

function getProblemCodesByItem(parts) {
  const items = createItems(parts);
  const { problems } = evaluateBuild(items);
  return items.map((item) => getItemProblems(problems, item).map(({ code }) => code));
}

test('assigns a connector shortage only to the drives that use that connector', () => {
  const parts = [
    createMotherboard({ m2Slots: 0, sataPorts: 0 }),
    createStorage({ kind: 'NVMe' }),
    createStorage({ kind: 'HDD' }),
  ];

  expect(getProblemCodesByItem(parts)).toEqual([
    ['m2SlotsExceeded', 'sataPortsExceeded'],
    ['m2SlotsExceeded'],
    ['sataPortsExceeded'],
  ]);
});

test('assigns a PSU problem to the PSU alone', () => {
  const parts = [createGpu({ boardPowerW: 575 }), createPsu({ wattage: 450 })];

  expect(getProblemCodesByItem(parts)).toEqual([[], ['psuInsufficient']]);
});

test('gives each slot with a problem its worst result', () => {
  const parts = [createMotherboard({ formFactor: 'E-ATX' }), createGpu({ lengthMm: 999 }), createCase(), createPsu()];
  const { problems } = evaluateBuild(createItems(parts));

  expect(getSlotResults(problems)).toEqual({ motherboard: 'fail', case: 'fail', gpu: 'warn' });
});
