import { screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { MAX_BUILD_COUNT } from '../../../../../redux/builds/limits';
import { createCpu, createMemory, createMotherboard, createStorage } from '../../../../../test/partFactories';
import { openBuild, pressControl, renderApp } from '../../../../../test/renderApp';

jest.mock('../../../../../redux/builds/limits', () => ({
  ...jest.requireActual('../../../../../redux/builds/limits'),
  MAX_BUILD_COUNT: 100,
}));

const cpu = createCpu({ name: 'Ryzen 7', socket: 'AM5', hasIgpu: false });
const intelCpu = createCpu({ name: 'Core i5', socket: 'LGA1700', hasIgpu: true });
const am5Board = createMotherboard({ socket: 'AM5' });
const intelBoard = createMotherboard({ socket: 'LGA1700' });
const drive = createStorage({ name: 'SN7100' });
const KITS = [createMemory({ name: 'Old kit' }), createMemory({ name: 'New kit', priceJpy: 13_000 })];

async function openSheet(part, builds = []) {
  const services = await renderApp({ parts: [cpu, intelCpu, am5Board, intelBoard, drive, ...KITS], builds });
  await pressControl(new RegExp(part.name));
  await pressControl('Add to build');
  return services;
}

function createBuildsUpToLimit() {
  return times(MAX_BUILD_COUNT, (index) => ({ name: `PC ${index}` }));
}

test('says for each build whether the part fits', async () => {
  await openSheet(cpu, [
    { name: 'AMD PC', parts: [am5Board] },
    { name: 'Intel PC', parts: [intelBoard] },
  ]);

  expect(screen.getByRole('button', { name: /AMD PC/ })).toHaveTextContent(/No new problem.*Incomplete/);
  expect(screen.getByRole('button', { name: /Intel PC/ })).toHaveTextContent(/Different socket/);
});

test('replaces the part that it named', async () => {
  await openSheet(cpu, [{ name: 'My PC', parts: [intelCpu] }]);
  await pressControl(/Replaces Core i5/);
  await pressControl('Back');
  await openBuild('My PC');

  expect(screen.getByRole('button', { name: 'Actions for Ryzen 7' })).toBeOnTheScreen();
  expect(screen.queryByText('Core i5')).not.toBeOnTheScreen();
});

test('warns that a replacement takes the integrated graphics away', async () => {
  await openSheet(cpu, [{ name: 'My PC', parts: [intelCpu] }]);

  expect(screen.getByRole('button', { name: /My PC/ })).toHaveTextContent(/No picture without a graphics card/);
});

test('says how many kits a replacement adds, and their price', async () => {
  await openSheet(KITS[1], [{ name: 'My PC', parts: [KITS[0]], memoryQuantity: 2 }]);

  expect(screen.getByText('Adds 2 kits: ¥26,000')).toBeOnTheScreen();
});

test('offers to undo a replacement', async () => {
  await openSheet(cpu, [{ name: 'My PC', parts: [intelCpu] }]);
  await pressControl(/Replaces Core i5/);
  await pressControl('Undo');

  expect(screen.getByText('Restored Core i5')).toBeOnTheScreen();
});

test.each([/My PC/, 'New build'])('reports no success for %s when the write fails', async (buttonName) => {
  const { storage } = await openSheet(cpu, [{ name: 'My PC' }]);
  storage.failWrites();
  await pressControl(buttonName);

  expect(screen.queryByText(/^Added to/)).not.toBeOnTheScreen();
});

test('starts a new build with the part, which opens even after the detail screen has closed', async () => {
  await openSheet(cpu);
  await pressControl('New build');
  await pressControl('Back');
  await pressControl('Open build');

  expect(screen.getByRole('button', { name: 'Actions for Ryzen 7' })).toBeOnTheScreen();
});

test('adds a drive beside the existing ones', async () => {
  await openSheet(drive, [{ name: 'My PC', parts: [drive, drive, drive] }]);
  await pressControl(/Adds drive 4/);
  await pressControl('Open build');

  expect(screen.getAllByRole('button', { name: 'Actions for SN7100' })).toHaveLength(4);
});

test('refuses a fifth drive, and says why', async () => {
  await openSheet(drive, [{ name: 'My PC', parts: [drive, drive, drive, drive] }]);

  expect(screen.getByText(/Already has 4 drives/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /My PC/ })).not.toBeOnTheScreen();
});

test('says when a build already has the part', async () => {
  await openSheet(cpu, [{ name: 'My PC', parts: [cpu] }]);

  expect(screen.getByText('Already has this part')).toBeOnTheScreen();
});

test('refuses a new build at the limit, and says why', async () => {
  await openSheet(cpu, createBuildsUpToLimit());
  await pressControl('New build');

  expect(screen.getByText(`You have reached ${MAX_BUILD_COUNT} builds`)).toBeOnTheScreen();
});

test('mounts only about a screenful of builds', async () => {
  await openSheet(cpu, createBuildsUpToLimit());

  expect(screen.getAllByText(/^PC \d+$/).length).toBeLessThanOrEqual(20);
});
