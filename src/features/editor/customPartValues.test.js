import { getSpecFields, isTypedField } from './customPartFields';
import { createCustomPart, createFormValues, validateName, validateSpec } from './customPartValues';
import { CATEGORIES } from '../../../redux/catalog/categories';
import { createCompleteParts, createCooler, createCpu, createPsu } from '../../../test/partFactories';
import { validateOptionalPriceText } from '../../components/builds/validatePriceText';
import { createI18n } from '../../infrastructure/i18n/createI18n';

const { t } = createI18n('en');

function getLargestValue(field) {
  if (isTypedField(field)) {
    return field.max;
  }
  const option = field.options?.at(-1) ?? 'AM4';
  return field.isMultiple ? [option] : option;
}

/** Returns `part` as the form saves it after `specValues` and `otherValues` were entered. */
function editPart(part, specValues, otherValues) {
  const values = createFormValues(part.category, part);
  return createCustomPart(
    part.category,
    { ...values, ...otherValues, specs: { ...values.specs, ...specValues } },
    part,
  );
}

test.each(CATEGORIES)('the largest values that the form of a %s accepts are kept', (category) => {
  const fields = getSpecFields(category).filter(({ name }) => name !== 'heightMm');
  const specs = Object.fromEntries(fields.map((field) => [field.name, getLargestValue(field)]));
  const part = { name: '🖥'.repeat(120), specs };

  expect(createCustomPart(category, createFormValues(category, part))).toMatchObject(part);
});

test.each(createCompleteParts())('correcting a $category keeps everything but the date of its price', (part) => {
  expect(editPart(part)).toEqual({ ...part, priceDate: null });
});

test('a spec that the form does not show is null in a new part', () => {
  const values = createFormValues('cpu', createCpu());

  expect(createCustomPart('cpu', values)).toMatchObject({ perfScore: null, specs: { maxPowerW: null } });
});

test.each(['650', '650W', '６５０ ｗ'])('the wattage %j is read as 650', (wattage) => {
  expect(editPart(createPsu(), { wattage }).specs.wattage).toBe(650);
});

test.each([
  ['', null],
  ['0', 0],
  ['1.8万', 18000],
])('the price %j is valid and read as %p', (price, priceJpy) => {
  expect(validateOptionalPriceText(t, price)).toBeNull();
  expect(editPart(createPsu(), {}, { price }).priceJpy).toBe(priceJpy);
});

test('a height typed before switching to a liquid cooler is dropped', () => {
  expect(editPart(createCooler({ heightMm: 160 }), { type: 'AIO' }).specs.heightMm).toBeNull();
});

test.each([
  ['180', true],
  ['200', false],
])('an estimated rating of 180 W that is saved as %s W has isTdpEstimated %p', (maxTdpW, expected) => {
  const cooler = createCooler({ maxTdpW: 180, isTdpEstimated: true });

  expect(editPart(cooler, { maxTdpW }).specs.isTdpEstimated).toBe(expected);
});

test.each([false, 0])('%j counts as a choice', (value) => {
  expect(validateSpec(t, { options: [value] }, value)).toBeNull();
});

test('a required choice cannot be left out', () => {
  expect(validateSpec(t, { options: ['ATX'] }, null)).toBe('Choose an option.');
});

test('a name of 121 characters is refused', () => {
  expect(validateName(t, 'a'.repeat(121))).toBe('Use 120 characters or fewer.');
});
