import { screen } from '@testing-library/react-native';

import { createCompleteParts, createGpu } from '../../../../test/partFactories';
import { openBuild, pressControl, renderApp } from '../../../../test/renderApp';

const keptGpu = createGpu({ name: 'Kept GPU', priceJpy: 150_000 });
const parts = createCompleteParts({ gpu: keptGpu, cooler: null });

async function openFillBuild(build) {
  await renderApp({ parts, builds: [{ name: 'My PC', ...build }] });
  await openBuild('My PC');
  await pressControl('Fill the rest');
}

test('adds the missing parts to the build and keeps the chosen one', async () => {
  await openFillBuild({ parts: [keptGpu] });

  await pressControl('Add 6 parts for ¥60,000');

  expect(screen.getByRole('heading', { name: 'My PC' })).toBeOnTheScreen();
  expect(screen.getByText('Kept GPU')).toBeOnTheScreen();
  expect(screen.getByText('¥210,000')).toBeOnTheScreen();
});

test('buys no second part for a slot that an unchecked line stands for', async () => {
  await openFillBuild({ parts: [keptGpu], otherItems: [{ name: 'Old CPU', uncheckedCategory: 'cpu' }] });

  expect(screen.getByRole('heading', { name: 'Choose the unchecked part first' })).toBeOnTheScreen();
});
