import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createMemoryStorage } from '../../../test/createMemoryStorage';
import { advanceTime, openTab, pressControl, renderApp } from '../../../test/renderApp';
import { createSavedBuild, createStorageWithBuilds } from '../../../test/storedDataFactories';

const SAVE_FAILURE_TEXT = /changes aren’t saved/;

async function openBuildsTab(storage) {
  await renderApp({ parts: [], storage });
  await openTab('Builds');
}

describe('when a write fails', () => {
  let storage;

  beforeEach(async () => {
    jest.clearAllMocks();
    storage = createStorageWithBuilds([createSavedBuild({ name: 'Gaming' })]);
    await openBuildsTab(storage);
    storage.failWrites();
    await pressControl('Actions for Gaming');
    await pressControl('Add to compare');
  });

  test('shows a notice that cannot be dismissed', () => {
    expect(screen.getByText(SAVE_FAILURE_TEXT)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Dismiss' })).not.toBeOnTheScreen();
  });

  test('announces the failure to a screen reader', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expect.stringMatching(SAVE_FAILURE_TEXT));
  });

  test('reports a Retry that fails again', async () => {
    await pressControl('Retry');

    expect(screen.getByText('Still can’t save')).toBeOnTheScreen();
  });

  test('removes the notice after a successful Retry', async () => {
    storage.failWrites(false);

    await pressControl('Retry');

    expect(screen.queryByText(SAVE_FAILURE_TEXT)).not.toBeOnTheScreen();
  });

  test('removes the notice after an automatic retry', async () => {
    storage.failWrites(false);

    await advanceTime(1000);

    expect(screen.queryByText(SAVE_FAILURE_TEXT)).not.toBeOnTheScreen();
  });
});

test('Retry after a failed read lists the stored builds', async () => {
  const storage = createStorageWithBuilds([createSavedBuild({ name: 'Gaming' })]);
  storage.failReads();
  await openBuildsTab(storage);
  expect(screen.getByText(/Couldn’t load all of your builds/)).toBeOnTheScreen();
  storage.failReads(false);

  await pressControl('Retry');

  expect(screen.getByText('Gaming')).toBeOnTheScreen();
  expect(screen.queryByText(/Couldn’t load all of your builds/)).not.toBeOnTheScreen();
});

describe('with unreadable builds', () => {
  beforeEach(() =>
    openBuildsTab(createMemoryStorage({ 'builds/a': '{', 'builds/b': '{', 'builds/c': '{"formatVersion":99}' })),
  );

  test('counts damaged and too new builds separately', () => {
    expect(screen.getByText(/2 builds are damaged.*1 build needs a newer version/s)).toBeOnTheScreen();
  });

  test('the notice can be dismissed', async () => {
    await pressControl('Dismiss');

    expect(screen.queryByText(/damaged/)).not.toBeOnTheScreen();
  });
});
