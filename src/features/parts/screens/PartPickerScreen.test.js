import { screen } from '@testing-library/react-native';

import {
  createCase,
  createCooler,
  createCpu,
  createGpu,
  createMemory,
  createMotherboard,
  createPsu,
} from '../../../../test/partFactories';
import { getListedNames } from '../../../../test/partQueries';
import { openBuild, pressControl, renderApp, typeText } from '../../../../test/renderApp';

const cpu = createCpu({ name: 'Ryzen 7', socket: 'AM5', tdpW: 120 });
const am5Board = createMotherboard({ name: 'B850 Pro', socket: 'AM5', priceJpy: 25_000 });
const intelBoard = createMotherboard({ name: 'B760 Pro', socket: 'LGA1700', priceJpy: 12_000 });
const PARTS = [cpu, intelBoard, am5Board];

async function openEditor(build, parts = PARTS) {
  const services = await renderApp({ parts, builds: [{ name: 'My PC', ...build }] });
  await openBuild('My PC');
  return services;
}

async function openMotherboardPicker() {
  const services = await openEditor({ parts: [cpu] });
  await pressControl('Motherboard: Choose…');
  return services;
}

async function replacePart(part) {
  await pressControl(`Actions for ${part.name}`);
  await pressControl(/^Replace/);
}

function getRow(part) {
  return screen.getByRole('button', { name: new RegExp(`${part.name}.*¥`) });
}

test('lists the category of its slot, with what fits first, and says what it checked', async () => {
  await openMotherboardPicker();

  expect(getListedNames(PARTS)).toEqual(['B850 Pro', 'B760 Pro']);
  expect(screen.getByText('2 parts · Checked against Ryzen 7')).toBeOnTheScreen();
});

test('gives the reason on an incompatible row only', async () => {
  await openMotherboardPicker();

  expect(getRow(intelBoard)).toHaveTextContent(/Different socket/);
  expect(getRow(am5Board)).not.toHaveTextContent(/Different socket/);
});

describe('"Compatible only"', () => {
  test('hides a conflict, and keeps an unconfirmed fit with its mark', async () => {
    const cooler = createCooler({ heightMm: 160 });
    const cases = [75, null].map((maxCoolerHeightMm) =>
      createCase({ name: `Case ${maxCoolerHeightMm}`, maxCoolerHeightMm }),
    );
    await openEditor({ parts: [cooler] }, [cooler, ...cases]);
    await pressControl('Case: Choose…');
    await pressControl('Compatible only', 'checkbox');

    expect(getListedNames(cases)).toEqual(['Case null']);
    expect(getRow(cases[1])).toHaveTextContent(/Confirm the cooler height/);
  });

  test('says why it hides what was searched for, and shows it on request', async () => {
    await openMotherboardPicker();
    await pressControl('Compatible only', 'checkbox');
    await typeText('Search parts', 'B760');
    expect(screen.getByText('1 match is hidden')).toBeOnTheScreen();
    expect(screen.getByText('Different socket')).toBeOnTheScreen();

    await pressControl('Show 1 part');
    expect(screen.getByRole('button', { name: 'Choose B760 Pro' })).toBeOnTheScreen();
  });
});

test('says on the detail of a part what choosing it would do', async () => {
  await openMotherboardPicker();
  await pressControl(/B760 Pro.*¥/);

  expect(screen.getByText('Different socket')).toBeOnTheScreen();
  expect(screen.getByText('1 error')).toBeOnTheScreen();
});

test('puts even an incompatible part in the build with one tap and a haptic', async () => {
  const { haptics } = await openMotherboardPicker();
  await pressControl('Choose B760 Pro');

  expect(screen.getByRole('button', { name: 'Actions for B760 Pro' })).toBeOnTheScreen();
  expect(haptics.signalSelection).toHaveBeenCalledTimes(1);
});

test('shows the recommended wattage when picking a PSU', async () => {
  const gpu = createGpu({ boardPowerW: 300 });
  await openEditor({ parts: [cpu, gpu] }, [cpu, gpu, createPsu()]);
  await pressControl('Power supply: Choose…');

  expect(screen.getByText('Recommended: 650 W or more')).toBeOnTheScreen();
});

describe('when the slot is filled', () => {
  test('lists the current part first, marked', async () => {
    await openEditor({ parts: [intelBoard] });
    await replacePart(intelBoard);

    expect(getListedNames(PARTS)).toEqual(['B760 Pro', 'B850 Pro']);
    expect(getRow(intelBoard)).toHaveTextContent(/In this build/);
  });

  test('shows no difference from an unpriced part', async () => {
    const oldBoard = createMotherboard({ name: 'B450 Pro', priceJpy: null });
    await openEditor({ parts: [oldBoard] }, [oldBoard, am5Board]);
    await replacePart(oldBoard);

    expect(getRow(am5Board)).not.toHaveTextContent(/[+−±]¥/);
  });

  test('offers to undo the pick', async () => {
    await openEditor({ parts: [am5Board] });
    await replacePart(am5Board);
    await pressControl('Choose B760 Pro');
    await pressControl('Undo');

    expect(screen.getByRole('button', { name: 'Actions for B850 Pro' })).toBeOnTheScreen();
  });

  test('takes the difference from an entered price', async () => {
    await openEditor({ parts: [am5Board], priceOverrides: { motherboard: 20_000 } });
    await replacePart(am5Board);

    expect(getRow(intelBoard)).toHaveTextContent(/−¥8,000/);
  });

  test('gives the price of all memory kits, and their difference', async () => {
    const kits = [10_000, 13_000].map((priceJpy) => createMemory({ priceJpy }));
    await openEditor({ parts: [kits[0]], memoryQuantity: 2 }, kits);
    await replacePart(kits[0]);

    expect(getRow(kits[1])).toHaveTextContent(/2 kits: ¥26,000\+¥6,000/);
  });
});

describe('for an unchecked line of two kits', () => {
  const board = createMotherboard({ memorySlots: 2 });
  const kit = createMemory({ name: 'Flare X5', modules: 2 });

  beforeEach(async () => {
    const otherItems = [{ name: 'Flare', priceJpy: 9000, quantity: 2, uncheckedCategory: 'memory' }];
    await openEditor({ parts: [board], otherItems }, [board, kit, createMemory({ name: 'Vengeance' })]);
    await pressControl('Choose the part: Flare');
  });

  test('searches for its name, and checks its quantity', () => {
    expect(screen.queryByText('Vengeance')).not.toBeOnTheScreen();
    expect(getRow(kit)).toHaveTextContent(/Too many modules/);
  });

  test('replaces the line with a part that is chosen on its detail', async () => {
    await pressControl(/Flare X5.*¥/);
    await pressControl('Choose this part');

    expect(screen.getByRole('button', { name: 'Actions for Flare X5' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Choose the part: Flare' })).not.toBeOnTheScreen();
  });
});

test('says that a query matches in another category, without leading there', async () => {
  await openMotherboardPicker();
  await typeText('Search parts', 'ryzen');

  expect(screen.getByText('Your search has matches outside this category: CPU.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /show 1 match/ })).not.toBeOnTheScreen();
});
