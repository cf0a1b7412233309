import { screen, userEvent } from '@testing-library/react-native';

import { openTab, pressControl, renderApp } from '../../../../test/renderApp';
import {
  createBackupText,
  createPickedFile,
  createSavedBuild,
  createSavedBuilds,
  createStorageWithBuilds,
} from '../../../../test/storedDataFactories';

const savedBuild = createSavedBuild({ name: 'Saved' });
const newBuild = createSavedBuild({ name: '{{count}} **PC** $t(x)' });

async function openSettings(builds = [savedBuild]) {
  const services = await renderApp({ parts: [], storage: createStorageWithBuilds(builds) });
  await openTab('Settings');
  return services;
}

async function chooseFile(file) {
  const services = await openSettings();
  services.files.pickFile.mockResolvedValue(file);
  await pressControl('Restore from a backup');
  return services;
}

function createBackupFile(builds) {
  return createPickedFile(createBackupText(builds));
}

describe('Export a backup', () => {
  test('hands one JSON file with the builds to the share dialog', async () => {
    const { files } = await openSettings();

    await pressControl('Export a backup');

    expect(files.shareFile).toHaveBeenCalledWith({
      fileName: expect.stringMatching(/^kumiki-backup-2027-01-\d\d-\d{4}\.json$/),
      mimeType: 'application/json',
      content: createBackupText([savedBuild]),
    });
  });

  test('explains that there are no builds', async () => {
    const { files } = await openSettings([]);

    await pressControl('Export a backup');

    expect(screen.getByText('No builds to export yet')).toBeOnTheScreen();
    expect(files.shareFile).not.toHaveBeenCalled();
  });

  describe('with a build that cannot be opened', () => {
    async function requestExport(builds) {
      const storage = createStorageWithBuilds(builds);
      storage.values.set('builds/damaged', '{');
      const { files } = await renderApp({ parts: [], storage });
      await openTab('Settings');
      await pressControl('Export a backup');
      return files;
    }

    test('says first that it will be left out', async () => {
      const files = await requestExport([savedBuild]);

      expect(screen.getByRole('heading', { name: '1 build will be left out' })).toBeOnTheScreen();
      expect(files.shareFile).not.toHaveBeenCalled();
    });

    test('exports the others once confirmed', async () => {
      const files = await requestExport([savedBuild]);

      await pressControl('Export');

      expect(files.shareFile.mock.lastCall[0].content).toBe(createBackupText([savedBuild]));
    });

    test('does not claim that there are no builds when it is the only one', async () => {
      await requestExport([]);

      expect(screen.getByText(/None of the builds on this phone can be opened/)).toBeOnTheScreen();
    });
  });

  test('reports a failure', async () => {
    const { files } = await openSettings();
    files.shareFile.mockRejectedValue(new Error('No space left on device'));

    await pressControl('Export a backup');

    expect(screen.getByText('Couldn’t export the backup')).toBeOnTheScreen();
  });
});

describe('Restore from a backup', () => {
  test('says first how many builds it will add and skip', async () => {
    await chooseFile(createBackupFile([savedBuild, ...createSavedBuilds(6)]));

    expect(screen.getByRole('heading', { name: 'Add 6 builds?' })).toBeOnTheScreen();
    expect(screen.getByText(/^1 build is already on this phone/)).toBeOnTheScreen();
  });

  test('shows the name of a new build as it was typed', async () => {
    await chooseFile(createBackupFile([newBuild]));

    expect(screen.getByText(newBuild.name)).toBeOnTheScreen();
  });

  test('lists the builds after confirmation', async () => {
    await chooseFile(createBackupFile([newBuild]));

    await pressControl('Add');
    await openTab('Builds');

    expect(screen.getByText('1 build added')).toBeOnTheScreen();
    expect(screen.getByText(newBuild.name)).toBeOnTheScreen();
  });

  test('adds nothing when cancelled', async () => {
    await chooseFile(createBackupFile([newBuild]));

    await pressControl('Cancel');
    await openTab('Builds');

    expect(screen.queryByText(newBuild.name)).not.toBeOnTheScreen();
  });

  test('does not report success when the builds were not stored', async () => {
    const { storage } = await chooseFile(createBackupFile([newBuild]));
    storage.failWrites();

    await pressControl('Add');

    expect(screen.queryByText('1 build added')).not.toBeOnTheScreen();
    expect(screen.getByText(/changes aren’t saved/)).toBeOnTheScreen();
  });

  test('is busy while the file is read', async () => {
    const { files } = await openSettings();
    files.pickFile.mockResolvedValue({ sizeBytes: 1, readText: () => new Promise(() => {}) });

    // Unlike `press`, userEvent does not await the handler's promise.
    await userEvent.press(screen.getByRole('button', { name: 'Restore from a backup' }));

    expect(screen.getByRole('button', { name: 'Restore from a backup' })).toBeBusy();
  });

  test('returns to idle when the picker is cancelled', async () => {
    await chooseFile(null);

    expect(screen.getByRole('button', { name: 'Restore from a backup' })).not.toBeBusy();
    expect(screen.queryByText('Nothing was restored')).not.toBeOnTheScreen();
  });

  test.each([
    ['only saved builds', createBackupFile([savedBuild]), /Every build in this backup is already/],
    ['no builds', createBackupFile([]), /contains no builds/],
    ['no content', createPickedFile(''), /file is empty/],
    ['other content', createPickedFile('{}'), /isn’t a Kumiki backup/],
    ['a missing end', createPickedFile(createBackupText([newBuild]).slice(0, -9)), /cut off/],
    ['a newer format', createPickedFile('{"format":"kumiki-backup","formatVersion":99}'), /newer version/],
    ['an invalid build', createBackupFile([newBuild, {}]), /Build number 2 /],
    ['more than 50 MB', { sizeBytes: 60_000_000 }, /larger than 50\sMB/],
    ['2,001 builds', createBackupFile(createSavedBuilds(2001)), /has 2,001 builds.*up to 2,000/],
    ['one build too many for this device', createBackupFile(createSavedBuilds(2000)), /Delete 1 and/],
    ['a failing read', { sizeBytes: 1, readText: () => Promise.reject(new Error('I/O')) }, /Couldn’t read the file/],
  ])('explains a file with %s', async (_, file, expectedText) => {
    await chooseFile(file);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
