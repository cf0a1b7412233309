// `line` is an item, of which only `{ slot, position }` is read, or an other item, of which only `id` is.
import { updateItem } from './buildItems';
import { getCurrentPart } from './currentPart';
import { editBuild } from './editBuild';
import { MAX_OTHER_ITEM_COUNT, MAX_SHOP_NOTE_LENGTH } from './limits';
import { changeOtherItem, createOtherItem } from './storedItems';
import { addPurchase, changeOwned, changePrice, changeQuantity, removeLastPurchase } from './storedLines';
import { truncateText } from './userText';
import { selectPartsById } from '../catalog/selectors';

function editLine(buildId, line, applyEdit) {
  return editBuild(buildId, ({ items, otherItems }) =>
    line.slot
      ? { items: updateItem(items, line, applyEdit) }
      : { otherItems: otherItems.map((otherItem) => (otherItem.id === line.id ? applyEdit(otherItem) : otherItem)) },
  );
}

export function setQuantity({ buildId, line, quantity }) {
  return editLine(buildId, line, (storedLine) => changeQuantity(storedLine, quantity));
}

/** `priceJpy` is per unit. 0 marks the line as owned, and null removes the entered price. */
export function setLinePrice({ buildId, line, priceJpy }) {
  return editLine(buildId, line, (storedLine) => changePrice(storedLine, priceJpy));
}

export function setOwned({ buildId, line, isOwned }) {
  return editLine(buildId, line, (storedLine) => changeOwned(storedLine, isOwned));
}

/** Ticking records the units to buy as a purchase, and unticking removes the last purchase. */
export function setBought({ buildId, line, isBought }) {
  return (dispatch, getState) => {
    const partsById = selectPartsById(getState());
    const getReferencePriceJpy = (storedLine) =>
      storedLine.slot ? getCurrentPart(storedLine, partsById).priceJpy : null;
    dispatch(
      editLine(buildId, line, (storedLine) =>
        isBought ? addPurchase(storedLine, getReferencePriceJpy(storedLine)) : removeLastPurchase(storedLine),
      ),
    );
  };
}

export function setShopNote({ buildId, line, shopNote }) {
  return editLine(buildId, line, (storedLine) => ({
    ...storedLine,
    shopNote: truncateText(shopNote, MAX_SHOP_NOTE_LENGTH),
  }));
}

/** `fields` are `{ name, priceJpy?, quantity?, uncheckedCategory? }`. Does nothing at MAX_OTHER_ITEM_COUNT. */
export function addOtherItem({ buildId, ...fields }) {
  return editBuild(buildId, ({ otherItems }, { idGenerator }) =>
    otherItems.length < MAX_OTHER_ITEM_COUNT
      ? { otherItems: [...otherItems, createOtherItem({ ...fields, id: idGenerator.generateId() })] }
      : {},
  );
}

/** `fields` are `{ name, priceJpy, quantity }`. */
export function updateOtherItem({ buildId, line, ...fields }) {
  return editLine(buildId, line, (otherItem) => changeOtherItem(otherItem, fields));
}

export function removeOtherItem({ buildId, line }) {
  return editBuild(buildId, ({ otherItems }) => ({ otherItems: otherItems.filter(({ id }) => id !== line.id) }));
}
