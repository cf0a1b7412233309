import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createCpu, createGpu } from '../../../../test/partFactories';
import { getListedNames } from '../../../../test/partQueries';
import { pressControl, renderApp, typeText } from '../../../../test/renderApp';

const PARTS = [
  createCpu({ name: 'Ryzen 7', maker: 'AMD', socket: 'AM5', priceJpy: 60_000, perfScore: 80 }),
  createCpu({ name: 'Ryzen 5', maker: 'AMD', socket: 'AM4', priceJpy: 20_000, perfScore: 50 }),
  createCpu({ name: 'Core i5', maker: 'Intel', socket: 'LGA1700', generation: 'Core 14th Gen', priceJpy: 30_000 }),
  createGpu({ name: 'GeForce RTX 5070', maker: 'MSI', priceJpy: 100_000 }),
  createGpu({ name: 'GeForce GTX 1060', maker: 'MSI', chipset: 'GeForce GTX 1060', priceJpy: null }),
];

beforeEach(() => renderApp({ parts: PARTS }));

async function openCpuFilters() {
  await pressControl('CPU', 'radio');
  await pressControl('Filters');
}

test('announces the number of matches', async () => {
  await typeText('Search parts', 'ryzen');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('2 parts');
});

describe('an unpriced part', () => {
  test('says so in its row', () => {
    expect(screen.getByRole('button', { name: /GTX 1060/ })).toHaveTextContent(/No price$/);
  });

  test('is hidden by "With price", and shown again from the empty list', async () => {
    await pressControl('With price', 'checkbox');
    await typeText('Search parts', '1060');
    expect(getListedNames(PARTS)).toEqual([]);

    await pressControl('Show 1 part');
    expect(getListedNames(PARTS)).toEqual(['GeForce GTX 1060']);
  });
});

describe('sort', () => {
  test('orders by name, with unpriced parts last', async () => {
    await pressControl('Sort: Best match');
    await pressControl('Name', 'radio');

    expect(getListedNames(PARTS)).toEqual(['Core i5', 'GeForce RTX 5070', 'Ryzen 5', 'Ryzen 7', 'GeForce GTX 1060']);
  });

  test('orders only the matches by name', async () => {
    await typeText('Search parts', 'ryzen');
    await pressControl('Sort: Best match');
    await pressControl('Name', 'radio');

    expect(getListedNames(PARTS)).toEqual(['Ryzen 5', 'Ryzen 7']);
  });

  test('orders the matches by price', async () => {
    await typeText('Search parts', 'cpu');
    await pressControl('Sort: Best match');
    await pressControl('Lowest price', 'radio');

    expect(getListedNames(PARTS)).toEqual(['Ryzen 5', 'Core i5', 'Ryzen 7']);
  });

  test('shows the scores that it orders by', async () => {
    await pressControl('CPU', 'radio');
    await pressControl('Sort: Best match');
    await pressControl('Gaming', 'radio');

    expect(screen.getByRole('button', { name: /Ryzen 7/ })).toHaveTextContent(/Score 80/);
  });

  test('returns to best match in a category without scores', async () => {
    await pressControl('CPU', 'radio');
    await pressControl('Sort: Best match');
    await pressControl('Gaming', 'radio');
    await pressControl('All', 'radio');

    expect(screen.getByRole('button', { name: 'Sort: Best match' })).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('update the counts of the other filters', async () => {
    await openCpuFilters();
    await pressControl('AMD, 2 parts', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'LGA1700, 0 parts' })).toBeDisabled();
  });

  test('narrow the list, and are removed one at a time by their chips', async () => {
    await openCpuFilters();
    await pressControl('AMD, 2 parts', 'checkbox');
    await pressControl('AM4, 1 part', 'checkbox');
    await pressControl('Show 1 part');
    expect(getListedNames(PARTS)).toEqual(['Ryzen 5']);

    await pressControl('Remove filter Socket: AM4');
    expect(getListedNames(PARTS).sort()).toEqual(['Ryzen 5', 'Ryzen 7']);
  });

  test('carry only the price range, not the maker, over to another category', async () => {
    await openCpuFilters();
    await pressControl('AMD, 2 parts', 'checkbox');
    await typeText('Minimum price', '25000');
    await pressControl('Close');
    await pressControl('GPU', 'radio');

    expect(getListedNames(PARTS)).toEqual(['GeForce RTX 5070']);
  });

  test('accept prices as people type them', async () => {
    await pressControl('Filters');
    await typeText('Minimum price', '２５，０００');
    await typeText('Maximum price', '6万');
    await pressControl('Show 2 parts');

    expect(screen.getByText('¥25,000 – ¥60,000')).toBeOnTheScreen();
  });

  test.each([
    ['cheap', 'Enter a number, such as 30000.'],
    ['100', 'This is below the minimum price.'],
  ])('explain why the maximum price "%s" is invalid', async (text, expectedError) => {
    await pressControl('Filters');
    await typeText('Minimum price', '25000');
    await typeText('Maximum price', text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  });

  test('are all removed by Reset', async () => {
    await openCpuFilters();
    await pressControl('AMD, 2 parts', 'checkbox');
    await typeText('Minimum price', '25000');
    await pressControl('Reset');

    expect(screen.getByRole('button', { name: 'Show 3 parts' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Minimum price')).toHaveDisplayValue('');
  });
});

describe('"No parts match"', () => {
  test('leads to the category in which the query matches', async () => {
    await pressControl('GPU', 'radio');
    await typeText('Search parts', 'intel');
    await pressControl('CPU: show 1 match');

    expect(getListedNames(PARTS)).toEqual(['Core i5']);
  });

  test('offers the closest parts', async () => {
    await typeText('Search parts', 'MSI RTX 5070 Phantom');

    expect(screen.getByText('No parts match')).toBeOnTheScreen();
    expect(getListedNames(PARTS)).toEqual(['GeForce RTX 5070']);
  });

  test('names the filters as the cause when they hide every match', async () => {
    await pressControl('Filters');
    await typeText('Maximum price', '1');
    await pressControl('Close');

    expect(screen.getByText(/The filters hide every match/)).toBeOnTheScreen();
  });

  test('clears the search field with the filters', async () => {
    await typeText('Search parts', 'zzz');
    await pressControl('Clear filters');

    expect(screen.getByLabelText('Search parts')).toHaveDisplayValue('');
  });
});
