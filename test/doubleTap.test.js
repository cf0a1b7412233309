import { fireEvent, render, screen } from '@testing-library/react-native';

import { advanceTime, doubleTap } from './renderApp';
import { Button } from '../src/components/ui/Button';
import { Chip } from '../src/components/ui/Chip';
import { DoubleTapProvider } from '../src/contexts/DoubleTapContext';

async function renderControls() {
  const onPress = jest.fn();
  await render(
    <DoubleTapProvider>
      <Button title="Save" onPress={() => onPress('Save')} />
      <Button title="Delete" onPress={() => onPress('Delete')} />
      <Button title="Increase" isRepeatable onPress={() => onPress('Increase')} />
      <Chip title="White" onPress={() => onPress('White')} />
    </DoubleTapProvider>,
  );
  return () => onPress.mock.calls.flat();
}

function tapAt(label, pageX) {
  return fireEvent.press(screen.getByLabelText(label), { nativeEvent: { pageX, pageY: 100 } });
}

test.each(['Save', 'Delete', 'White'])('the second tap on Save is discarded when it lands on %s', async (label) => {
  const getPressedLabels = await renderControls();

  await tapAt('Save', 100);
  await tapAt(label, 110);

  expect(getPressedLabels()).toEqual(['Save']);
});

test('the second tap on a stepper is discarded when a button has moved under it', async () => {
  const getPressedLabels = await renderControls();

  await tapAt('Increase', 100);
  await tapAt('Delete', 100);

  expect(getPressedLabels()).toEqual(['Increase']);
});

test('a quick tap on the adjacent control counts', async () => {
  const getPressedLabels = await renderControls();

  await tapAt('Save', 100);
  await tapAt('Delete', 144);

  expect(getPressedLabels()).toEqual(['Save', 'Delete']);
});

test('a tap at the same point counts after the timeout', async () => {
  const getPressedLabels = await renderControls();

  await tapAt('Save', 100);
  await advanceTime();
  await tapAt('Save', 100);

  expect(getPressedLabels()).toEqual(['Save', 'Save']);
});

test.each(['Increase', 'White'])('both taps count on the repeatable control %s', async (label) => {
  const getPressedLabels = await renderControls();

  await doubleTap(screen.getByLabelText(label));

  expect(getPressedLabels()).toEqual([label, label]);
});
