import { render, screen } from '@testing-library/react-native';

import { BuildDiagram } from './BuildDiagram';
import { CATEGORIES } from '../../../../redux/catalog/categories';
import {
  createCompleteParts,
  createCooler,
  createCpu,
  createGpu,
  createItems,
  createMemory,
  createStorage,
} from '../../../../test/partFactories';
import { getSvgElements, getSvgElementsByColor } from '../../../../test/svgQueries';
import { categoryColors, colors } from '../../../infrastructure/theme';

const ALL_PARTS = createCompleteParts();

function createDiagram(parts, { memoryQuantity, gpuQuantity, ...diagramProps } = {}) {
  return <BuildDiagram items={createItems(parts, { memoryQuantity, gpuQuantity })} width={160} {...diagramProps} />;
}

function getTransparentElements() {
  return getSvgElements().filter(({ props }) => props.opacity === 0);
}

beforeEach(() => jest.useFakeTimers());

test.each(CATEGORIES)('outlines the %s of a complete build when its slot fails', async (slot) => {
  await render(createDiagram(ALL_PARTS, { slotResults: { [slot]: 'fail' } }));

  expect(getSvgElementsByColor('stroke', colors.fail)).toHaveLength(1);
});

test('outlines both the pump and the radiator of a liquid cooler', async () => {
  await render(
    createDiagram([createCooler({ type: 'AIO', radiatorSizeMm: null })], { slotResults: { cooler: 'warn' } }),
  );

  expect(getSvgElementsByColor('stroke', colors.warn)).toHaveLength(2);
});

test.each([
  [1, 3, 3],
  [2, 2, 4],
  [4, 8, 4],
])('draws %i modules at quantity %i as %i modules', async (modules, memoryQuantity, expectedCount) => {
  await render(createDiagram([createMemory({ modules })], { memoryQuantity }));

  const [modulesPath] = getSvgElementsByColor('fill', categoryColors.memory);
  expect(modulesPath.props.d.match(/M/g)).toHaveLength(expectedCount);
});

test.each(['NVMe', 'SATA SSD', 'HDD'])('draws four %s drives at four positions', async (kind) => {
  await render(createDiagram(Array(4).fill(createStorage({ kind }))));

  const positions = getSvgElementsByColor('stroke', categoryColors.storage).map(({ props }) => `${props.x},${props.y}`);
  expect(new Set(positions).size).toBe(4);
});

test.each([1, 2])('draws a graphics card of quantity %i as many times', async (gpuQuantity) => {
  await render(createDiagram([createGpu()], { gpuQuantity }));

  expect(getSvgElementsByColor('fill', categoryColors.gpu)).toHaveLength(gpuQuantity);
});

test('keeps a card of extreme length inside the viewBox', async () => {
  await render(createDiagram([createGpu({ lengthMm: 2000 })], { slotResults: { gpu: 'warn' } }));

  const [svg] = getSvgElements();
  const [card] = getSvgElementsByColor('stroke', colors.warn);
  expect(card.props.x + card.props.width).toBeLessThan(svg.props.vbWidth);
});

test('shows the parts of the first render at once', async () => {
  await render(createDiagram(ALL_PARTS, { isAnimated: true }));

  expect(getTransparentElements()).toHaveLength(0);
});

test('fades in only the part that was added', async () => {
  const cpu = createCpu();
  await render(createDiagram([cpu], { isAnimated: true }));

  await screen.rerender(createDiagram([cpu, createGpu()], { isAnimated: true }));

  expect(getTransparentElements()).toHaveLength(1);
});

test('shows an added part at once without isAnimated', async () => {
  await render(createDiagram([]));

  await screen.rerender(createDiagram(ALL_PARTS));

  expect(getTransparentElements()).toHaveLength(0);
});
