import { screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { fillSlot, renderEditor } from '../../../test/editorActions';
import {
  createCase,
  createCompleteParts,
  createCooler,
  createCpu,
  createGpu,
  createMotherboard,
  createPsu,
  createStorage,
} from '../../../test/partFactories';
import { pressControl } from '../../../test/renderApp';

const am4Cpu = createCpu({ socket: 'AM4' });
const am5Motherboard = createMotherboard({ socket: 'AM5' });

test('compatible parts pass all five checks', async () => {
  await renderEditor({ parts: createCompleteParts() });

  expect(screen.getByText('5 of 5 passed')).toBeOnTheScreen();
});

test('a check icon scrolls to just above its explanation', async () => {
  await renderEditor({ parts: [createCpu()] });
  View.prototype.measureLayout.mockImplementationOnce((content, onMeasured) => onMeasured(0, 900));

  await pressControl('Case: Not checked');

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 804, animated: true });
});

test('a check explains itself on request', async () => {
  await renderEditor({ parts: [createCpu()] });

  await pressControl('About: CPU socket check');

  expect(screen.getByText(/The socket is where the CPU sits/)).toBeOnTheScreen();
});

test('the diagram names the slots with a problem', async () => {
  await renderEditor({ parts: [am4Cpu, am5Motherboard] });

  expect(screen.getByLabelText(/Needs attention: Motherboard, CPU\.$/)).toBeOnTheScreen();
});

test('the power bar splits the estimate into CPU, GPU and the rest, and shows the peak', async () => {
  await renderEditor({
    parts: [createCpu({ tdpW: 65, maxPowerW: 88 }), createGpu({ boardPowerW: 200 }), createPsu({ wattage: 650 })],
  });

  expect(
    screen.getByRole('img', {
      name: 'Estimated 315 of 650 watts: CPU 65, graphics card 200, other parts 50. Up to 338 watts at the CPU’s peak.',
    }),
  ).toBeOnTheScreen();
});

test('a conflict is listed as an advisory', async () => {
  await renderEditor({ parts: [createCooler({ heightMm: 160 }), createCase({ maxCoolerHeightMm: 75 })] });

  expect(screen.getByRole('heading', { name: 'The cooler is too tall: Conflict' })).toBeOnTheScreen();
});

test('an OK build says what it still needs', async () => {
  await renderEditor({ parts: createCompleteParts({ cpu: createCpu({ hasIgpu: false }), gpu: null }) });

  expect(screen.getAllByText('Checks OK · needs a graphics card')[0]).toBeOnTheScreen();
});

test('a missing-part advisory opens the picker of its slot', async () => {
  await renderEditor({ parts: createCompleteParts({ storage: null }), otherParts: [createStorage({ name: 'SSD' })] });

  await pressControl('Choose a drive');

  expect(screen.getByRole('button', { name: 'Choose SSD' })).toBeOnTheScreen();
});

test('a new failure is signalled by haptics', async () => {
  const { haptics } = await renderEditor({ parts: [am4Cpu], otherParts: [am5Motherboard] });

  await fillSlot('Motherboard', am5Motherboard);

  expect(haptics.signalFailure).toHaveBeenCalledTimes(1);
});

test('a failure that the build opened with is not signalled', async () => {
  const { haptics } = await renderEditor({ parts: [am4Cpu, am5Motherboard] });

  expect(haptics.signalFailure).not.toHaveBeenCalled();
});
