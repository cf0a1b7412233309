import { getCheckedPartsText } from './checkedPartsText';
import { createCpu, createItems, createMemory, createMotherboard, createPsu } from '../../../../../test/partFactories';
import { createI18n } from '../../../../infrastructure/i18n/createI18n';

const { t } = createI18n('en');
const cpu = createCpu({ name: 'Ryzen 7' });

test('names the only part that shares a rule with the slot', () => {
  expect(getCheckedPartsText(t, createItems([cpu, createPsu()]), 'motherboard')).toBe('Checked against Ryzen 7');
});

test('names the build when several parts share a rule with the slot', () => {
  expect(getCheckedPartsText(t, createItems([cpu, createMemory()]), 'motherboard')).toBe('Checked against your build');
});

test('does not count the part that is being replaced', () => {
  expect(getCheckedPartsText(t, createItems([createMotherboard()]), 'motherboard')).toBeNull();
});

test.each(['gpu', 'storage'])('claims no check of the %s slot against a CPU while there is no PSU', (slot) => {
  expect(getCheckedPartsText(t, createItems([cpu]), slot)).toBeNull();
});
