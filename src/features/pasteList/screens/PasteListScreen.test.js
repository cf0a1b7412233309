import { screen } from '@testing-library/react-native';

import { createCpu, createGpu, createMotherboard } from '../../../../test/partFactories';
import { openTab, pressControl, renderApp, typeText } from '../../../../test/renderApp';

const parts = [
  createCpu({ maker: 'AMD', name: 'Ryzen 7 9700X', priceJpy: 40000 }),
  createMotherboard({ maker: 'MSI', name: 'PRO Z890-P', socket: 'LGA1851', chipset: 'Z890' }),
  createGpu({ maker: 'MSI', name: 'GeForce RTX 4060 VENTUS', chipset: 'GeForce RTX 4060' }),
  createGpu({ maker: 'ASUS', name: 'GeForce RTX 4060 Dual', chipset: 'GeForce RTX 4060' }),
];

async function openPasteScreen(clipboardText = '') {
  const clipboard = { readText: jest.fn(async () => clipboardText) };
  await renderApp({ parts, clipboard });
  await openTab('Builds');
  await pressControl('Paste a list');
  return clipboard;
}

async function pasteList(text) {
  await openPasteScreen(text);
  await pressControl('Paste');
}

test('three taps turn a copied list into a saved build with its prices', async () => {
  await pasteList('CPU: Ryzen 7 9700X ¥47,800\nWindows 11 Home ¥18,000');

  await pressControl('Create');

  expect(screen.getByRole('heading', { name: 'Pasted list' })).toBeOnTheScreen();
  expect(screen.getAllByText('¥65,800')).not.toHaveLength(0);
});

test('does not read the clipboard before Paste is pressed', async () => {
  const clipboard = await openPasteScreen('CPU: Ryzen 7 9700X');

  expect(clipboard.readText).not.toHaveBeenCalled();
});

test('reads a list that is pasted into the field, and shows its failed check', async () => {
  await openPasteScreen();

  await typeText('Part list', 'Ryzen 7 9700X\nMSI PRO Z890-P');

  expect(screen.getByLabelText('CPU socket: Fail')).toBeOnTheScreen();
});

test('says so when the clipboard has no text', async () => {
  await pasteList('');

  expect(screen.getByText('Nothing to paste')).toBeOnTheScreen();
});

test.each([
  ['without a part', 'See you tomorrow', /No PC part was found/],
  ['of too many lines', 'Ryzen 7 9700X\n'.repeat(201), /over 200 lines/],
  ['of too many characters', 'x'.repeat(20_001), /over 20,000 characters/],
])('refuses a text %s', async (description, text, expectedMessage) => {
  await pasteList(text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('keeps a chosen candidate when another line is edited', async () => {
  await pasteList('GPU: RTX 4060');
  await pressControl('Choose ASUS GeForce RTX 4060 Dual');

  await pressControl('Edit text');
  await typeText('Part list', 'CPU: Ryzen 7 9700X\nGPU: RTX 4060');
  await pressControl('Read the list');

  expect(screen.getByRole('button', { name: /^Graphics card: GeForce RTX 4060 Dual/ })).toBeOnTheScreen();
});

test('resolves an open line through the search', async () => {
  await pasteList('CPU: Unknown 1234');
  await pressControl('Search: Unknown 1234');

  await typeText('Name or part number', '9700x');
  await pressControl('Choose AMD Ryzen 7 9700X');

  expect(screen.getByRole('button', { name: 'CPU: Ryzen 7 9700X, ¥40,000' })).toBeOnTheScreen();
});

test('resolves an open line through the custom form, which has its name and price', async () => {
  await pasteList('SSD: Unknown 1234 ¥9,800');
  await pressControl('Enter specs: Unknown 1234');

  await pressControl(/: NVMe$/, 'radio');
  await pressControl('Use this part');

  expect(screen.getByRole('button', { name: 'Storage: Unknown 1234, ¥9,800' })).toBeOnTheScreen();
});

test('asks before creating a build without the lines past the limit', async () => {
  await pasteList('Case fan ¥1,000\n'.repeat(22));

  await pressControl('Create');

  expect(screen.getByText('2 lines do not fit')).toBeOnTheScreen();
});
