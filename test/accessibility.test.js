import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';

import { pressMenuAction } from './editorActions';
import { createCompleteParts, createCpu, createMotherboard } from './partFactories';
import { openBuild, openTab, pressControl, renderApp, typeText } from './renderApp';

const CONTROL_PROP_NAMES = ['onClick', 'onPress', 'onChangeText'];

const cpu = createCpu({ name: 'Chip', socket: 'AM4', amazonUrl: 'https://shop.example/chip' });
const parts = createCompleteParts({ cpu, gpu: null });

function isControl(element) {
  return CONTROL_PROP_NAMES.some((propName) => element.props[propName]) && !isHiddenFromAccessibility(element);
}

function hasRole({ type, props }) {
  return type === 'TextInput' || Boolean(props.role ?? props.accessibilityRole);
}

// A screen reader falls back to the text inside a control.
function hasLabel(element) {
  const label = element.props['aria-label'] ?? element.props.accessibilityLabel;
  return Boolean(label) || within(element).queryAllByText(/\S/).length > 0;
}

async function pressInEditor(...names) {
  await openBuild('PC 1');
  for (const name of names) {
    await pressControl(name);
  }
}

async function pasteList() {
  await openTab('Builds');
  await pressControl('Paste a list');
  await typeText('Part list', 'CPU: Chip\nGPU: Unknown card');
  expect(screen.getByText('2 items found')).toBeOnTheScreen();
}

test.each([
  ['Parts', () => {}],
  ['the filters', () => pressControl(/^Filter/)],
  ['Builds', () => openTab('Builds')],
  ['the rename dialog', () => openTab('Builds').then(() => pressMenuAction('PC 1', 'Rename'))],
  ['the suggestion', () => openTab('Builds').then(() => pressControl('Suggest one for my budget'))],
  ['Compare', () => openTab('Compare')],
  ['Settings', () => openTab('Settings')],
  ['the editor', () => pressInEditor()],
  ['the item menu', () => pressInEditor('Actions for Chip')],
  ['the picker', () => pressInEditor('Actions for Chip', 'Replace')],
  ['the custom part form', () => pressInEditor('Actions for Chip', 'Replace', 'Custom')],
  ['Part detail', () => pressInEditor(/^CPU: Chip/)],
  ['the fixes', () => pressInEditor('See fixes')],
  ['the shopping list', () => pressInEditor(/^Shopping list/)],
  ['Upgrade', () => pressInEditor('Upgrade')],
  ['a pasted list', pasteList],
  ['Share', () => pressInEditor('Share')],
])('every control of %s has a role and a label', async (title, openScreen) => {
  const builds = ['PC 1', 'PC 2'].map((name) => ({ name, parts, inCompare: true }));
  await renderApp({ parts: [...parts, createMotherboard({ socket: 'AM4' })], builds });

  await openScreen();

  const controls = screen.container.queryAll(isControl);
  expect(controls.length).toBeGreaterThan(0);
  expect(
    controls.filter((control) => !hasRole(control) || !hasLabel(control)).map((control) => control.toJSON()),
  ).toEqual([]);
});
