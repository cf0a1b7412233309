import { screen } from '@testing-library/react-native';

import { renderEditor } from '../../../test/editorActions';
import { createCpu, createGpu } from '../../../test/partFactories';
import { pressControl, typeText } from '../../../test/renderApp';

const parts = [createCpu({ priceJpy: 40000 })];

test('one tap adds a preset without a price', async () => {
  await renderEditor({ parts });

  await pressControl('Add Windows');

  expect(screen.getByRole('button', { name: 'Windows, No price' })).toBeOnTheScreen();
});

test('a typed item counts in the total', async () => {
  await renderEditor({ parts });

  await pressControl('Add an item');
  await typeText('Name', 'Cable');
  await typeText('Price each (optional)', '１，２００円');
  await pressControl('Increase quantity');
  await pressControl('Save');

  expect(screen.getByText('¥42,400')).toBeOnTheScreen();
});

test('a name of invisible characters is refused', async () => {
  await renderEditor({ otherItems: [{ name: 'Cable' }] });

  await pressControl('Cable, No price');
  await typeText('Name', '\u200b');
  await pressControl('Save');

  expect(screen.getByRole('alert', { name: 'Enter a name.' })).toBeOnTheScreen();
});

test('an unchecked line becomes the chosen part and keeps its price', async () => {
  const otherItems = [{ name: 'Bolt', priceJpy: 15000, uncheckedCategory: 'gpu' }];
  await renderEditor({ otherItems, otherParts: [createGpu({ name: 'Bolt 8GB' })] });

  await pressControl('Choose the part: Bolt');
  await pressControl('Choose Bolt 8GB');

  expect(screen.getByRole('button', { name: /^Graphics card: / })).toHaveAccessibleName(
    'Graphics card: Bolt 8GB, ¥15,000, Your price',
  );
});
