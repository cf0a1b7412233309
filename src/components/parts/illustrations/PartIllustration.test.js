import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import uniq from 'lodash/uniq';

import { getPalette, getPartPalette } from './palettes';
import { PartIllustration } from './PartIllustration';
import { FORM_FACTORS_LARGEST_FIRST } from '../../../../redux/catalog/derivedSpecs';
import {
  createCase,
  createCooler,
  createCpu,
  createGpu,
  createMemory,
  createMotherboard,
  createPsu,
  createStorage,
} from '../../../../test/partFactories';
import { getSvgElements, getSvgElementsByColor, getSvgTexts } from '../../../../test/svgQueries';
import { categoryColors } from '../../../infrastructure/theme';

function renderPart(part) {
  return render(<PartIllustration part={part} width={64} />);
}

function countFans(category) {
  const [rings] = getSvgElementsByColor('stroke', categoryColors[category]);
  return rings?.props.d.match(/M/g).length ?? 0;
}

test.each([
  ['a CPU', createCpu()],
  ['an E-ATX board', createMotherboard({ formFactor: 'E-ATX', memorySlots: 4096 })],
  ['a kit of many modules', createMemory({ modules: 4096 })],
  ['a card with four fans', createGpu({ fanCount: 4 })],
  ['a fanless card', createGpu({ fanCount: 0 })],
  ['an NVMe drive', createStorage({ kind: 'NVMe' })],
  ['a SATA SSD', createStorage({ kind: 'SATA SSD' })],
  ['a hard disk', createStorage({ kind: 'HDD' })],
  ['a PSU', createPsu()],
  ['a case', createCase()],
  ['an air cooler', createCooler({ type: 'air' })],
  ['a liquid cooler', createCooler({ type: 'AIO', radiatorSizeMm: 420 })],
])('draws %s with at most 20 native views', async (description, part) => {
  await renderPart(part);

  expect(getSvgElements().length).toBeGreaterThan(4);
  expect(getSvgElements().length).toBeLessThanOrEqual(20);
});

test.each([
  [0, 0],
  [3, 3],
  [null, 2],
  [99, 4],
])('draws a card whose fanCount is %s with %i fans', async (fanCount, expectedCount) => {
  await renderPart(createGpu({ fanCount }));

  expect(countFans('gpu')).toBe(expectedCount);
});

test.each([
  [1, 1],
  [280, 2],
  [null, 2],
  [2000, 3],
])('draws a liquid cooler whose radiatorSizeMm is %s with %i fans', async (radiatorSizeMm, expectedCount) => {
  await renderPart(createCooler({ type: 'AIO', radiatorSizeMm }));

  expect(countFans('cooler')).toBe(expectedCount);
});

test.each([
  [512, '512GB'],
  [1500, '1.5TB'],
  [null, 'NVMe'],
])('labels a drive whose capacityGb is %s "%s"', async (capacityGb, expectedText) => {
  await renderPart(createStorage({ kind: 'NVMe', capacityGb }));

  expect(getSvgTexts()).toEqual([expectedText]);
});

test.each([
  ['board', (formFactor) => createMotherboard({ formFactor })],
  ['case', (formFactor) => createCase({ supportedFormFactors: [formFactor] })],
])('draws a larger %s for each larger form factor', async (description, createPart) => {
  const areas = [];
  for (const formFactor of FORM_FACTORS_LARGEST_FIRST) {
    await renderPart(createPart(formFactor));
    const [{ props }] = getSvgElementsByColor('stroke', getPalette('black').edge);
    areas.push(props.width * props.height);
  }

  expect(areas).toEqual(uniq(areas).sort((first, second) => second - first));
});

test('gives cases of different colors different housings', () => {
  const cases = [
    createCase({ color: 'black' }),
    createCase({ color: 'white' }),
    createCase({ color: 'other', name: 'XR Pastel Blue' }),
    createCase({ color: 'other', name: 'Terra Jade' }),
    createCase({ color: 'other', name: 'FLP01' }),
  ];

  expect(uniq(cases.map((part) => getPartPalette(part).panel))).toHaveLength(cases.length);
});

test.each([
  ['B850', 'B850'],
  [null, 'AM5'],
])('labels an AM5 board whose chipset is %s "%s"', async (chipset, expectedText) => {
  await renderPart(createMotherboard({ socket: 'AM5', chipset }));

  expect(getSvgTexts()).toEqual([expectedText]);
});

test('is hidden from screen readers without an accessibilityLabel', async () => {
  await renderPart(createCpu());

  expect(isHiddenFromAccessibility(getSvgElements()[0])).toBe(true);
});

test('is an image with an accessibilityLabel', async () => {
  await render(<PartIllustration part={createCpu()} width={64} accessibilityLabel="A CPU" />);

  expect(screen.getByRole('img', { name: 'A CPU' })).toBeOnTheScreen();
});
