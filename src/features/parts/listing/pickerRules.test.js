import { createPickerRules } from './pickerRules';
import { applyToggles } from './toggles';
import { createCpu, createItems, createMemory, createMotherboard } from '../../../../test/partFactories';

test('"Solves the problem" keeps a solution that needs a second change, and nothing else', () => {
  const am4Board = createMotherboard({ socket: 'AM4', memoryType: 'DDR4' });
  const am5Board = createMotherboard({ socket: 'AM5', memoryType: 'DDR5' });
  const items = createItems([createCpu({ socket: 'AM5' }), am4Board, createMemory({ type: 'DDR4' })]);

  const { toggles } = createPickerRules({ items, address: { slot: 'motherboard', position: 0 } }, 'socketMismatch');

  expect(applyToggles([am4Board, am5Board], toggles, ['solutionsOnly'])).toEqual([am5Board]);
});
