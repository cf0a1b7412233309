import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { BUILD_NAME, pressMenuAction, renderEditor } from '../../../../test/editorActions';
import {
  createCase,
  createCooler,
  createCpu,
  createMemory,
  createMotherboard,
  createPsu,
} from '../../../../test/partFactories';
import { openBuild, pressControl, relaunchApp, typeText } from '../../../../test/renderApp';

async function openCustomForm(slotTitle) {
  const services = await renderEditor({ parts: [createCpu({ tdpW: 170 })], otherParts: [createPsu()] });
  await pressControl(`${slotTitle}: Choose…`);
  await pressControl('Custom');
  return services;
}

async function addCustomPsu(wattageText) {
  await typeText('Power supply name', 'Old PSU');
  await typeText('Price (optional)', '0');
  await pressControl('Form factor: ATX', 'radio');
  await typeText('Wattage', wattageText);
  await pressControl('Add to build');
}

test('a custom part goes through the checks', async () => {
  await openCustomForm('Power supply');

  await addCustomPsu('200');

  expect(screen.getByRole('heading', { name: 'Power supply: Fail' })).toBeOnTheScreen();
});

test('a custom part is stored with its build', async () => {
  const services = await openCustomForm('Power supply');
  await addCustomPsu('650');

  await relaunchApp(services);
  await openBuild(BUILD_NAME);

  expect(screen.getByRole('button', { name: /^Power supply: Old PSU, .*Already own/ })).toBeOnTheScreen();
});

test('an invalid value shows its error beside the field', async () => {
  await openCustomForm('Power supply');

  await addCustomPsu('65');

  expect(screen.getByRole('alert', { name: 'Enter a whole number from 100 to 3500.' })).toBeOnTheScreen();
});

test('a custom part can be edited', async () => {
  const customPsu = { category: 'psu', name: 'Old PSU', priceJpy: 0, specs: { wattage: 200, formFactor: 'ATX' } };
  await renderEditor({ parts: [createCpu({ tdpW: 170 })], customParts: [customPsu] });

  await pressMenuAction('Old PSU', 'Edit custom part');
  await typeText('Wattage', '650');
  await pressControl('Save');

  expect(screen.getByRole('heading', { name: 'Power supply: Pass' })).toBeOnTheScreen();
});

test('the form starts with the query that matched no part', async () => {
  await renderEditor({ otherParts: [createPsu()] });
  await pressControl('Power supply: Choose…');
  await typeText('Search parts', 'Old unit ');

  await pressControl('Add a custom part');

  expect(screen.getByLabelText('Power supply name')).toHaveDisplayValue('Old unit');
});

test('a liquid cooler is asked for its radiator instead of its height', async () => {
  await openCustomForm('CPU cooler');

  await pressControl('Cooler type: AIO liquid', 'radio');

  expect(screen.getByText('Radiator size (optional)')).toBeOnTheScreen();
  expect(screen.queryByText('Height (optional)')).not.toBeOnTheScreen();
});

test('replacing two kits says how many the build gets and what they cost', async () => {
  await renderEditor({ parts: [createMemory({ name: 'Kit' })], memoryQuantity: 2 });
  await pressMenuAction('Kit', 'Replace');
  await pressControl('Custom');

  await typeText('Price per kit (optional)', '18000');

  expect(screen.getByText('The build gets 2 kits of this, ¥36,000 in all.')).toBeOnTheScreen();
});

test('choosing another socket clears the chipset', async () => {
  await renderEditor({ otherParts: [createMotherboard({ socket: 'AM5', chipset: 'B850' })] });
  await pressControl('Motherboard: Choose…');
  await pressControl('Custom');
  await pressControl('Socket: AM5', 'radio');
  await pressControl('Chipset (optional): B850', 'radio');

  await pressControl('Socket: AM4', 'radio');

  expect(screen.queryByText('B850')).not.toBeOnTheScreen();
});

test('correcting a bought part keeps its quantity, price and mark', async () => {
  await renderEditor({ parts: [createMemory({ name: 'Kit', priceJpy: 9000 })], memoryQuantity: 2, boughtLineCount: 1 });
  await pressMenuAction('Kit', 'Correct the specs');

  await pressControl('Memory type: DDR4', 'radio');
  await pressControl('Save');

  expect(screen.getByText('Saved the specs of Kit')).toBeOnTheScreen();
  const itemRow = screen.getByRole('button', { name: /^Memory: Kit, .*¥18,000/ });
  expect(itemRow).toHaveAccessibleName(/Bought/);
  expect(itemRow).toHaveAccessibleName(/Custom/);
});

describe('"Correct the specs" of a case whose radiator mounts are unknown', () => {
  beforeEach(async () => {
    const pcCase = createCase({ name: 'Flat case', radiatorSizesMm: null });
    await renderEditor({
      parts: [pcCase, createCooler({ type: 'AIO', radiatorSizeMm: 420 })],
      priceOverrides: { case: 7777 },
    });
    await pressControl('Correct the specs: Flat case');
  });

  test('turns the skipped fit into a conflict with "No radiator mount", and keeps the entered price', async () => {
    await pressControl(/No radiator mount$/, 'checkbox');
    await pressControl('Save');

    expect(screen.getByText(/the case has no radiator mount/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Case: Flat case, .*¥7,777/ })).toBeOnTheScreen();
  });

  test('leaves it a catalog part when nothing was changed', async () => {
    await pressControl('Save');

    expect(screen.getByRole('button', { name: /^Case: Flat case/ })).not.toHaveAccessibleName(/Custom/);
  });
});

test('closing the form dismisses the keyboard and asks before typed text is lost', async () => {
  await openCustomForm('Power supply');
  await typeText('Power supply name', 'Old PSU');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await pressControl('Close');

  expect(dismissKeyboard).toHaveBeenCalled();
  expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
});

test('the form scrolls a focused field above the iOS keyboard', async () => {
  await openCustomForm('Power supply');

  const [scrollView] = screen.container.queryAll(({ props }) => props.automaticallyAdjustKeyboardInsets);

  expect(scrollView).toContainElement(screen.getByLabelText('Wattage'));
});

test('discarding returns to the picker', async () => {
  await openCustomForm('Power supply');
  await typeText('Power supply name', 'Old PSU');
  await pressControl('Close');

  await pressControl('Discard');

  expect(screen.getByRole('checkbox', { name: 'Compatible only' })).toBeOnTheScreen();
});
