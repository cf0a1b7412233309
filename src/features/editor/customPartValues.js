import { getSpecFields, isFieldApplicable, isTypedField } from './customPartFields';
import { zStoredPart } from '../../../redux/builds/storedPart';
import { validateNameText } from '../../components/builds/validateNameText';
import { parseInteger, parseYen } from '../../infrastructure/parseNumber';

// In the form, a typed field holds text, and a chosen field holds null until something is chosen.

// The limit of a catalog part's name, in code points.
const MAX_NAME_LENGTH = 120;

// `setCustomPart` and `createBuild` replace it with a generated id.
const UNSAVED_PART_ID = 'unsaved';

function isBlank(value) {
  return value === null || (typeof value === 'string' && value.trim() === '');
}

/** Accepts the number with or without its unit: "650", "650W", "６５０ ｗ". */
function parseSpecText(field, text) {
  const unitPattern = new RegExp(`${field.unit ?? ''}\\s*$`, 'i');
  return parseInteger(text.normalize('NFKC').replace(unitPattern, ''));
}

function parseSpecValue(field, specs) {
  if (!isFieldApplicable(field, specs)) {
    return null;
  }
  return isTypedField(field) ? parseSpecText(field, specs[field.name]) : specs[field.name];
}

/** Returns the form's values. What is left out is blank. */
export function createFormValues(category, { name = '', priceJpy = null, specs = {} }) {
  const specEntries = getSpecFields(category).map((field) => {
    const value = specs[field.name] ?? null;
    return [field.name, isTypedField(field) ? String(value ?? '') : value];
  });
  return { name, price: String(priceJpy ?? ''), specs: Object.fromEntries(specEntries) };
}

/**
 * Returns the whole part that valid form values describe. What the form does not show comes from `editedPart`, or is
 * null. A blank price is unknown, and 0 means "Already own".
 */
export function createCustomPart(category, { name, price, specs: specValues }, editedPart) {
  const specEntries = getSpecFields(category).map((field) => [field.name, parseSpecValue(field, specValues)]);
  const specs = { ...editedPart?.specs, ...Object.fromEntries(specEntries) };
  if (specs.isTdpEstimated && specs.maxTdpW !== editedPart.specs.maxTdpW) {
    specs.isTdpEstimated = false;
  }
  const part = zStoredPart.parse({
    id: UNSAVED_PART_ID,
    ...editedPart,
    category,
    name: name.trim(),
    priceDate: null,
    specs,
  });
  return { ...part, priceJpy: parseYen(price) };
}

// Each validate function returns an error message, or null.

export function validateName(t, text) {
  return validateNameText(t, text, MAX_NAME_LENGTH);
}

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
