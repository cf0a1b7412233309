import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { showToast } from './showToast';
import { ToastHost } from './ToastHost';

async function renderToast(options) {
  await render(<ToastHost />);
  await act(() => showToast('Removed', options));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test.each([
  [true, { top: 0 }],
  [false, { bottom: 0 }],
])('with Keyboard.isVisible() %s a toast is anchored at %j', async (isKeyboardVisible, expectedStyle) => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isKeyboardVisible);

  await renderToast();

  expect(screen.getByTestId('toastAnimatedContainer')).toHaveStyle(expectedStyle);
});

test('the action keeps a touch that the swipe requests', async () => {
  await renderToast({ action: { title: 'Undo', onPress: jest.fn() } });

  expect(await fireEvent(screen.getByRole('button', { name: 'Undo' }), 'responderTerminationRequest')).toBe(false);
});
