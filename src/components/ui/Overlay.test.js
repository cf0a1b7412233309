import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { BUILD_NAME, renderEditor } from '../../../test/editorActions';
import { createCpu } from '../../../test/partFactories';
import { pressControl } from '../../../test/renderApp';

async function openMenuSheet() {
  await renderEditor({ parts: [createCpu()] });
  await pressControl(`Actions for ${BUILD_NAME}`);
}

test('a sheet hides the screen behind it from screen readers', async () => {
  await openMenuSheet();

  expect(screen.queryByRole('button', { name: 'Share' })).not.toBeOnTheScreen();
});

test('the hardware back button closes a sheet and stays on the screen', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openMenuSheet();
  const newestFirstListeners = addEventListener.mock.calls.map(([, listener]) => listener).reverse();

  await act(() => newestFirstListeners.some((listener) => listener()));

  expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
});
