/** Route names, each with its parameters. */
export const ROUTES = {
  tabs: 'Tabs', // { screen }: one of the four tabs below
  parts: 'Parts',
  builds: 'Builds',
  compare: 'Compare',
  settings: 'Settings',

  partDetail: 'PartDetail', // { partId, buildId?, itemPosition?, pickerPosition?, otherItemId? }
  // { buildId, slot, position, isCompatibleOnly?, solvesProblemCode?, otherItemId?, initialQuery?, initialPriceJpy? }
  partPicker: 'PartPicker',
  // { slot, initialName?, initialPriceJpy? }, and { buildId, position, isEditing?, otherItemId? } or { pasteLineKey }
  customPart: 'CustomPart',
  editor: 'Editor', // { buildId }
  suggestion: 'Suggestion',
  fillBuild: 'FillBuild', // { buildId }
  upgrade: 'Upgrade', // { buildId }
  shoppingList: 'ShoppingList', // { buildId }
  pasteList: 'PasteList', // { customChoice? }: the custom form's result, { lineKey, part }
  about: 'About',
};
