import { screen } from '@testing-library/react-native';

import { catalogSnapshot } from '../../src/infrastructure/services/catalogSnapshot';
import { OFFLINE_CATALOG_CLIENT } from '../catalogFixtures';
import { createCpu, createGpu } from '../partFactories';
import { getListedNames } from '../partQueries';
import { openTab, pressControl, renderApp, typeText } from '../renderApp';

test('a fresh install without a network lists at least 142 parts and no builds', async () => {
  await renderApp({ catalogSnapshot, catalogClient: OFFLINE_CATALOG_CLIENT });

  const countText = screen.getByText(/^[\d,]+ parts$/).props.children;
  expect(Number(countText.replace(/\D/g, ''))).toBeGreaterThanOrEqual(142);

  await openTab('Builds');
  expect(screen.getByText('No builds yet — start one')).toBeOnTheScreen();
});

test('the GPU chip and a partial model name list only matching GPUs, until they are cleared', async () => {
  const parts = [
    createGpu({ name: 'Radeon RX 7600' }),
    createGpu({ name: 'Radeon RX 9070' }),
    createCpu({ name: 'Ryzen 5 7600' }),
  ];
  await renderApp({ parts });

  await pressControl('GPU', 'radio');
  await typeText('Search parts', '760');
  expect(getListedNames(parts)).toEqual(['Radeon RX 7600']);

  await pressControl('Clear search');
  await pressControl('All', 'radio');
  expect(getListedNames(parts)).toHaveLength(3);
});

test('the Amazon button opens the page of the part in the system browser', async () => {
  const amazonUrl = 'https://www.amazon.co.jp/s?k=Ryzen+5+7600';
  const { browser } = await renderApp({ parts: [createCpu({ name: 'Ryzen 5 7600', amazonUrl })] });

  await pressControl(/Ryzen 5 7600/);
  await pressControl('Amazon');

  expect(browser.openUrl).toHaveBeenCalledWith(amazonUrl);
});
