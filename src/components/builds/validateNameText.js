import { validateName } from '../../../redux/builds/userText';

/** Returns the error message for a typed name of at most `maxLength` code points, or null. */
export function validateNameText(t, text, maxLength) {
  const errorCode = validateName(text, maxLength);
  return errorCode && t(`builds.rename.errors.${errorCode}`, { limit: maxLength });
}
