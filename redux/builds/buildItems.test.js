import { getNextPosition, omitItem, putItem } from './buildItems';
import { createCpu, createItems, createMemory, createStorage } from '../../test/partFactories';

describe('putItem', () => {
  test('keeps the quantity of the replaced item', () => {
    const items = createItems([createMemory()], { memoryQuantity: 2 });

    const [item] = putItem(items, { slot: 'memory', position: 0, part: createMemory() });

    expect(item.quantity).toBe(2);
  });

  test('drops priceOverrideJpy of the replaced item', () => {
    const items = [{ ...createItems([createCpu()])[0], priceOverrideJpy: 100 }];

    const [item] = putItem(items, { slot: 'cpu', position: 0, part: createCpu() });

    expect(item.priceOverrideJpy).toBeUndefined();
  });
});

test('omitItem moves later drives up by one position', () => {
  const items = createItems([createStorage(), createStorage(), createStorage()]);

  expect(omitItem(items, { slot: 'storage', position: 0 }).map((item) => item.position)).toEqual([0, 1]);
});

test('getNextPosition returns 0 for a filled slot that holds one part', () => {
  expect(getNextPosition(createItems([createCpu()]), 'cpu')).toBe(0);
});
