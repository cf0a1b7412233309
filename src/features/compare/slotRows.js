import { getLineKey } from '../../../redux/builds/lineIdentity';
import { CATEGORIES } from '../../../redux/catalog/categories';

function createRow(titleKey, builds, getLines) {
  const cells = builds.map((build) => ({ build, lines: getLines(build) }));
  const cellKeys = cells.map(({ lines }) => lines.map(getLineKey).sort().join());
  return { titleKey, cells, hasDifference: new Set(cellKeys).size > 1 };
}

/**
 * Returns one row a slot, and one for the other items if a build has any.
 * A row differs when its products, quantities or prices do, whatever their order.
 */
export function createSlotRows(builds) {
  const rows = CATEGORIES.map((slot) =>
    createRow(`common.categories.${slot}`, builds, ({ items }) => items.filter((item) => item.slot === slot)),
  );
  if (builds.some(({ otherItems }) => otherItems.length > 0)) {
    rows.push(createRow('compare.parts.otherItems', builds, ({ otherItems }) => otherItems));
  }
  return rows;
}
