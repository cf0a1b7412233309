import { screen } from '@testing-library/react-native';

import { createCompleteParts, createGpu } from '../../../../test/partFactories';
import { openBuild, pressControl, renderApp } from '../../../../test/renderApp';

const currentParts = createCompleteParts({ gpu: createGpu({ perfScore: 20 }) });

async function openUpgrade(offeredParts) {
  const build = { name: 'My PC', parts: currentParts, otherItems: [{ name: 'Monitor', priceJpy: 30_000 }] };
  await renderApp({ parts: [...currentParts, ...offeredParts], builds: [build] });
  await openBuild('My PC');
  await pressControl('Upgrade');
}

test('saves a copy that costs only the new part, in Compare with the original', async () => {
  await openUpgrade([createGpu({ perfScore: 50, priceJpy: 75_000 })]);

  await pressControl('Save as a copy: Graphics card');
  await pressControl('View');

  expect(screen.getByText('My PC (upgrade)')).toBeOnTheScreen();
  expect(screen.getByText('¥110,000')).toBeOnTheScreen();
  expect(screen.getAllByText('¥75,000')).toHaveLength(2);
});

test('offers the cheapest worthwhile upgrade when the budget is below it', async () => {
  await openUpgrade([createGpu({ perfScore: 50, priceJpy: 95_000 })]);

  await pressControl('Show the ¥95,000 upgrade');

  expect(screen.getByText('About 2.5× the graphics performance')).toBeOnTheScreen();
});

test('says so when no part is clearly faster', async () => {
  await openUpgrade([createGpu({ perfScore: 22, priceJpy: 20_000 })]);

  expect(screen.getByRole('heading', { name: 'Nothing is worth buying' })).toBeOnTheScreen();
});
