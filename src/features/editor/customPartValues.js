import { getAllSpecFields, getSpecFields, isTypedField } from './customPartFields';
import { parseInteger, parseYen } from '../../infrastructure/parseNumber';

// In the form, a typed field holds text, and a chosen field holds null until something is chosen.

// Code points; the stored format allows twice as many UTF-16 code units.
const MAX_NAME_LENGTH = 60;

function isBlank(value) {
  return value === null || String(value).trim() === '';
}

/** Accepts the number with or without its unit: "650", "650W", "６５０ ｗ". */
function parseSpecText(field, text) {
  const unitPattern = new RegExp(`${field.unit ?? ''}\\s*$`, 'i');
  return parseInteger(text.normalize('NFKC').replace(unitPattern, ''));
}

/** Returns the form's values for `part`, or blank ones with `initialName` when there is no part yet. */
export function createFormValues(category, part, initialName = '') {
  const specEntries = getAllSpecFields(category).map((field) => {
    const value = part?.specs[field.name] ?? null;
    return [field.name, isTypedField(field) ? String(value ?? '') : value];
  });
  return {
    name: part?.name ?? initialName,
    price: String(part?.priceJpy ?? ''),
    specs: Object.fromEntries(specEntries),
  };
}

/** Returns the custom part that valid form values describe. */
export function createCustomPart(category, { name, price, specs }) {
  const specEntries = getSpecFields(category, specs).map((field) => {
    const value = specs[field.name];
    return [field.name, isTypedField(field) ? parseSpecText(field, value) : value];
  });
  return { category, name: name.trim(), priceJpy: parseYen(price), specs: Object.fromEntries(specEntries) };
}

/** Returns an error message, or null. */
export function validateName(t, text) {
  if (isBlank(text)) {
    return t('builds.rename.errors.empty');
  }
  return [...text.trim()].length > MAX_NAME_LENGTH
    ? t('builds.rename.errors.tooLong', { limit: MAX_NAME_LENGTH })
    : null;
}

/** Returns an error message, or null. */
export function validateSpec(t, field, value) {
  if (isBlank(value) && field.isOptional) {
    return null;
  }
  if (!isTypedField(field)) {
    return isBlank(value) ? t('customPart.errors.choiceRequired') : null;
  }
  const number = parseSpecText(field, value);
  const isInRange = number !== null && number >= field.min && number <= field.max;
  return isInRange ? null : t('customPart.errors.outOfRange', { min: field.min, max: field.max });
}
