import { createPickerRules } from './pickerRules';
import { applyToggles } from './toggles';
import {
  createCompleteParts,
  createCpu,
  createItems,
  createMemory,
  createMotherboard,
} from '../../../../test/partFactories';

test('"Solves the problem" keeps a solution that needs a second change, and nothing else', () => {
  const am4Board = createMotherboard({ socket: 'AM4', memoryType: 'DDR4' });
  const am5Board = createMotherboard({ socket: 'AM5', memoryType: 'DDR5' });
  const items = createItems([createCpu({ socket: 'AM5' }), am4Board, createMemory({ type: 'DDR4' })]);

  const { toggles } = createPickerRules({ items, address: { slot: 'motherboard', position: 0 } }, 'socketMismatch');

  expect(applyToggles([am4Board, am5Board], toggles, ['solutionsOnly'])).toEqual([am5Board]);
});

test('a CPU that may lack a cooler is a confirmed fit when an unchecked line names a cooler', () => {
  const items = createItems(createCompleteParts({ cooler: null }));
  const cpus = [createCpu({ includesCooler: null }), createCpu({ includesCooler: true })];
  const orderCpus = (otherItems) =>
    createPickerRules({ items, otherItems, address: { slot: 'cpu', position: 0 } }).reorderParts(cpus, true);

  expect(orderCpus([])).toEqual([cpus[1], cpus[0]]);
  expect(orderCpus([{ uncheckedCategory: 'cooler' }])).toEqual(cpus);
});
