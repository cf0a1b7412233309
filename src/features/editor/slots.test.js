import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressMenuAction, renderEditor, replacePart } from '../../../test/editorActions';
import {
  createCompleteParts,
  createCpu,
  createGpu,
  createMemory,
  createMotherboard,
  createStorage,
} from '../../../test/partFactories';
import { pressControl } from '../../../test/renderApp';

test('an empty build offers all eight slots', async () => {
  await renderEditor({ otherParts: [createCpu()] });

  expect(screen.getAllByRole('button', { name: /: Choose…$/ })).toHaveLength(8);
});

test.each([
  ['an incomplete build', 'Fill the rest', [createCpu()]],
  ['a complete build', 'Upgrade', createCompleteParts()],
])('%s offers only "%s"', async (_, expectedTitle, parts) => {
  await renderEditor({ parts });

  expect(screen.getByRole('button', { name: /^(Fill the rest|Upgrade)$/ })).toHaveAccessibleName(expectedTitle);
});

test('an empty slot explains itself on request', async () => {
  await renderEditor({ parts: [createCpu()] });

  await pressControl('About: Motherboard');

  expect(screen.getByText(/Every other part plugs into the motherboard/)).toBeOnTheScreen();
});

test('the empty power supply slot shows the recommended wattage', async () => {
  await renderEditor({ parts: [createCpu({ tdpW: 125 }), createGpu({ boardPowerW: 320 })] });

  expect(screen.getByText('650 W or more recommended')).toBeOnTheScreen();
});

test('removing a part empties its slot', async () => {
  const cpu = createCpu();
  await renderEditor({ parts: [cpu] });

  await pressMenuAction(cpu.name, 'Remove from build');

  expect(screen.getByRole('button', { name: 'CPU: Choose…' })).toBeOnTheScreen();
});

test('a row opens the detail of its part, which leads to replacing it', async () => {
  await renderEditor({ parts: [createCpu({ name: 'Old chip' })], otherParts: [createCpu({ name: 'New chip' })] });
  await pressControl(/^CPU: Old chip/);

  await pressControl('Replace');
  await pressControl('Choose New chip');

  expect(screen.getByRole('button', { name: /^CPU: New chip/ })).toBeOnTheScreen();
});

test('a row with a problem says so', async () => {
  await renderEditor({ parts: [createCpu({ socket: 'AM4' }), createMotherboard({ socket: 'AM5' })] });

  expect(screen.getByRole('button', { name: /^CPU: .*Needs a socket AM4 board$/ })).toBeOnTheScreen();
});

describe('memory quantity', () => {
  test('multiplies the price of the row, and is announced to screen readers', async () => {
    await renderEditor({ parts: [createMemory({ priceJpy: 15000 })] });

    await pressControl('More memory kits');

    expect(screen.getByRole('button', { name: /^Memory: .*¥30,000$/ })).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('2 kits');
  });

  test.each([
    [1, 'Fewer memory kits'],
    [8, 'More memory kits'],
  ])('at %i disables "%s"', async (memoryQuantity, name) => {
    await renderEditor({ parts: [createMemory()], memoryQuantity });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});

describe('drives', () => {
  const [driveA, driveB, driveC] = ['A', 'B', 'C'].map((letter) => createStorage({ name: `Drive ${letter}` }));
  const getDriveNames = () => screen.getAllByText(/^Drive [A-C]$/).map((text) => text.props.children);

  test('an added drive follows the existing one', async () => {
    await renderEditor({ parts: [driveB], otherParts: [driveA] });

    await pressControl('Add another drive');
    await pressControl('Choose Drive A');

    expect(getDriveNames()).toEqual(['Drive B', 'Drive A']);
  });

  test('a replacement takes the position of the replaced drive', async () => {
    await renderEditor({ parts: [driveA, driveB], otherParts: [driveC] });

    await replacePart(driveA, driveC);

    expect(getDriveNames()).toEqual(['Drive C', 'Drive B']);
  });

  test('a fifth drive is not offered', async () => {
    await renderEditor({ parts: [driveA, driveA, driveB, driveC] });

    expect(screen.queryByRole('button', { name: 'Add another drive' })).not.toBeOnTheScreen();
  });
});
