import { getUnitPriceJpy } from '../../../redux/builds/itemPrice';
import { CATEGORIES } from '../../../redux/catalog/categories';

// A custom part keeps its id when it is edited in a duplicate, so it is identified by its name and specs.
function getItemKey(item) {
  const { id, name, specs } = item.part;
  return JSON.stringify([item.isCustom ? [name, specs] : id, item.quantity, getUnitPriceJpy(item)]);
}

/** Returns one row a slot. A slot differs when its parts, quantities or prices do, whatever the order of the drives. */
export function compareSlots(builds) {
  return CATEGORIES.map((slot) => {
    const cells = builds.map((build) => ({ build, items: build.items.filter((item) => item.slot === slot) }));
    const cellKeys = cells.map(({ items }) => items.map(getItemKey).sort().join());
    return { slot, cells, hasDifference: new Set(cellKeys).size > 1 };
  });
}
