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
import { advanceTime, openTab, pressControl, relaunchApp, renderApp, typeText } from '../../../../test/renderApp';
import { createSavedBuilds, createStorageWithBuilds } from '../../../../test/storedDataFactories';
import { getSliderPosition } from '../budget';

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
  const services = await renderApp({ parts, ...options });
  await openTab('Builds');
  await pressControl('Suggest one for my budget');
  return services;
}

async function moveSlider(budgetJpy) {
  await fireEvent(screen.getByLabelText('Adjust the budget'), 'valueChange', getSliderPosition(budgetJpy));
  await advanceTime();
}

async function typeBudget(text) {
  await pressControl(/Type an amount/);
  await typeText('Budget', text);
}

test('opens with the best build for the default budget and what is left of it', async () => {
  await openSuggestion();

  expect(screen.getByText('Midrange GPU')).toBeOnTheScreen();
  expect(screen.getByText('¥5,000 left')).toBeOnTheScreen();
});

test('follows the slider', async () => {
  await openSuggestion();

  await moveSlider(300_000);

  expect(screen.getByText('High-end GPU')).toBeOnTheScreen();
});

test('follows a budget typed in Japanese notation', async () => {
  await openSuggestion();

  await typeBudget('１５万円');

  expect(screen.getByText('Entry GPU')).toBeOnTheScreen();
});

test('shows the exact typed budget after the field loses focus', async () => {
  await openSuggestion();
  await typeBudget('253500');

  await fireEvent(screen.getByLabelText('Budget'), 'blur');

  expect(screen.getByRole('button', { name: /Budget: ¥253,500/ })).toBeOnTheScreen();
});

test.each([
  ['15x', 'Enter the budget in whole yen, such as 250,000.'],
  ['10000000', 'Enter ¥9,999,999 or less.'],
])('explains why %s is not a budget', async (text, expectedError) => {
  await openSuggestion();

  await typeBudget(text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
});

test.each(['', '150000x'])('returns to the previous budget when the text becomes "%s"', async (text) => {
  await openSuggestion();
  await typeBudget('150000');

  await typeText('Budget', text);

  expect(screen.getByText('Midrange GPU')).toBeOnTheScreen();
});

test('follows the workload', async () => {
  await openSuggestion();

  await pressControl('Everyday', 'radio');

  expect(screen.getByText('¥60,000')).toBeOnTheScreen();
});

test('states the minimum for a budget below it', async () => {
  await openSuggestion();

  await moveSlider(100_000);

  expect(screen.getByRole('heading', { name: 'Starts at ¥140,000' })).toBeOnTheScreen();
});

test('offers the cheapest build for a budget below it', async () => {
  await openSuggestion();
  await typeBudget('100000');

  await pressControl('Show the ¥140,000 build');

  expect(screen.getByRole('button', { name: /Budget: ¥140,000/ })).toBeOnTheScreen();
  expect(screen.getByText('Entry GPU')).toBeOnTheScreen();
});

test.each([
  [200_000, 'The other ¥60,000 buys nothing better, so it stays unspent. The next step up needs ¥245,000.'],
  [1_000_000, 'Spending more wouldn’t improve this kind of PC, so ¥700,000 stays unspent.'],
])('says why money stays unspent at ¥%i', async (budgetJpy, expectedText) => {
  await openSuggestion();

  await moveSlider(budgetJpy);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('says why a build has no cooler to buy', async () => {
  await openSuggestion();

  expect(screen.getByText(/The CPU comes with a cooler/)).toBeOnTheScreen();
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

test('saving opens the build in the editor', async () => {
  await openSuggestion();

  await pressControl('Save this build');

  expect(screen.getByRole('heading', { name: 'Gaming PC for ¥250,000' })).toBeOnTheScreen();
  expect(screen.getByText('Midrange GPU')).toBeOnTheScreen();
});

test('going back after saving leads to the Builds list', async () => {
  await openSuggestion();
  await pressControl('Save this build');

  await pressControl('Back');

  expect(screen.getByRole('heading', { name: 'Builds' })).toBeOnTheScreen();
});

test('a saved suggestion is listed after a relaunch', async () => {
  const services = await openSuggestion();
  await pressControl('Save this build');

  await relaunchApp(services);
  await openTab('Builds');

  expect(screen.getByText('¥245,000')).toBeOnTheScreen();
});

test('keeps the suggestion open at the build limit', async () => {
  await openSuggestion({ storage: createStorageWithBuilds(createSavedBuilds(MAX_BUILD_COUNT)) });

  await pressControl('Save this build');

  expect(screen.getByText('You have reached 2,000 builds')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Suggested build' })).toBeOnTheScreen();
});
