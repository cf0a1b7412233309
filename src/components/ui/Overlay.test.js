import { act, render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { BackHandler, Keyboard, TextInput } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import { Dialog } from './Dialog';
import { Sheet } from './Sheet';
import { TextField } from './TextField';
import { OverlayProvider } from '../../contexts/OverlayContext';
import { createI18n } from '../../infrastructure/i18n/createI18n';

function renderOverlay(overlay) {
  return render(
    <GestureHandlerRootView>
      <I18nextProvider i18n={createI18n('en')}>
        <OverlayProvider>
          <PaperProvider>{overlay}</PaperProvider>
        </OverlayProvider>
      </I18nextProvider>
    </GestureHandlerRootView>,
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllMocks());

describe.each([
  ['Sheet', Sheet],
  ['Dialog', Dialog],
])('%s', (componentName, OverlayComponent) => {
  test('consumes the hardware back button and closes', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    await renderOverlay(<OverlayComponent title="Title" onClose={onClose} />);
    const [, listener] = addEventListener.mock.lastCall;

    expect(await act(() => listener())).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('dismisses an open keyboard before its own field takes the focus', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await renderOverlay(
      <OverlayComponent title="Title" onClose={jest.fn()}>
        <TextField autoFocus selectTextOnFocus label="Name" />
      </OverlayComponent>,
    );

    const [focusCallOrder] = TextInput.prototype.focus.mock.invocationCallOrder;
    expect(dismissKeyboard.mock.invocationCallOrder.at(-1)).toBeLessThan(focusCallOrder);
  });
});
