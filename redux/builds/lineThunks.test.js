import times from 'lodash/times';

import { addOtherItem, setBought, setLinePrice, setOwned, setQuantity, updateOtherItem } from './lineThunks';
import { createMemory } from '../../test/partFactories';
import { launchWithBuild } from '../../test/savedBuildsStore';

const line = { slot: 'memory', position: 0 };

async function launchWithMemory(priceJpy = 10000) {
  const memory = createMemory({ priceJpy });
  const build = await launchWithBuild({ parts: [memory] });
  return {
    ...build,
    getTotalJpy: () => build.getEvaluation().totalPriceJpy,
    reprice: (nextPriceJpy) =>
      build.store.receiveCatalogChanges({
        parts: [{ ...memory, priceJpy: nextPriceJpy, updatedAt: '2027-02-01T00:00:00Z' }],
      }),
  };
}

describe('an owned line', () => {
  test('charges only for a kit that is added later', async () => {
    const { edit, getTotalJpy } = await launchWithMemory();
    edit(setOwned, { line, isOwned: true });

    edit(setQuantity, { line, quantity: 2 });

    expect(getTotalJpy()).toBe(10000);
  });

  test('is fully owned again when that kit is removed', async () => {
    const { edit, getLines } = await launchWithMemory();
    edit(setOwned, { line, isOwned: true });
    edit(setQuantity, { line, quantity: 2 });

    edit(setQuantity, { line, quantity: 1 });

    expect(getLines()).toMatchObject([{ priceOverrideJpy: 0 }]);
  });

  test('applies an entered price to the added kit alone', async () => {
    const { edit, getTotalJpy } = await launchWithMemory();
    edit(setOwned, { line, isOwned: true });
    edit(setQuantity, { line, quantity: 2 });

    edit(setLinePrice, { line, priceJpy: 7000 });

    expect(getTotalJpy()).toBe(7000);
  });

  test('returns to its entered price when it is no longer owned', async () => {
    const { edit, getTotalJpy } = await launchWithMemory();
    edit(setLinePrice, { line, priceJpy: 7000 });
    edit(setOwned, { line, isOwned: true });

    edit(setOwned, { line, isOwned: false });

    expect(getTotalJpy()).toBe(7000);
  });

  test('cannot be marked as bought', async () => {
    const { edit, getLines } = await launchWithMemory();
    edit(setOwned, { line, isOwned: true });

    edit(setBought, { line, isBought: true });

    expect(getLines()).toMatchObject([{ isBought: false }]);
  });
});

