import { getSpecRows } from './specRows';
import catalogSnapshot from '../../../../../assets/catalog.json';
import { CATEGORIES } from '../../../../../redux/catalog/categories';
import { createCase, createCooler, createCpu, createGpu, createMotherboard } from '../../../../../test/partFactories';
import { createI18n } from '../../../../infrastructure/i18n/createI18n';

const { t } = createI18n('en');

function getSpecText(part, label) {
  return getSpecRows(t, part).find((row) => row.label === label)?.text;
}

test.each(CATEGORIES)('has a translated row for every known spec of a %s', (category) => {
  const part = {
    ...catalogSnapshot.parts.find((catalogPart) => catalogPart.category === category),
    color: null,
    model: null,
  };
  const knownSpecs = Object.entries(part.specs).filter(([name, value]) => value !== null && name !== 'isTdpEstimated');

  const translatedRows = getSpecRows(t, part).filter(({ label, text }) => !`${label}${text}`.includes('specs.'));

  expect(translatedRows).toHaveLength(knownSpecs.length);
});

test.each([
  ['Boost clock', '5.0 GHz', createCpu({ boostClockMhz: 5000 })],
  ['Boost clock', '4.85 GHz', createCpu({ boostClockMhz: 4850 })],
  ['Integrated graphics', 'No', createCpu({ hasIgpu: false })],
  ['M.2 slots', '0', createMotherboard({ m2Slots: 0 })],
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
