import without from 'lodash/without';

import { getSpecRows } from './specRows';
import { CATEGORIES } from '../../../../../redux/catalog/categories';
import {
  createCase,
  createCooler,
  createCpu,
  createGpu,
  createMotherboard,
  createPsu,
  createStorage,
} from '../../../../../test/partFactories';
import { SPEC_TABLE } from '../../../../components/parts/specTable';
import { zPart } from '../../../../infrastructure/api/generated/schemas';
import { createI18n } from '../../../../infrastructure/i18n/createI18n';

const i18n = createI18n('en');
const { t } = i18n;

function getSpecText(part, label) {
  return getSpecRows(t, part).find((row) => row.label === label)?.text;
}

test.each(CATEGORIES)('has a translated label for every spec of a %s that the API defines', (category) => {
  const partSchema = zPart.options.find((schema) => schema.shape.category.safeParse(category).success);
  const specNames = without(Object.keys(partSchema.shape.specs.shape), 'isTdpEstimated', 'multiCoreScore');

  expect(Object.keys(SPEC_TABLE[category])).toEqual(expect.arrayContaining(specNames));
  expect(specNames.filter((specName) => !i18n.exists(`specs.labels.${category}.${specName}`))).toEqual([]);
});

test.each([
  ['Boost clock', '5.0 GHz', createCpu({ boostClockMhz: 5000 })],
  ['Boost clock', '4.85 GHz', createCpu({ boostClockMhz: 4850 })],
  ['Integrated graphics', 'No', createCpu({ hasIgpu: false })],
  ['M.2 slots', '0', createMotherboard({ m2Slots: 0 })],
  ['Thickness', '3 slots', createGpu({ slotCount: 3 })],
  ['8-pin power sockets', 'None', createGpu({ pcie8PinCount: 0 })],
  ['Capacity', '1 TB', createStorage({ capacityGb: 1024 })],
  ['Fans', 'Fanless', createGpu({ fanCount: 0 })],
  ['Radiator sizes', '240 / 360 mm', createCase({ radiatorSizesMm: [240, 360] })],
  ['Radiator sizes', 'None', createCase({ radiatorSizesMm: [] })],
  ['TDP rating', '180 W', createCooler({ maxTdpW: 180, isTdpEstimated: false })],
  ['TDP rating', '180 W (Kumiki’s estimate)', createCooler({ maxTdpW: 180, isTdpEstimated: true })],
])('shows %s as "%s"', (label, expectedText, part) => {
  expect(getSpecText(part, label)).toBe(expectedText);
});

test('omits an unknown spec', () => {
  expect(getSpecText(createMotherboard({ hasWifi: null }), 'Wi-Fi')).toBeUndefined();
});

test.each([
  ['80 PLUS Gold', '80 PLUS認証'],
  ['Cybenetics Gold', 'Cybenetics認証'],
])('labels the rating "%s" with its certifier in Japanese', (rating, label) => {
  expect(getSpecRows(createI18n('ja').t, createPsu({ rating }))).toContainEqual({ label, text: rating });
});
