import { screen } from '@testing-library/react-native';

import { BUILD_NAME, pressMenuAction, renderEditor } from '../editorActions';
import { createCase, createCompleteParts, createCooler, createCpu } from '../partFactories';
import { openTab, pressControl, renderApp } from '../renderApp';

const VERDICT = 'Checks OK · 1 fit to confirm';

const liquidCooler = createCooler({ name: 'Liquid 420', type: 'AIO', heightMm: null, radiatorSizeMm: 420 });
const flatCase = createCase({ name: 'Flat case', radiatorSizesMm: null });

describe('a build with a 420 mm radiator in a case whose mounts are unknown', () => {
  const parts = createCompleteParts({ case: flatCase, cooler: liquidCooler });

  test('has a row in the editor that names the case, the missing figure and the known one', async () => {
    await renderEditor({ parts });

    expect(screen.getAllByText(VERDICT)).not.toHaveLength(0);
    expect(screen.getByText('Its radiator mounts are unknown.')).toBeOnTheScreen();
    expect(screen.getByText('This radiator is 420 mm.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Correct the specs: Flat case' })).toBeOnTheScreen();
  });

  test('has a fit to confirm in the Builds list and in Compare', async () => {
    await renderApp({
      parts,
      builds: [
        { name: BUILD_NAME, parts, inCompare: true },
        { name: 'Other PC', inCompare: true },
      ],
    });

    await openTab('Builds');
    expect(screen.getByText(VERDICT)).toBeOnTheScreen();

    await openTab('Compare');
    expect(screen.getByText('1 fit to confirm')).toBeOnTheScreen();
  });

  test('has a fit to confirm in both share texts', async () => {
    const { clipboard } = await renderEditor({ parts });
    await pressControl('Share');

    for (const formatTitle of ['Full', 'Short']) {
      await pressControl(new RegExp(formatTitle), 'radio');
      await pressControl('Copy');
    }

    expect(clipboard.copyText.mock.calls).toEqual([
      [expect.stringContaining(VERDICT)],
      [expect.stringContaining(VERDICT)],
    ]);
  });
});

describe('a 420 mm radiator for a build whose case has unknown mounts', () => {
  const parts = createCompleteParts({ case: flatCase, cooler: null });

  test('is marked in the picker, and its detail gives the verdict afterwards', async () => {
    await renderEditor({ parts, otherParts: [liquidCooler] });

    await pressControl(/^CPU cooler: (?!Not checked)/);
    expect(screen.getByText('Confirm the radiator mount')).toBeOnTheScreen();

    await pressControl(/^(?!Choose).*Liquid 420/);
    expect(screen.getByText(VERDICT)).toBeOnTheScreen();
  });

  test('is not said to fit by "Add to build"', async () => {
    await renderApp({ parts: [...parts, liquidCooler], builds: [{ name: BUILD_NAME, parts }] });
    await pressControl(/Liquid 420/);

    await pressControl('Add to build');

    expect(screen.getByText(VERDICT)).toBeOnTheScreen();
    expect(screen.queryByText('Fits this build')).not.toBeOnTheScreen();
  });
});

test('the picker warns of a CPU that takes away the only video output while the case slot is empty', async () => {
  const parts = createCompleteParts({ cpu: createCpu({ name: 'APU' }), gpu: null, case: null });
  await renderEditor({ parts, otherParts: [createCpu({ hasIgpu: false })] });

  await pressMenuAction('APU', 'Replace');

  expect(screen.getByText('No picture without a graphics card')).toBeOnTheScreen();
});
