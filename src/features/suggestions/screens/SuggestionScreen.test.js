import { fireEvent, screen } from '@testing-library/react-native';

import { MAX_BUILD_COUNT } from '../../../../redux/builds/limits';
import {
  createCase,
  createCpu,
  createGpu,
  createMemory,
  createMotherboard,
  createPsu,
  createStorage,
} from '../../../../test/partFactories';
import { advanceTime, doubleTap, openTab, pressControl, renderApp, typeText } from '../../../../test/renderApp';
import { createSavedBuilds, createStorageWithBuilds } from '../../../../test/storedDataFactories';
import { BUILD_BUDGETS_JPY, getSliderPosition } from '../budget';

// Six parts at ¥10,000, so a gaming build costs ¥140,000, ¥245,000 or ¥300,000.
const partsWithoutGpu = [
  createCpu(),
  createMotherboard(),
  createMemory(),
  createStorage(),
  createPsu(),
  createCase({ color: 'black' }),
];
const parts = [
  ...partsWithoutGpu,
  createGpu({ name: 'Entry GPU', perfScore: 40, priceJpy: 80_000 }),
  createGpu({ name: 'Midrange GPU', perfScore: 50, priceJpy: 185_000, model: 'MID-50' }),
  createGpu({ name: 'High-end GPU', perfScore: 60, priceJpy: 240_000 }),
];

async function openSuggestion(options) {
  await renderApp({ parts, ...options });
  await openTab('Builds');
  await pressControl('Suggest one for my budget');
}

async function moveSlider(budgetJpy) {
  await fireEvent(
    screen.getByLabelText('Adjust the budget'),
    'valueChange',
    getSliderPosition(BUILD_BUDGETS_JPY, budgetJpy),
  );
  await advanceTime();
}

async function typeBudget(text) {
  await pressControl(/^Budget.*Type an amount/);
  await typeText('Budget', text);
}

test('shows the best build for the budget of the slider and what is left of it', async () => {
  await openSuggestion();

  await moveSlider(310_000);

  expect(screen.getByText('High-end GPU')).toBeOnTheScreen();
  expect(screen.getByText('¥10,000 left')).toBeOnTheScreen();
});

test('follows the workload', async () => {
  await openSuggestion();

  await pressControl('Everyday', 'radio');

  expect(screen.getByText('¥60,000')).toBeOnTheScreen();
});

test('offers the cheapest build for a budget below it', async () => {
  await openSuggestion();
  await typeBudget('100000');

  await pressControl('Show the ¥140,000 build');

  expect(screen.getByRole('button', { name: /Budget: ¥140,000/ })).toBeOnTheScreen();
  expect(screen.getByText('Entry GPU')).toBeOnTheScreen();
});

test('has nothing to save when the catalog allows no build', async () => {
  await openSuggestion({ parts: partsWithoutGpu });

  expect(screen.getByRole('heading', { name: 'No build to suggest' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save this build' })).toBeDisabled();
});

test('opens the detail of a suggested part', async () => {
  await openSuggestion();

  await pressControl(/Midrange GPU/);

  expect(screen.getByText(/MID-50/)).toBeOnTheScreen();
});

test('an invalid budget has an error and cannot be saved until it is corrected', async () => {
  await openSuggestion();

  await typeBudget('150.000');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter whole yen, such as 250,000.');
  expect(screen.getByRole('button', { name: 'Save this build' })).toBeDisabled();

  await typeText('Budget', '２５万３５００円');
  await fireEvent(screen.getByLabelText('Budget'), 'blur');

  expect(screen.getByRole('button', { name: /Budget: ¥253,500/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save this build' })).toBeEnabled();
});

test('the next better build raises the budget to its total', async () => {
  await openSuggestion();

  await pressControl('Next better, +¥55,000, Graphics +20%');

  expect(screen.getByRole('button', { name: /Budget: ¥300,000/ })).toBeOnTheScreen();
  expect(screen.getByText('High-end GPU')).toBeOnTheScreen();
});

test('names the preference in the way, and drops it', async () => {
  await openSuggestion();
  await pressControl('White', 'checkbox');

  await pressControl('Drop “White”: from ¥140,000');

  expect(screen.getByText('Midrange GPU')).toBeOnTheScreen();
});

test('the amount for Windows comes out of the budget and is saved as a line', async () => {
  await openSuggestion();
  await pressControl('Leave room for Windows', 'checkbox');
  await pressControl(/^Room for Windows/);
  await typeText('Amount', '17,000');
  await pressControl('Save');

  await pressControl('Save this build');

  expect(screen.getByText('Windows (budget)')).toBeOnTheScreen();
  expect(screen.getByText('¥157,000')).toBeOnTheScreen();
});

test('a double tap on Save opens the build without sharing it', async () => {
  await openSuggestion();
  const saveButton = screen.getByRole('button', { name: 'Save this build' });

  await doubleTap(saveButton, () => screen.getByRole('button', { name: 'Share' }));

  expect(screen.getByRole('heading', { name: 'Gaming PC for ¥250,000' })).toBeOnTheScreen();
});

test('keeps the suggestion open at the build limit', async () => {
  await openSuggestion({ storage: createStorageWithBuilds(createSavedBuilds(MAX_BUILD_COUNT)) });

  await pressControl('Save this build');

  expect(screen.getByText('You have reached 2,000 builds')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Suggested build' })).toBeOnTheScreen();
});
