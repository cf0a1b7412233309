import { screen } from '@testing-library/react-native';

import { fillSlot } from '../editorActions';
import { createMemory } from '../partFactories';
import { openBuild, openTab, pressControl, relaunchApp, renderApp, typeText } from '../renderApp';

test('every edit of a build is present after a force-quit and relaunch', async () => {
  const memory = createMemory();
  const services = await renderApp({ parts: [memory] });
  await openTab('Builds');
  await pressControl('New build');
  await fillSlot('Memory', memory);
  await pressControl('More memory kits');
  await pressControl('Rename build');
  await typeText('Name', 'Living room');
  await pressControl('Save');

  await relaunchApp(services);
  await openBuild('Living room');

  expect(screen.getByText(memory.name)).toBeOnTheScreen();
  expect(screen.getByLabelText('2 kits')).toBeOnTheScreen();
});
