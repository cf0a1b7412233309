/** Returns the `title` and `subtitle` of the fixes that replace `item`. Only a drive needs its name to be identified. */
export function getGroupTitles(t, item, isAlternative) {
  const slotName = t(`checks.fixes.slotNames.${item.slot}`);
  return {
    title: t(isAlternative ? 'checks.fixes.orChange' : 'checks.fixes.change', { slotName }),
    subtitle: item.slot === 'storage' ? item.part.name : null,
  };
}
