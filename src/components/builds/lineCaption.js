/** Returns "CPU · AMD", or null for an other item without a category. */
export function getLineCaption(t, { part, uncheckedCategory }) {
  const category = part?.category ?? uncheckedCategory;
  return category ? [t(`common.categories.${category}`), part?.maker].filter(Boolean).join(' · ') : null;
}
