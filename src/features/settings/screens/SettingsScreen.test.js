import { screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { createCpu } from '../../../../test/partFactories';
import { openTab, pressControl, renderApp } from '../../../../test/renderApp';
import { createCatalog } from '../../../../test/storedDataFactories';
import { CatalogRequestError } from '../../../infrastructure/api/catalogClient';

const catalogSnapshot = createCatalog({ version: 7, parts: times(3, () => createCpu()) });

async function openSettings(options) {
  const services = await renderApp({ catalogSnapshot, ...options });
  await openTab('Settings');
  return services.catalogClient;
}

test('shows the catalog version, part count and last update', async () => {
  await openSettings({ clock: { getNow: () => new Date(2027, 0, 8, 9, 12) } });

  for (const text of ['7', '3', 'Jan 8, 9:12']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('shows "Not yet" before the first successful sync', async () => {
  await openSettings({
    catalogClient: { fetchCatalogChanges: () => Promise.reject(new CatalogRequestError('network')) },
  });

  expect(screen.getByText('Not yet')).toBeOnTheScreen();
});

describe('Update catalog now', () => {
  test('is busy while the request runs', async () => {
    const { fetchCatalogChanges } = await openSettings();
    fetchCatalogChanges.mockReturnValue(new Promise(() => {}));

    await pressControl('Update catalog now');

    expect(screen.getByRole('button', { name: 'Updating…' })).toBeBusy();
  });

  test('reports an up-to-date catalog only once pressed', async () => {
    await openSettings();
    expect(screen.queryByText('The catalog is up to date')).not.toBeOnTheScreen();

    await pressControl('Update catalog now');

    expect(screen.getByText('The catalog is up to date')).toBeOnTheScreen();
  });

  test('reports the number of updated parts', async () => {
    const { fetchCatalogChanges } = await openSettings();
    fetchCatalogChanges.mockResolvedValue(createCatalog({ version: 8, parts: times(12, () => createCpu()) }));

    await pressControl('Update catalog now');

    expect(screen.getByText('12 parts updated')).toBeOnTheScreen();
  });

  test('explains a failure', async () => {
    const { fetchCatalogChanges } = await openSettings();
    fetchCatalogChanges.mockRejectedValue(new CatalogRequestError('timeout'));

    await pressControl('Update catalog now');

    expect(screen.getByText(/took too long/)).toBeOnTheScreen();
  });

  test('does not claim to be up to date after skipping a part', async () => {
    const { fetchCatalogChanges } = await openSettings();
    fetchCatalogChanges.mockResolvedValue(createCatalog({ skippedIds: ['fan-1'] }));

    await pressControl('Update catalog now');

    expect(screen.getByText('Update Kumiki to get the latest data for 1 part.')).toBeOnTheScreen();
  });
});

test('applies a language at once, without leaving the screen', async () => {
  await openSettings();

  await pressControl('日本語', 'radio');

  expect(screen.getByRole('heading', { name: 'パーツカタログ' })).toBeOnTheScreen();
});

test('About shows the version, the data notice, the figures of the power estimate and the licenses', async () => {
  await openSettings({ device: { languageCode: 'en', appVersion: '2.3.4' } });

  await pressControl('About Kumiki');

  for (const expectedText of [
    'Version 2.3.4',
    /collects no data about you/,
    /50\sW for the rest.* 5\sW per drive and 3\sW per memory module.* 1\.3 times/,
    /BuildCores OpenDB.*Open Data Commons Attribution License/,
    /SIL Open Font License/,
  ]) {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
});

describe('the price feed’s credit', () => {
  const CREDIT_TEXT = 'Webサービス by Yahoo! JAPAN';

  test('links to Yahoo! JAPAN in an app that is built for the feed', async () => {
    const { browser } = await renderApp({ priceFeed: 'yahoo' });
    await openTab('Settings');
    await pressControl('About Kumiki');

    await pressControl(CREDIT_TEXT, 'link');

    expect(browser.openUrl).toHaveBeenCalledWith('https://developer.yahoo.co.jp/sitemap/');
  });

  test('is absent otherwise', async () => {
    await openSettings();

    await pressControl('About Kumiki');

    expect(screen.queryByText(CREDIT_TEXT)).not.toBeOnTheScreen();
  });
});
