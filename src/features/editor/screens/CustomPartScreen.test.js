import { screen } from '@testing-library/react-native';

import { BUILD_NAME, pressMenuAction, renderEditor } from '../../../../test/editorActions';
import { createCpu, createPsu } from '../../../../test/partFactories';
import { openBuild, pressControl, relaunchApp, typeText } from '../../../../test/renderApp';

async function openCustomForm(slotTitle) {
  const services = await renderEditor({ parts: [createCpu({ tdpW: 170 })], otherParts: [createPsu()] });
  await pressControl(`${slotTitle}: Choose…`);
  await pressControl('Custom');
  return services;
}

async function addCustomPsu(wattageText) {
  await typeText('Power supply name', 'Old PSU');
  await typeText('Price', '0');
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

  expect(screen.getByRole('button', { name: 'Power supply: Old PSU, ¥0, Custom' })).toBeOnTheScreen();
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
  await typeText('Search parts', 'Old unit');

  await pressControl('Add a custom part');

  expect(screen.getByLabelText('Power supply name')).toHaveDisplayValue('Old unit');
});

test('a liquid cooler is asked for its radiator instead of its height', async () => {
  await openCustomForm('CPU cooler');

  await pressControl('Cooler type: AIO liquid', 'radio');

  expect(screen.getByText('Radiator size (optional)')).toBeOnTheScreen();
  expect(screen.queryByText('Height (optional)')).not.toBeOnTheScreen();
});

test('closing the form asks before typed text is lost', async () => {
  await openCustomForm('Power supply');
  await typeText('Power supply name', 'Old PSU');

  await pressControl('Close');

  expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
});

test('discarding returns to the picker', async () => {
  await openCustomForm('Power supply');
  await typeText('Power supply name', 'Old PSU');
  await pressControl('Close');

  await pressControl('Discard');

  expect(screen.getByRole('checkbox', { name: 'Compatible only' })).toBeOnTheScreen();
});
