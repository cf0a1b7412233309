import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo, TextInput } from 'react-native';

import { TextField } from './TextField';
import { createI18n } from '../../infrastructure/i18n/createI18n';
import { colors } from '../../infrastructure/theme';

const i18n = createI18n('en');

function createField(fieldProps) {
  return (
    <I18nextProvider i18n={i18n}>
      <TextField label="Price" {...fieldProps} />
    </I18nextProvider>
  );
}

beforeEach(() => jest.clearAllMocks());

test('autoFocus with selectTextOnFocus calls focus() instead of the native autoFocus', async () => {
  await render(createField({ autoFocus: true, selectTextOnFocus: true }));

  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
  expect(screen.getByLabelText('Price')).toHaveProp('autoFocus', false);
});

test('ref is the input', async () => {
  const ref = createRef();
  await render(createField({ ref }));

  expect(ref.current).toBeInstanceOf(TextInput);
});

test('a field with its own onBlur loses the focused border', async () => {
  await render(createField({ onBlur: jest.fn() }));
  const input = screen.getByLabelText('Price');

  await fireEvent(input, 'focus');
  await fireEvent(input, 'blur');

  expect(input.parent).toHaveStyle({ borderColor: colors.input });
});

test('a new error is announced once', async () => {
  await render(createField({}));

  await screen.rerender(createField({ error: 'Enter a number' }));
  await screen.rerender(createField({ error: 'Enter a number' }));

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Enter a number']]);
});
