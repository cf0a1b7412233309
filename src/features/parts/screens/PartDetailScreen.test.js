import { act, screen } from '@testing-library/react-native';

import { createGpu } from '../../../../test/partFactories';
import { advanceTime, openBuild, pressControl, renderApp } from '../../../../test/renderApp';

async function openDetail(partOverrides, serviceOverrides) {
  const services = await renderApp({ parts: [createGpu({ name: 'RTX 5070', ...partOverrides })], ...serviceOverrides });
  await pressControl(/RTX 5070/);
  return services;
}

test('shows the price with its date and notice', async () => {
  await openDetail({ priceJpy: 247_800, priceDate: '2026-12-05' });

  expect(screen.getByText('¥247,800')).toBeOnTheScreen();
  expect(screen.getByText('as of Dec 5, 2026')).toBeOnTheScreen();
  expect(screen.getByText('Reference price. Retailer prices may differ.')).toBeOnTheScreen();
});

test('shows an unpriced part with its retailers, and no amount', async () => {
  await openDetail({ priceJpy: null, amazonUrl: 'https://www.amazon.co.jp/s?k=5070' });

  expect(screen.getByText('No price')).toBeOnTheScreen();
  expect(screen.queryByText(/¥/)).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Amazon' })).toBeOnTheScreen();
});

test.each([
  [false, 1],
  [true, 0],
])('with isCrossChecked %s has %i notes about a single source', async (isCrossChecked, noteCount) => {
  await openDetail({ isCrossChecked });

  expect(screen.queryAllByText(/come from one source/)).toHaveLength(noteCount);
});

test('leads from a part in a build to the filled-in form that corrects its specs', async () => {
  const gpu = createGpu({ name: 'RTX 3060', lengthMm: 242 });
  await renderApp({ parts: [gpu], builds: [{ name: 'My PC', parts: [gpu] }] });
  await openBuild('My PC');
  await pressControl(/RTX 3060.*¥/);
  await pressControl('Correct the specs');

  expect(screen.getByDisplayValue('242')).toBeOnTheScreen();
});

test.each([null, 'http://www.amazon.co.jp/s?k=5070'])('hides the Amazon button for the link %s', async (amazonUrl) => {
  await openDetail({ amazonUrl, rakutenUrl: 'https://search.rakuten.co.jp/search/mall/5070/' });

  expect(screen.queryByRole('button', { name: 'Amazon' })).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Rakuten' })).toBeOnTheScreen();
});

test('shows a toast when the browser does not open', async () => {
  const { browser } = await openDetail({ rakutenUrl: 'https://search.rakuten.co.jp/search/mall/5070/' });
  browser.openUrl.mockRejectedValue(new Error('no browser is installed'));
  await pressControl('Rakuten');

  expect(screen.getByText('Couldn’t open Rakuten')).toBeOnTheScreen();
});

test('says so when a sync removes the open part', async () => {
  const { promise, resolve } = Promise.withResolvers();
  await openDetail({ id: 'gpu-removed' }, { catalogClient: { fetchCatalogChanges: () => promise } });
  await act(async () => resolve({ version: 2, parts: [], removedIds: ['gpu-removed'] }));
  await advanceTime();

  expect(screen.getByText('This part is no longer listed')).toBeOnTheScreen();
});

describe('a discontinued part of a build', () => {
  beforeEach(async () => {
    const gpu = createGpu({ name: 'RTX 3060', lengthMm: 242 });
    await renderApp({
      parts: [gpu, createGpu({ name: 'RTX 5060' })],
      builds: [{ name: 'My PC', parts: [gpu] }],
      catalogClient: { fetchCatalogChanges: async () => ({ version: 2, parts: [], removedIds: [gpu.id] }) },
    });
    await openBuild('My PC');
    await pressControl(/RTX 3060.*¥/);
  });

  test('is marked and keeps its specs', () => {
    expect(screen.getByText('Discontinued')).toBeOnTheScreen();
    expect(screen.getByText('242 mm')).toBeOnTheScreen();
  });

  test('can be replaced', async () => {
    await pressControl('Choose a replacement');
    await pressControl('Choose RTX 5060');

    expect(screen.getByRole('button', { name: 'Actions for RTX 5060' })).toBeOnTheScreen();
  });
});

describe('a custom part of a build', () => {
  const name = 'GTX {{count}} $t(common.back)';

  beforeEach(async () => {
    const customGpu = { category: 'gpu', name, priceJpy: 8000, specs: { boardPowerW: 120, lengthMm: 250 } };
    await renderApp({ parts: [createGpu()], builds: [{ name: 'My PC', customParts: [customGpu] }] });
    await openBuild('My PC');
    await pressControl(/GTX.*¥/);
  });

  test('shows its name as typed, and only the specs that were entered', () => {
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    expect(screen.getByText('250 mm')).toBeOnTheScreen();
    expect(screen.queryByText('Video memory')).not.toBeOnTheScreen();
  });

  test('leads to its edit form', async () => {
    await pressControl('Edit custom part');

    expect(screen.getByDisplayValue(name)).toBeOnTheScreen();
  });
});
