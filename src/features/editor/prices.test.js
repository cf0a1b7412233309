import { screen } from '@testing-library/react-native';

import { pressMenuAction, renderEditor } from '../../../test/editorActions';
import { createCpu, createGpu } from '../../../test/partFactories';
import { pressControl, typeText } from '../../../test/renderApp';

const cpu = createCpu({ priceJpy: 45000 });
const parts = [cpu, createGpu({ priceJpy: 100000 })];

async function enterCpuPrice(text) {
  await pressMenuAction(cpu.name, 'Enter the price you found');
  await typeText('Price', text);
  await pressControl('Save');
}

function createUpdatedCatalogServices(changes) {
  return {
    catalogClient: { fetchCatalogChanges: async () => ({ version: 2, parts: [], removedIds: [], ...changes }) },
  };
}

test('the total uses an entered price', async () => {
  await renderEditor({ parts });

  await enterCpuPrice('３９，８００円');

  expect(screen.getByText('¥139,800')).toBeOnTheScreen();
});

test('the row marks an entered price', async () => {
  await renderEditor({ parts, priceOverrides: { cpu: 39800 } });

  expect(screen.getByRole('button', { name: /^CPU: .*¥39,800, Your price$/ })).toBeOnTheScreen();
});

test.each([
  ['39.800', 'Enter a price in whole yen, such as 39,800.'],
  ['10000000', 'Enter ¥9,999,999 or less.'],
])('the price %j is refused with its cause', async (text, message) => {
  await renderEditor({ parts });

  await enterCpuPrice(text);

  expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
});

test('an owned part costs ¥0', async () => {
  await renderEditor({ parts });

  await pressMenuAction(cpu.name, 'Already own');

  expect(screen.getByRole('button', { name: /^CPU: .*¥0, Already own$/ })).toBeOnTheScreen();
});

test('an item can go back to the reference price', async () => {
  await renderEditor({ parts, priceOverrides: { cpu: 39800 } });

  await pressMenuAction(cpu.name, 'Use the reference price');

  expect(screen.getByText('¥145,000')).toBeOnTheScreen();
});

test('a row shows how a catalog update changed its price', async () => {
  await renderEditor({ parts, services: createUpdatedCatalogServices({ parts: [{ ...cpu, priceJpy: 47000 }] }) });

  expect(screen.getByText('+¥2,000 since added')).toBeOnTheScreen();
});

test('a part that a catalog update removed keeps its row and price, marked discontinued', async () => {
  await renderEditor({ parts, services: createUpdatedCatalogServices({ removedIds: [cpu.id] }) });

  expect(screen.getByRole('button', { name: /^CPU: .*¥45,000, Discontinued$/ })).toBeOnTheScreen();
});
