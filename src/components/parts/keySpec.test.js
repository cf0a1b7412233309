import { getKeySpecText } from './keySpec';
import {
  createCase,
  createCooler,
  createCpu,
  createGpu,
  createMemory,
  createMotherboard,
  createPsu,
  createStorage,
} from '../../../test/partFactories';
import { createI18n } from '../../infrastructure/i18n/createI18n';

const { t } = createI18n('en');

test.each([
  ['AM5 · 8 cores · 120 W', createCpu({ socket: 'AM5', cores: 8, tdpW: 120 })],
  ['AM4 · DDR4 · microATX', createMotherboard({ socket: 'AM4', memoryType: 'DDR4', formFactor: 'microATX' })],
  ['DDR5-6000 · 32 GB', createMemory({ type: 'DDR5', speedMts: 6000, capacityGb: 32 })],
  ['16 GB · 300 W · 303 mm', createGpu({ vramGb: 16, boardPowerW: 300, lengthMm: 303 })],
  ['NVMe · 2 TB', createStorage({ kind: 'NVMe', capacityGb: 2000 })],
  ['850 W · Gold · SFX', createPsu({ wattage: 850, rating: '80 PLUS Gold', formFactor: 'SFX' })],
  ['ATX · GPU 400 mm', createCase({ supportedFormFactors: ['Mini-ITX', 'ATX'], maxGpuLengthMm: 400 })],
  ['AIO liquid · 360 mm', createCooler({ type: 'AIO', heightMm: null, radiatorSizeMm: 360 })],
])('summarizes a part as "%s"', (expectedText, part) => {
  expect(getKeySpecText(t, part)).toBe(expectedText);
});

test.each([
  ['DDR4', createMemory({ type: 'DDR4', speedMts: null, capacityGb: null })],
  ['650 W · ATX', createPsu({ wattage: 650, rating: null, formFactor: 'ATX' })],
])('skips the specs that a custom part lacks in "%s"', (expectedText, part) => {
  expect(getKeySpecText(t, part)).toBe(expectedText);
});

test('translates counts', () => {
  expect(getKeySpecText(createI18n('ja').t, createCpu({ cores: 8 }))).toContain('8コア');
});