describe('a bought line', () => {
  async function launchWithBoughtMemory(priceJpy) {
    const build = await launchWithMemory(priceJpy);
    build.edit(setBought, { line, isBought: true });
    return build;
  }

  test('keeps its price through a catalog update', async () => {
    const { reprice, getTotalJpy } = await launchWithBoughtMemory(10000);

    await reprice(12000);

    expect(getTotalJpy()).toBe(10000);
  });

  test('stays unpriced when the catalog gains a price', async () => {
    const { reprice, getShoppingFigures } = await launchWithBoughtMemory(null);

    await reprice(12000);

    expect(getShoppingFigures().paid).toEqual({ totalPriceJpy: 0, unpricedItemCount: 1 });
  });

  test('follows the catalog again when it is unmarked', async () => {
    const { edit, reprice, getTotalJpy } = await launchWithBoughtMemory(10000);
    await reprice(12000);

    edit(setBought, { line, isBought: false });

    expect(getTotalJpy()).toBe(12000);
  });

  test('keeps a corrected price when it is unmarked', async () => {
    const { edit, getTotalJpy } = await launchWithBoughtMemory(10000);
    edit(setLinePrice, { line, priceJpy: 9500 });

    edit(setBought, { line, isBought: false });

    expect(getTotalJpy()).toBe(9500);
  });

  test('keeps what was paid when an added kit gets a price', async () => {
    const { edit, getShoppingFigures } = await launchWithBoughtMemory(10000);
    edit(setQuantity, { line, quantity: 2 });

    edit(setLinePrice, { line, priceJpy: 13000 });

    expect(getShoppingFigures()).toMatchObject({
      paid: { totalPriceJpy: 10000 },
      stillToBuy: { totalPriceJpy: 13000 },
    });
  });

  test("prices an added kit at today's reference price", async () => {
    const { edit, reprice, getTotalJpy } = await launchWithBoughtMemory(10000);
    await reprice(12000);

    edit(setQuantity, { line, quantity: 2 });

    expect(getTotalJpy()).toBe(22000);
  });

  test('keeps what was paid in the total when an added kit has no price', async () => {
    const { edit, reprice, getEvaluation } = await launchWithBoughtMemory(10000);
    await reprice(null);

    edit(setQuantity, { line, quantity: 2 });

    expect(getEvaluation()).toMatchObject({ totalPriceJpy: 10000, unpricedItemCount: 1 });
  });

  test.each([
    ['corrects', setLinePrice, { priceJpy: 13000 }, 23000],
    ['unticks', setBought, { isBought: false }, 10000],
  ])('%s only the second of two purchases', async (_, createThunk, params, expectedPaidJpy) => {
    const { edit, getShoppingFigures } = await launchWithBoughtMemory(10000);
    edit(setQuantity, { line, quantity: 2 });
    edit(setBought, { line, isBought: true });

    edit(createThunk, { line, ...params });

    expect(getShoppingFigures().paid.totalPriceJpy).toBe(expectedPaidJpy);
  });

  test('leaves an added kit still to buy', async () => {
    const { edit, getShoppingFigures } = await launchWithBoughtMemory(10000);

    edit(setQuantity, { line, quantity: 3 });

    expect(getShoppingFigures()).toMatchObject({
      paid: { totalPriceJpy: 10000 },
      stillToBuy: { totalPriceJpy: 20000 },
      boughtLineCount: 0,
    });
  });
});

describe('other items', () => {
  test('count in the total and the unpriced count', async () => {
    const { edit, getEvaluation } = await launchWithBuild();

    edit(addOtherItem, { name: 'Case fan', priceJpy: 1500, quantity: 3 });
    edit(addOtherItem, { name: 'Windows' });

    expect(getEvaluation()).toMatchObject({ totalPriceJpy: 4500, unpricedItemCount: 1 });
  });

  test('stop at 20', async () => {
    const { edit, getLines } = await launchWithBuild({ otherItems: times(20, () => ({ name: 'Cable' })) });

    edit(addOtherItem, { name: 'Windows' });

    expect(getLines()).toHaveLength(20);
  });

  test('charge for every unit when an owned one is given a price and a higher quantity', async () => {
    const { edit, getLines, getEvaluation } = await launchWithBuild({ otherItems: [{ name: 'Fan', priceJpy: 0 }] });

    edit(updateOtherItem, { line: getLines()[0], name: 'Fan', priceJpy: 1000, quantity: 3 });

    expect(getEvaluation().totalPriceJpy).toBe(3000);
  });

  test('keep what was paid when units at another price are added and removed', async () => {
    const { edit, getLines, getEvaluation } = await launchWithBuild({ otherItems: [{ name: 'Fan', priceJpy: 1000 }] });
    const fields = { line: getLines()[0], name: 'Fan', priceJpy: 1200 };
    edit(setBought, { line: fields.line, isBought: true });

    edit(updateOtherItem, { ...fields, quantity: 3 });
    edit(updateOtherItem, { ...fields, quantity: 1 });

    expect(getEvaluation().totalPriceJpy).toBe(1000);
  });

  test('keep their owned units when they are renamed', async () => {
    const fields = { name: 'Fan', priceJpy: 1000, quantity: 3 };
    const { edit, getLines, getEvaluation } = await launchWithBuild({ otherItems: [{ ...fields, ownedQuantity: 1 }] });

    edit(updateOtherItem, { ...fields, line: getLines()[0], name: 'Case fan' });

    expect(getEvaluation().totalPriceJpy).toBe(2000);
  });

  test('that are owned are not lines to buy', async () => {
    const otherItems = [{ name: 'Windows' }, { name: 'Mouse', priceJpy: 0 }];
    const { getShoppingFigures } = await launchWithBuild({ otherItems });

    expect(getShoppingFigures().purchaseLineCount).toBe(1);
  });
});
