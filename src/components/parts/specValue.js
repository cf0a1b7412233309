import { SPEC_TABLE } from './specTable';

/** Returns a non-null spec `value` with its unit. For a list spec, `value` may be the list or one element. */
export function formatSpecValue(t, category, specName, value) {
  return SPEC_TABLE[category][specName](t, value);
}
