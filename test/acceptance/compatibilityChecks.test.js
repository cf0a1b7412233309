import { screen } from '@testing-library/react-native';

import { fillSlot, renderEditor, replacePart } from '../editorActions';
import {
  createCase,
  createCpu,
  createGpu,
  createMemory,
  createMotherboard,
  createPsu,
  createStorage,
} from '../partFactories';
import { openTab, pressControl, renderApp } from '../renderApp';

test('an LGA1700 motherboard added to a new build with an AM5 CPU is an error that names both sockets', async () => {
  const cpu = createCpu({ socket: 'AM5' });
  const motherboard = createMotherboard({ socket: 'LGA1700' });
  await renderApp({ parts: [cpu, motherboard] });
  await openTab('Builds');
  await pressControl('New build');

  await fillSlot('CPU', cpu);
  await fillSlot('Motherboard', motherboard);

  expect(screen.getByRole('heading', { name: 'CPU socket: Fail' })).toBeOnTheScreen();
  expect(screen.getByText(/the CPU is AM5 and the board is LGA1700/)).toBeOnTheScreen();
  expect(screen.getByText('1 error')).toBeOnTheScreen();
});

test('a DDR4 kit added to a DDR5 motherboard fails the memory check', async () => {
  const memory = createMemory({ type: 'DDR4' });
  await renderEditor({ parts: [createMotherboard({ memoryType: 'DDR5' })], otherParts: [memory] });

  await fillSlot('Memory', memory);

  expect(screen.getByRole('heading', { name: 'Memory: Fail' })).toBeOnTheScreen();
});

describe('with an estimated 510 W', () => {
  const drive = createStorage();
  const parts = [createCpu({ tdpW: 125 }), createGpu({ boardPowerW: 320 }), drive, drive, drive];
  const psu550 = createPsu({ wattage: 550 });
  const psu850 = createPsu({ wattage: 850 });

  test('a 550 W power supply warns', async () => {
    await renderEditor({ parts, otherParts: [psu550] });

    await fillSlot('Power supply', psu550);

    expect(screen.getByRole('heading', { name: 'Power supply: Warning' })).toBeOnTheScreen();
    expect(screen.getByText(/550 W covers the estimated 510 W/)).toBeOnTheScreen();
  });

  test('swapping it for an 850 W power supply passes', async () => {
    await renderEditor({ parts: [...parts, psu550], otherParts: [psu850] });

    await replacePart(psu550, psu850);

    expect(screen.getByRole('heading', { name: 'Power supply: Pass' })).toBeOnTheScreen();
  });
});

test('an ATX motherboard added to a Mini-ITX case fails the case check', async () => {
  const motherboard = createMotherboard({ formFactor: 'ATX' });
  await renderEditor({ parts: [createCase({ supportedFormFactors: ['Mini-ITX'] })], otherParts: [motherboard] });

  await fillSlot('Motherboard', motherboard);

  expect(screen.getByRole('heading', { name: 'Case: Fail' })).toBeOnTheScreen();
});
