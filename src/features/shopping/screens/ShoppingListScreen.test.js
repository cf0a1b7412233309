import { screen } from '@testing-library/react-native';

import { createCpu, createGpu } from '../../../../test/partFactories';
import { openBuild, pressControl, relaunchApp, renderApp, typeText } from '../../../../test/renderApp';

const cpu = createCpu({ name: 'Eight', model: '100-1404', priceJpy: 40000 });
const gpu = createGpu({ name: 'Card', priceJpy: 90000 });

async function openShoppingList() {
  await openBuild('Plan');
  await pressControl(/^Shopping list/);
}

async function launchShoppingList({ parts = [cpu, gpu], ...buildFields } = {}) {
  const services = await renderApp({ parts, builds: [{ name: 'Plan', parts, ...buildFields }] });
  await openShoppingList();
  return services;
}

function getTotalLabels() {
  return screen.getAllByLabelText(/^(Paid|Still to buy): /).map((figure) => figure.props['aria-label']);
}

test('a tick on the line with the part number moves its price from still to buy to paid', async () => {
  await launchShoppingList();

  await pressControl(/Eight.*Part no. 100-1404/, 'checkbox');

  expect(getTotalLabels()).toEqual(['Paid: ¥40,000', 'Still to buy: ¥90,000']);
});

test('a corrected price changes what was paid', async () => {
  await launchShoppingList();
  await pressControl(/Eight/, 'checkbox');

  await pressControl(/^Change the price, Eight/);
  await typeText(/^Price/, '３.８万');
  await pressControl('Save');

  expect(getTotalLabels()[0]).toBe('Paid: ¥38,000');
});

test('Undo restores a tick that was removed', async () => {
  await launchShoppingList({ boughtLineCount: 1 });
  await pressControl(/Eight/, 'checkbox');

  await pressControl('Undo');

  expect(getTotalLabels()[0]).toBe('Paid: ¥40,000');
});

test('an owned line has no tick', async () => {
  await launchShoppingList({ priceOverrides: { gpu: 0 } });

  expect(screen.queryByRole('checkbox', { name: /Card/ })).toBeNull();
});

test('a shop note survives a relaunch as typed', async () => {
  const services = await launchShoppingList();
  await pressControl('Shop note, Eight');
  await typeText('Shop name or a short note', '{{shop}} 秋葉原');
  await pressControl('Save');

  await relaunchApp(services);
  await openShoppingList();

  expect(screen.getByText('{{shop}} 秋葉原')).toBeOnTheScreen();
});
