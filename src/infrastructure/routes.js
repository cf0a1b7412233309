/** Route names, each with its parameters. */
export const ROUTES = {
  tabs: 'Tabs', // { screen }: one of the four tabs below
  parts: 'Parts',
  builds: 'Builds',
  compare: 'Compare',
  settings: 'Settings',

  partDetail: 'PartDetail', // { partId, buildId?, itemPosition?, pickerPosition? }
  partPicker: 'PartPicker', // { buildId, slot, position, isCompatibleOnly? }
  customPart: 'CustomPart', // { buildId, slot, position, isEditing?, initialName? }
  editor: 'Editor', // { buildId }
  suggestion: 'Suggestion',
  fillBuild: 'FillBuild', // { buildId }
  upgrade: 'Upgrade', // { buildId }
  shoppingList: 'ShoppingList', // { buildId }
  pasteList: 'PasteList',
  about: 'About',
};
