import { screen } from '@testing-library/react-native';

import { fillSlot } from '../editorActions';
import { createMemory } from '../partFactories';
import { openBuild, openTab, press, relaunchApp, renderApp, typeText } from '../renderApp';

test('every edit of a build is present after a force-quit and relaunch', async () => {
  const memory = createMemory();
  const services = await renderApp({ parts: [memory] });
  await openTab('Builds');
  await press('New build');
  await fillSlot('Memory', memory);
  await press('More memory kits');
  await press('Rename build');
  await typeText('Name', 'Living room');
  await press('Save');

  await relaunchApp(services);
  await openBuild('Living room');

  expect(screen.getByText(memory.name)).toBeOnTheScreen();
  expect(screen.getByLabelText('2 kits')).toBeOnTheScreen();
});
