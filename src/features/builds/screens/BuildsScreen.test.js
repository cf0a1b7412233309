import { screen } from '@testing-library/react-native';

import { pressMenuAction } from '../../../../test/editorActions';
import { createCpu, createGpu } from '../../../../test/partFactories';
import {
  advanceTime,
  openBuild,
  openTab,
  pressControl,
  relaunchApp,
  renderApp,
  typeText,
} from '../../../../test/renderApp';

async function renderBuilds(builds) {
  const services = await renderApp({ parts: [createCpu(), ...builds.flatMap((build) => build.parts ?? [])], builds });
  await openTab('Builds');
  return services;
}

async function renameBuild(currentName, newName) {
  await pressMenuAction(currentName, 'Rename');
  await typeText('Name', newName);
  await pressControl('Save');
}

function getListedNames() {
  return screen.getAllByText(/^PC /).map((text) => text.props.children);
}

test('a card shows the name, main parts, total, status, date and Compare mark', async () => {
  const parts = [
    createCpu({ name: 'Chip 7', priceJpy: 40000 }),
    createGpu({ chipset: 'GeForce GX 1', priceJpy: 60000 }),
  ];

  await renderBuilds([{ name: 'PC 1', parts, inCompare: true }]);

  expect(
    screen.getByRole('button', { name: 'PC 1, Chip 7 · GX 1, ¥100,000, Incomplete, Today, In Compare' }),
  ).toBeOnTheScreen();
});

test('a new build that is left without an edit stores nothing', async () => {
  const { storage } = await renderBuilds([]);
  const valuesBefore = new Map(storage.values);

  await pressControl('New build');
  await pressControl('Back');

  expect(screen.getByText('No builds yet — start one')).toBeOnTheScreen();
  expect(storage.values).toEqual(valuesBefore);
});

test('the chosen sort is in effect after a relaunch', async () => {
  const services = await renderBuilds([{ name: 'PC 1' }, { name: 'PC 2' }]);
  await pressControl('Sort builds: Recent');
  await pressControl('Name', 'radio');

  await relaunchApp(services);
  await openTab('Builds');

  expect(getListedNames()).toEqual(['PC 1', 'PC 2']);
});

test('a card says "Yesterday" once midnight has passed', async () => {
  jest.setSystemTime(new Date('2027-01-15T23:59'));
  await renderApp({ builds: [{ name: 'PC 1' }], clock: { getNow: () => new Date() } });
  await openTab('Builds');

  await advanceTime(60_000);

  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

describe('renaming', () => {
  test('shows the name exactly as typed', async () => {
    const name = '{{name}} <b>$t(common.yes) $& 🎮';
    await renderBuilds([{ name: 'PC 1' }]);

    await renameBuild('PC 1', name);
    await pressMenuAction(name, 'Delete');

    expect(screen.getByText(`Delete “${name}”?`)).toBeOnTheScreen();
  });

  test('refuses an invalid name with its cause', async () => {
    await renderBuilds([{ name: 'PC 1' }]);

    await renameBuild('PC 1', 'a'.repeat(41));

    expect(screen.getByRole('alert', { name: 'Use 40 characters or fewer.' })).toBeOnTheScreen();
  });
});

describe('duplicating', () => {
  test('adds a copy to the list', async () => {
    await renderBuilds([{ name: 'PC 1' }]);

    await pressMenuAction('PC 1', 'Duplicate');

    expect(getListedNames().sort()).toEqual(['PC 1', 'PC 1 (copy)']);
  });

  test('does not report success when the write fails', async () => {
    const { storage } = await renderBuilds([{ name: 'PC 1' }]);
    storage.failWrites();

    await pressMenuAction('PC 1', 'Duplicate');

    expect(screen.queryByText('Build duplicated')).not.toBeOnTheScreen();
  });

  test('in the editor offers to open the copy', async () => {
    await renderBuilds([{ name: 'PC 1' }]);
    await openBuild('PC 1');
    await pressMenuAction('PC 1', 'Duplicate');

    await pressControl('Open');

    expect(screen.getByRole('heading', { name: 'PC 1 (copy)' })).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test.each([
    ['Delete', ['PC 2']],
    ['Cancel', ['PC 2', 'PC 1']],
  ])('and answering "%s" leaves %j', async (answer, expectedNames) => {
    await renderBuilds([{ name: 'PC 1' }, { name: 'PC 2' }]);
    await pressMenuAction('PC 1', 'Delete');

    await pressControl(answer);

    expect(getListedNames()).toEqual(expectedNames);
  });

  test('in the editor returns to the list', async () => {
    await renderBuilds([{ name: 'PC 1' }]);
    await openBuild('PC 1');
    await pressMenuAction('PC 1', 'Delete');

    await pressControl('Delete');

    expect(screen.getByText('No builds yet — start one')).toBeOnTheScreen();
  });
});
