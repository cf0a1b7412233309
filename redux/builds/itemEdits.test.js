import times from 'lodash/times';

import { selectBuildItems } from './selectors';
import { createBuild, removeItem, setCustomPart, setMemoryQuantity, setPart, setPriceOverride } from './thunks';
import { launchTestStore } from '../../test/launchTestStore';
import { createCase, createCpu, createMemory, createStorage } from '../../test/partFactories';

const CUSTOM_DRIVE = { category: 'storage', name: 'Old drive', priceJpy: 0, specs: { kind: 'HDD' } };

async function launchWithParts(parts) {
  const { dispatch, select } = await launchTestStore();
  const buildId = dispatch(createBuild({ name: 'Test', parts }));
  return { dispatch, buildId, getItems: () => select(selectBuildItems, buildId) };
}

test('selectBuildItems returns the items in slot order', async () => {
  const { getItems } = await launchWithParts([createCase(), createCpu()]);

  expect(getItems().map((item) => item.slot)).toEqual(['cpu', 'case']);
});

test('selectBuildItems returns no items for an unknown id', async () => {
  const store = await launchTestStore();

  expect(store.select(selectBuildItems, 'constructor')).toEqual([]);
});

describe('setPart', () => {
  test('resets the prices of the replaced item', async () => {
    const { dispatch, buildId, getItems } = await launchWithParts([createCpu()]);
    dispatch(setPriceOverride({ buildId, slot: 'cpu', priceOverrideJpy: 500 }));

    dispatch(setPart({ buildId, part: createCpu({ priceJpy: 30000 }) }));

    expect(getItems()).toMatchObject([{ addedPriceJpy: 30000, priceOverrideJpy: null }]);
  });

  test('keeps priceOverrideJpy when the same part is chosen again', async () => {
    const cpu = createCpu();
    const { dispatch, buildId, getItems } = await launchWithParts([cpu]);
    dispatch(setPriceOverride({ buildId, slot: 'cpu', priceOverrideJpy: 500 }));

    dispatch(setPart({ buildId, part: cpu }));

    expect(getItems()).toMatchObject([{ priceOverrideJpy: 500 }]);
  });

  test('leaves no gap between drives', async () => {
    const { dispatch, buildId, getItems } = await launchWithParts([createStorage()]);

    dispatch(setPart({ buildId, part: createStorage(), position: 3 }));

    expect(getItems().map((item) => item.position)).toEqual([0, 1]);
  });

  test('ignores a fifth drive', async () => {
    const drives = times(4, () => createStorage());
    const { dispatch, buildId, getItems } = await launchWithParts(drives);

    dispatch(setPart({ buildId, part: createStorage() }));

    expect(getItems().map((item) => item.part)).toEqual(drives);
  });
});

describe('setCustomPart', () => {
  test('fills the fields that a custom part lacks with null', async () => {
    const { dispatch, buildId, getItems } = await launchWithParts([]);

    dispatch(setCustomPart({ buildId, customPart: CUSTOM_DRIVE }));

    expect(getItems()).toMatchObject([{ isCustom: true, part: { maker: null, specs: { capacityGb: null } } }]);
  });

  test('keeps priceOverrideJpy when the custom part is edited', async () => {
    const { dispatch, buildId, getItems } = await launchWithParts([]);
    dispatch(setCustomPart({ buildId, customPart: CUSTOM_DRIVE }));
    dispatch(setPriceOverride({ buildId, slot: 'storage', priceOverrideJpy: 0 }));

    dispatch(setCustomPart({ buildId, customPart: { ...getItems()[0].part, name: 'Renamed' }, position: 0 }));

    expect(getItems()).toMatchObject([{ priceOverrideJpy: 0, part: { name: 'Renamed' } }]);
  });

  test('throws for a part that the next launch could not read', async () => {
    const { dispatch, buildId } = await launchWithParts([]);

    expect(() => dispatch(setCustomPart({ buildId, customPart: { ...CUSTOM_DRIVE, specs: {} } }))).toThrow('kind');
  });
});

test('removeItem removes only the addressed drive', async () => {
  const keptDrive = createStorage();
  const { dispatch, buildId, getItems } = await launchWithParts([createStorage(), keptDrive]);

  dispatch(removeItem({ buildId, slot: 'storage', position: 0 }));

  expect(getItems()).toMatchObject([{ position: 0, part: keptDrive }]);
});

test('setMemoryQuantity changes only the memory item', async () => {
  const { dispatch, buildId, getItems } = await launchWithParts([createCpu(), createMemory()]);

  dispatch(setMemoryQuantity({ buildId, quantity: 8 }));

  expect(getItems().map((item) => item.quantity)).toEqual([1, 8]);
});
