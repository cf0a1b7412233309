import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { SearchField } from './SearchField';
import { createI18n } from '../../../../infrastructure/i18n/createI18n';

const onChangeQuery = jest.fn();

function enterText(text) {
  return fireEvent.changeText(screen.getByLabelText('Search parts'), text);
}

beforeEach(() => {
  jest.useFakeTimers();
  onChangeQuery.mockClear();
  return render(
    <I18nextProvider i18n={createI18n('en')}>
      <SearchField query="" onChangeQuery={onChangeQuery} />
    </I18nextProvider>,
  );
});

test('reports nothing to the list until 200 ms after the last keystroke', async () => {
  await enterText('r');
  jest.advanceTimersByTime(150);
  await enterText('rtx');

  jest.advanceTimersByTime(199);
  expect(onChangeQuery).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(onChangeQuery.mock.calls).toEqual([['rtx']]);
});

test('never writes text back to the input, which would interrupt an IME', async () => {
  await enterText('らいｚ');

  const { value, defaultValue } = screen.getByLabelText('Search parts').props;
  expect([value, defaultValue]).toEqual([undefined, '']);
});
