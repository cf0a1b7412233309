import times from 'lodash/times';

import { setBought, setLinePrice, setShopNote } from './lineThunks';
import { selectBuildItems } from './selectors';
import { addParts, removeItem, setCustomPart, setPart } from './thunks';
import { launchTestStore } from '../../test/launchTestStore';
import { createCase, createCpu, createGpu, createMemory, createStorage } from '../../test/partFactories';
import { launchWithBuild } from '../../test/savedBuildsStore';

const CPU = { slot: 'cpu', position: 0 };
const DRIVE = { slot: 'storage', position: 0 };
const CUSTOM_DRIVE = { category: 'storage', name: 'Old drive', priceJpy: 2500, specs: { kind: 'HDD' } };

test('selectBuildItems returns the items in slot order', async () => {
  const { getLines } = await launchWithBuild({ parts: [createCase(), createCpu()] });

  expect(getLines().map((item) => item.slot)).toEqual(['cpu', 'case']);
});

test('selectBuildItems returns no items for an unknown id', async () => {
  const store = await launchTestStore();

  expect(store.select(selectBuildItems, 'constructor')).toEqual([]);
});

describe('setPart', () => {
  test('resets the price, marks and note of the replaced item', async () => {
    const { edit, getLines } = await launchWithBuild({ items: [{ part: createCpu(), priceOverrideJpy: 500 }] });
    edit(setBought, { line: CPU, isBought: true });
    edit(setShopNote, { line: CPU, shopNote: 'Shop A' });

    edit(setPart, { part: createCpu({ priceJpy: 30000 }) });

    expect(getLines()).toMatchObject([{ addedPriceJpy: 30000, priceOverrideJpy: null, isBought: false, shopNote: '' }]);
  });

  test('keeps the entered price when the same part is chosen again', async () => {
    const part = createCpu();
    const { edit, getLines } = await launchWithBuild({ items: [{ part, priceOverrideJpy: 500 }] });

    edit(setPart, { part });

    expect(getLines()).toMatchObject([{ priceOverrideJpy: 500 }]);
  });

  test('leaves no gap between drives', async () => {
    const { edit, getLines } = await launchWithBuild({ parts: [createStorage()] });

    edit(setPart, { part: createStorage(), position: 3 });

    expect(getLines().map((item) => item.position)).toEqual([0, 1]);
  });

  test('ignores a fifth drive', async () => {
    const drives = times(4, () => createStorage());
    const { edit, getLines } = await launchWithBuild({ parts: drives });

    edit(setPart, { part: createStorage() });

    expect(getLines().map((item) => item.part)).toEqual(drives);
  });
});

describe('setPart with otherItemId', () => {
  test('turns the unchecked line into the part, with its price and quantity', async () => {
    const otherItems = [{ name: 'DDR5 16GB', priceJpy: 9000, quantity: 2, uncheckedCategory: 'memory' }];
    const { edit, getLines } = await launchWithBuild({ otherItems });

    edit(setPart, { part: createMemory(), otherItemId: getLines()[0].id });

    expect(getLines()).toMatchObject([{ slot: 'memory', priceOverrideJpy: 9000, quantity: 2 }]);
  });

  test('leaves the units that the slot cannot hold on the line', async () => {
    const otherItems = [{ name: 'SSD 1TB', quantity: 3, uncheckedCategory: 'storage' }];
    const { edit, getLines } = await launchWithBuild({ otherItems });

    edit(setPart, { part: createStorage(), otherItemId: getLines()[0].id });

    expect(getLines()).toMatchObject([
      { slot: 'storage', quantity: 1 },
      { name: 'SSD 1TB', quantity: 2 },
    ]);
  });
});

describe('setCustomPart', () => {
  async function launchWithCustomDrive(fields) {
    const build = await launchWithBuild();
    build.edit(setCustomPart, { customPart: { ...CUSTOM_DRIVE, ...fields } });
    return build;
  }

  test('fills the fields that a custom part lacks with null', async () => {
    const { getLines } = await launchWithCustomDrive();

    expect(getLines()).toMatchObject([{ isCustom: true, part: { maker: null, specs: { capacityGb: null } } }]);
  });

  test('marks a part of ¥0 as owned', async () => {
    const { getLines } = await launchWithCustomDrive({ priceJpy: 0 });

    expect(getLines()).toMatchObject([{ priceOverrideJpy: 0, ownedQuantity: 1 }]);
  });

  test('counts a part without a price as unpriced', async () => {
    const { getEvaluation } = await launchWithCustomDrive({ priceJpy: null });

    expect(getEvaluation().unpricedItemCount).toBe(1);
  });

  test('replaces a price that was entered after the part was added', async () => {
    const { edit, getLines, getEvaluation } = await launchWithCustomDrive();
    edit(setLinePrice, { line: DRIVE, priceJpy: 25000 });

    edit(setCustomPart, { customPart: { ...getLines()[0].part, priceJpy: 18000 }, position: 0 });

    expect(getEvaluation().totalPriceJpy).toBe(18000);
  });

  test("keeps the quantity, mark and note when it corrects a catalog part's specs", async () => {
    const gpu = createGpu();
    const { edit, getLines } = await launchWithBuild({ items: [{ part: gpu, quantity: 2 }] });
    edit(setBought, { line: getLines()[0], isBought: true });
    edit(setShopNote, { line: getLines()[0], shopNote: 'Shop A' });

    edit(setCustomPart, { customPart: { ...gpu, specs: { ...gpu.specs, lengthMm: 301 } } });

    expect(getLines()).toMatchObject([
      { isCustom: true, quantity: 2, isBought: true, shopNote: 'Shop A', part: { specs: { lengthMm: 301 } } },
    ]);
  });

  test('throws for a part that the next launch could not read', async () => {
    await expect(launchWithCustomDrive({ specs: {} })).rejects.toThrow('kind');
  });
});

test('addParts appends a drive and fills the empty slots', async () => {
  const [oldDrive, newDrive, cpu] = [createStorage(), createStorage(), createCpu()];
  const { edit, getLines } = await launchWithBuild({ parts: [oldDrive] });

  edit(addParts, { parts: [newDrive, cpu] });

  expect(getLines().map((item) => item.part)).toEqual([cpu, oldDrive, newDrive]);
});

test('removeItem removes only the addressed drive', async () => {
  const keptDrive = createStorage();
  const { edit, getLines } = await launchWithBuild({ parts: [createStorage(), keptDrive] });

  edit(removeItem, DRIVE);

  expect(getLines()).toMatchObject([{ position: 0, part: keptDrive }]);
});
