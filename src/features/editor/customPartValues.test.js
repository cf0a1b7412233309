import { getSpecFields, isTypedField } from './customPartFields';
import { createCustomPart, createFormValues, validateName, validateSpec } from './customPartValues';
import { zStoredPart } from '../../../redux/builds/storedPart';
import { CATEGORIES } from '../../../redux/catalog/categories';
import { createI18n } from '../../infrastructure/i18n/createI18n';

const { t } = createI18n('en');

function getLargestValue(field) {
  if (isTypedField(field)) {
    return String(field.max);
  }
  const option = field.isSocket ? 'AM4' : field.options.at(-1);
  return field.isMultiple ? [option] : option;
}

test.each(CATEGORIES)('the required fields of a custom %s make a part that can be stored', (category) => {
  const { specs } = createFormValues(category, null);
  for (const field of getSpecFields(category).filter(({ isOptional }) => !isOptional)) {
    specs[field.name] = getLargestValue(field);
  }

  const part = createCustomPart(category, { name: '🖥'.repeat(60), price: '0', specs });

  expect(zStoredPart.safeParse({ ...part, id: 'custom' }).error).toBeUndefined();
});

test.each(['650', '650W', '６５０ ｗ'])('the wattage %j is read as 650', (wattage) => {
  const part = createCustomPart('psu', { name: 'PSU', price: '0', specs: { formFactor: 'ATX', wattage } });

  expect(part.specs.wattage).toBe(650);
});

test('a height typed before switching to a liquid cooler is dropped', () => {
  const specs = { type: 'AIO', sockets: ['AM5'], maxTdpW: '250', heightMm: '160', radiatorSizeMm: 240 };

  expect(createCustomPart('cooler', { name: 'Cooler', price: '0', specs }).specs).not.toHaveProperty('heightMm');
});

test.each([false, 0])('%j counts as a choice', (value) => {
  expect(validateSpec(t, { options: [value] }, value)).toBeNull();
});

test('a required choice cannot be left out', () => {
  expect(validateSpec(t, { options: ['ATX'] }, null)).toBe('Choose an option.');
});

test('a name of 61 characters is refused', () => {
  expect(validateName(t, 'a'.repeat(61))).toBe('Use 60 characters or fewer.');
});
