import { screen } from '@testing-library/react-native';

import { pressMenuAction, renderEditor, replacePart } from '../../../test/editorActions';
import { createCpu } from '../../../test/partFactories';
import { pressControl } from '../../../test/renderApp';

const cpu = createCpu({ name: 'Old chip' });

test('Undo after a replacement in the picker restores the part with its entered price', async () => {
  const newCpu = createCpu();
  await renderEditor({ parts: [cpu], otherParts: [newCpu], priceOverrides: { cpu: 39800 } });
  await replacePart(cpu, newCpu);

  await pressControl('Undo');

  expect(screen.getByRole('button', { name: 'CPU: Old chip, ¥39,800, Your price' })).toBeOnTheScreen();
});

test('a removal whose write failed says so, and still offers Undo', async () => {
  const { storage } = await renderEditor({ parts: [cpu] });
  storage.failWrites();

  await pressMenuAction(cpu.name, 'Remove from build');

  expect(screen.getByText('This change isn’t saved yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});
