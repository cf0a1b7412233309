import times from 'lodash/times';

import { addOtherItem, removeOtherItem, setBought, setLinePrice, setOwned, setQuantity } from './lineThunks';
import { deleteBuild, removeItem, setPart } from './thunks';
import { recordEdit, undoEdit } from './undo';
import { createCpu, createGpu, createMemory, createStorage } from '../../test/partFactories';
import { launchWithBuild } from '../../test/savedBuildsStore';

const CPU = { slot: 'cpu', position: 0 };
const MEMORY = { slot: 'memory', position: 0 };

async function launchWithRecorder(contents) {
  const build = await launchWithBuild(contents);
  const { store, buildId } = build;
  return {
    ...build,
    record: (createThunk, params) => store.dispatch(recordEdit(buildId, createThunk({ buildId, ...params }))),
    undo: (edit) => store.dispatch(undoEdit(edit)),
  };
}

test.each([
  ['filling an empty slot', setPart, { part: createGpu() }],
  ['entering a price', setLinePrice, { line: CPU, priceJpy: 100 }],
])('recordEdit returns null for %s', async (_, createThunk, params) => {
  const { record } = await launchWithRecorder({ parts: [createCpu()] });

  expect(record(createThunk, params)).toBeNull();
});

test('recordEdit names the replaced part', async () => {
  const { record } = await launchWithRecorder({ parts: [createCpu({ name: 'Old chip' })] });

  expect(record(setPart, { part: createCpu() })).toMatchObject({ name: 'Old chip', kind: 'replaced' });
});

describe('undoEdit', () => {
  test.each([
    ['unticking it', setBought, { isBought: false }],
    ['marking it as owned', setOwned, { isOwned: true }],
    ['unmarking its owned kit', setOwned, { isOwned: false }],
    ['removing its bought kit', setQuantity, { quantity: 1 }],
    ['clearing its price', setLinePrice, { priceJpy: null }],
  ])('restores a partly owned, bought line after %s', async (_, createThunk, params) => {
    const { record, edit, undo, getLines } = await launchWithRecorder({
      items: [{ part: createMemory(), priceOverrideJpy: 0 }],
    });
    edit(setQuantity, { line: MEMORY, quantity: 2 });
    edit(setLinePrice, { line: MEMORY, priceJpy: 9000 });
    edit(setBought, { line: MEMORY, isBought: true });
    const expectedLines = getLines();

    undo(record(createThunk, { line: MEMORY, ...params }));

    expect(getLines()).toEqual(expectedLines);
  });

  test('keeps a later edit of another slot', async () => {
    const [cpu, gpu] = [createCpu(), createGpu()];
    const { record, edit, undo, getLines } = await launchWithRecorder({ parts: [cpu] });
    const removal = record(removeItem, CPU);
    edit(setPart, { part: gpu });

    undo(removal);

    expect(getLines().map((line) => line.part)).toEqual([cpu, gpu]);
  });

  test('puts a drive back at its position, before one that was added since', async () => {
    const drives = times(3, () => createStorage());
    const { record, edit, undo, getLines } = await launchWithRecorder({ parts: drives.slice(0, 2) });
    const removal = record(removeItem, { slot: 'storage', position: 0 });
    edit(setPart, { part: drives[2] });

    undo(removal);

    expect(getLines().map((line) => line.part)).toEqual(drives);
  });

  test('refuses to overwrite a part that has filled the slot since', async () => {
    const laterCpu = createCpu();
    const { record, edit, undo, getLines } = await launchWithRecorder({ parts: [createCpu()] });
    const removal = record(removeItem, CPU);
    edit(setPart, { part: laterCpu });

    expect(undo(removal)).toBe(false);
    expect(getLines()).toMatchObject([{ part: laterCpu }]);
  });

  test('refuses to exceed the limit of other items', async () => {
    const otherItems = times(20, () => ({ name: 'Cable' }));
    const { record, edit, undo, getLines } = await launchWithRecorder({ otherItems });
    const removal = record(removeOtherItem, { line: getLines()[0] });
    edit(addOtherItem, { name: 'Windows' });

    expect(undo(removal)).toBe(false);
  });

  test('does not bring a deleted build back', async () => {
    const { store, buildId, record, undo } = await launchWithRecorder({ parts: [createCpu()] });
    const removal = record(removeItem, CPU);
    store.dispatch(deleteBuild(buildId));

    expect(undo(removal)).toBe(false);
  });
});
