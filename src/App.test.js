import { screen } from '@testing-library/react-native';

import { createMemoryStorage } from '../test/createMemoryStorage';
import { createTestServices } from '../test/createTestServices';
import { mountApp, openTab, pressControl, renderApp } from '../test/renderApp';

jest.mock('./features/builds/screens/BuildsScreen', () => ({
  BuildsScreen() {
    throw new Error('Injected render failure');
  },
}));

test('the first launch follows the device language', async () => {
  await renderApp({ device: { languageCode: 'ja' } });

  expect(screen.getByRole('heading', { name: 'パーツ' })).toBeOnTheScreen();
});

test('the splash screen stays while stored data is loading', async () => {
  const storage = createMemoryStorage();
  storage.delayReads(() => new Promise(() => {}));

  const { splashScreen } = await mountApp(createTestServices({ storage }));

  expect(splashScreen.hide).not.toHaveBeenCalled();
});

test('the splash screen hides when loading has finished', async () => {
  const { splashScreen } = await renderApp();

  expect(splashScreen.hide).toHaveBeenCalledTimes(1);
});

describe('when a screen throws', () => {
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
  });
  afterEach(() => console.error.mockRestore());

  test('the error screen leads back to the first tab', async () => {
    await renderApp();
    await openTab('Builds');

    await pressControl('Back to the start');

    expect(screen.getByRole('heading', { name: 'Parts' })).toBeOnTheScreen();
  });

  test('stored data is unchanged', async () => {
    const { storage } = await renderApp({ builds: [{ name: 'Desk PC' }] });
    const valuesBefore = new Map(storage.values);

    await openTab('Builds');
    await pressControl('Back to the start');

    expect(storage.values).toEqual(valuesBefore);
  });
});
