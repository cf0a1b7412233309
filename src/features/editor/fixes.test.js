import { screen } from '@testing-library/react-native';

import { renderEditor } from '../../../test/editorActions';
import {
  createCase,
  createCooler,
  createCpu,
  createMemory,
  createMotherboard,
  createStorage,
} from '../../../test/partFactories';
import { pressControl } from '../../../test/renderApp';

const am5Cpu = createCpu({ socket: 'AM5', memoryTypes: ['DDR4', 'DDR5'] });
const am4Motherboard = createMotherboard({ socket: 'AM4', memoryType: 'DDR4' });
const am5Motherboard = createMotherboard({ name: 'AM5 board', socket: 'AM5', memoryType: 'DDR5' });

test('two taps swap a part and solve the problem, and Undo restores it', async () => {
  await renderEditor({ parts: [am5Cpu, am4Motherboard], otherParts: [am5Motherboard] });

  await pressControl('See fixes');
  await pressControl('Swap: AM5 board');
  expect(screen.getByRole('heading', { name: 'CPU socket: Pass' })).toBeOnTheScreen();

  await pressControl('Undo');
  expect(screen.getByRole('heading', { name: 'CPU socket: Fail' })).toBeOnTheScreen();
});

test('a swap that may need a BIOS update says so, and the sheet does not promise no new problem', async () => {
  await renderEditor({
    parts: [createCpu({ socket: 'AM4' }), createMotherboard({ chipset: 'A620' })],
    otherParts: [createCpu({ generation: 'Ryzen 9000' })],
  });

  await pressControl('See fixes');

  expect(screen.getByText('May need a BIOS update')).toBeOnTheScreen();
  expect(screen.queryByText(/without causing a new problem/)).not.toBeOnTheScreen();
});

test('a memory swap says how many kits it adds and at what price', async () => {
  await renderEditor({
    parts: [createMotherboard(), createMemory({ type: 'DDR4' })],
    otherParts: [createMemory({ priceJpy: 18000 })],
    memoryQuantity: 2,
  });

  await pressControl('See fixes');

  expect(screen.getByText('2 kits at ¥18,000')).toBeOnTheScreen();
});

test('a conflict offers swaps with their price difference', async () => {
  await renderEditor({
    parts: [createCooler({ heightMm: 160, priceJpy: 8000 }), createCase({ maxCoolerHeightMm: 75 })],
    otherParts: [createCooler({ heightMm: 70, priceJpy: 6500 })],
  });

  await pressControl('See fixes');

  expect(screen.getByText('−¥1,500')).toBeOnTheScreen();
});

test('a two-step fix names the next change, and "See all" lists its parts', async () => {
  await renderEditor({ parts: [am5Cpu, am4Motherboard, createMemory({ type: 'DDR4' })], otherParts: [am5Motherboard] });

  await pressControl('See fixes');
  expect(screen.getByText('Then change the memory')).toBeOnTheScreen();

  await pressControl('Change the motherboard: See all');
  expect(screen.getByRole('button', { name: 'Choose AM5 board' })).toBeOnTheScreen();
});

test('too many modules are fixed by a lower quantity', async () => {
  await renderEditor({
    parts: [createMotherboard({ memorySlots: 4 }), createMemory({ modules: 2 })],
    memoryQuantity: 3,
  });

  await pressControl('See fixes');
  await pressControl(/^Apply/);

  expect(screen.getByLabelText('2 kits')).toBeOnTheScreen();
});

test('too many drives are fixed by removing one', async () => {
  const drive = createStorage({ name: 'SSD', kind: 'NVMe' });
  await renderEditor({ parts: [createMotherboard({ m2Slots: 1 }), drive, drive] });

  await pressControl('See fixes');
  await pressControl('Remove: SSD');

  expect(screen.getAllByText('SSD')).toHaveLength(1);
});

test('the sheet says so when no single change solves the problem', async () => {
  await renderEditor({ parts: [am5Cpu, am4Motherboard] });

  await pressControl('See fixes');

  expect(screen.getByText(/^No single change solves this/)).toBeOnTheScreen();
});
