import { fireEvent, screen, within } from '@testing-library/react-native';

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

test('an invalid price is refused with its cause', async () => {
  await renderEditor({ parts });

  await enterCpuPrice('39.800');

  expect(screen.getByRole('alert', { name: 'Enter a price in whole yen, such as 39,800.' })).toBeOnTheScreen();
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

test('an unpriced row takes a price, which completes the total', async () => {
  await renderEditor({ parts: [createCpu({ name: 'Old chip', priceJpy: null })] });
  expect(screen.getByText('+ 1 unpriced')).toBeOnTheScreen();

  await pressControl('Enter price: Old chip');
  await typeText('Price', '8000');
  await pressControl('Save');

  expect(screen.queryByText('+ 1 unpriced')).not.toBeOnTheScreen();
});

test('a second graphics card doubles the price of its row', async () => {
  await renderEditor({ parts });

  await pressMenuAction(parts[1].name, 'Add a second card');

  expect(screen.getByRole('button', { name: /^Graphics card: .*¥200,000$/ })).toBeOnTheScreen();
});

test('the total and the verdict stay in view while the editor scrolls', async () => {
  await renderEditor({ parts });
  const [scrollView] = screen.container.queryAll(
    (element) => element.type === 'RCTScrollView' && within(element).queryByText('Reference total'),
  );

  await fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: 500 } } });

  expect(screen.getAllByText(/^(¥145,000|Incomplete)$/)).toHaveLength(4);
});

test('a part that a catalog update removed keeps its row and price, marked discontinued', async () => {
  await renderEditor({ parts, services: createUpdatedCatalogServices({ removedIds: [cpu.id] }) });

  expect(screen.getByRole('button', { name: /^CPU: .*¥45,000, Discontinued$/ })).toBeOnTheScreen();
});
