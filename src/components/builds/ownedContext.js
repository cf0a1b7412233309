import { findPresetKey } from './itemIcons';

/** Returns the translation `context` of a line's "Already own" texts. Shipping at ¥0 is free, not owned. */
export function getOwnedContext(t, line) {
  return !line.part && findPresetKey(t, line.name) === 'shipping' ? 'free' : undefined;
}
