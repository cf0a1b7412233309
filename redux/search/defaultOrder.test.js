import { getPartsInDefaultOrder } from './defaultOrder';
import { createCpu, createGpu, createPsu } from '../../test/partFactories';
import { selectPartsByCategory } from '../catalog/selectors';

function orderParts(parts) {
  return getPartsInDefaultOrder(selectPartsByCategory({ catalog: { parts } }));
}

test('alternates the categories until each runs out', () => {
  const parts = [createPsu(), createPsu(), createPsu(), createGpu(), createCpu(), createCpu()];

  expect(orderParts(parts).map((part) => part.category)).toEqual(['cpu', 'gpu', 'psu', 'cpu', 'psu', 'psu']);
});

test('puts a chip that few cards use last', () => {
  const rareGpu = createGpu({ maker: 'A', chipset: 'Rare' });
  const commonGpus = ['B', 'C', 'D'].map((maker) => createGpu({ maker, chipset: 'Common' }));

  expect(orderParts([rareGpu, ...commonGpus]).at(-1)).toBe(rareGpu);
});

test('opens on a typical price', () => {
  const parts = [5000, 900_000, 80_000].map((priceJpy) => createGpu({ priceJpy }));

  expect(orderParts(parts)[0].priceJpy).toBe(80_000);
});

test('does not list all variants of the largest maker before the next maker', () => {
  const parts = ['A', 'A', 'A', 'A', 'B', 'B'].map((maker) => createGpu({ maker }));

  expect(
    orderParts(parts)
      .slice(0, 2)
      .map((part) => part.maker),
  ).toEqual(['A', 'B']);
});

test('lists the unpriced parts of every category after the priced ones', () => {
  const parts = [createCpu({ priceJpy: null }), createPsu(), createPsu({ priceJpy: null }), createPsu()];

  expect(orderParts(parts).map((part) => part.priceJpy !== null)).toEqual([true, true, false, false]);
});
