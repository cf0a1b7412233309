import { screen } from '@testing-library/react-native';

import { CatalogRequestError } from '../../src/infrastructure/api/catalogClient';
import { createCpu } from '../partFactories';
import { advanceTime, openTab, pressControl, relaunchApp, renderApp } from '../renderApp';
import { createCatalog } from '../storedDataFactories';

const BANNER_TEXT = 'Couldn’t update the catalog. Showing saved parts.';

const cpu = createCpu({ name: 'Saved CPU', priceJpy: 30000 });

describe('with the server unreachable and the last sync two days old', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({ parts: [cpu], clock: { getNow: () => new Date('2027-01-10T00:00:00Z') } });
    services.clock.getNow = () => new Date('2027-01-12T00:00:00Z');
    services.catalogClient.fetchCatalogChanges.mockRejectedValue(new CatalogRequestError('network'));
    await relaunchApp(services);
    await openTab('Parts');
  });

  test('existing parts remain usable', async () => {
    await pressControl(/Saved CPU/);

    expect(screen.getByRole('button', { name: 'Add to build' })).toBeOnTheScreen();
  });

  test('the banner appears, and follows the user to another tab', async () => {
    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();

    await openTab('Builds');

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  test('a dismissed banner stays hidden on other tabs', async () => {
    await pressControl('Dismiss');
    await openTab('Builds');

    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
  });

  test('Retry removes the banner once the server answers', async () => {
    services.catalogClient.fetchCatalogChanges.mockResolvedValue(createCatalog());

    await pressControl('Retry');

    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
  });

  test('a Retry that fails names the cause', async () => {
    await pressControl('Retry');

    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  });

  test('the next launch syncs again', async () => {
    services.catalogClient.fetchCatalogChanges.mockClear();

    await relaunchApp(services);

    expect(services.catalogClient.fetchCatalogChanges).toHaveBeenCalledTimes(1);
  });
});

test('parts are listed while a slow sync runs, and updated when it ends', async () => {
  const response = Promise.withResolvers();
  await renderApp({ parts: [cpu], catalogClient: { fetchCatalogChanges: () => response.promise } });
  await openTab('Parts');
  expect(screen.getByText('¥30,000')).toBeOnTheScreen();

  response.resolve(createCatalog({ version: 2, parts: [{ ...cpu, priceJpy: 36000 }] }));
  await advanceTime();

  expect(screen.getByText('¥36,000')).toBeOnTheScreen();
});
