const PART_PALETTES = {
  black: { body: '#2B323E', panel: '#39424F', edge: '#566274', recess: '#11141A', blade: '#5B6779', label: '#B9C3D1' },
  white: { body: '#DCE2EB', panel: '#F3F6FA', edge: '#FFFFFF', recess: '#8E9AAC', blade: '#F3F6FA', label: '#465163' },
};

/** For a part that is neither black nor white: the words of a product name that give its color. */
const NAMED_COLORS = [
  { pattern: /\b(silver|gr[ae]y|smoke)\b/i, color: '#9AA5B5' },
  { pattern: /\b(blue|teal)\b/i, color: '#5E93CF' },
  { pattern: /\b(green|mint|jade|olive)\b/i, color: '#6FA784' },
  { pattern: /\b(pink|purple|lilac)\b/i, color: '#CF94C4' },
  { pattern: /\bred\b/i, color: '#C9565A' },
  { pattern: /\b(beige|brown|bronze|gold|yellow)\b/i, color: '#C7AE84' },
];

export const platformColors = { amd: '#FF9F6B', intel: '#6CB8FF' };

/** Colors that do not depend on the part's `color`. */
export const materialColors = {
  metal: '#B9C3D1',
  metalEdge: '#E4EAF2',
  darkMetal: '#8793A4',
  engraving: '#262D38',
  faintEngraving: '#465163',
  contact: '#D9B566',
  copper: '#C98B5E',
  circuitBoard: '#1E4A44',
  circuitBoardEdge: '#2F6D64',
  sticker: '#11141A',
  stickerText: '#E8EDF4',
  caseInterior: '#0E1116',
  caseTray: '#232A35',
  reflection: '#FFFFFF',
};

/** Returns the palette for a part's `color`. Every value but 'white' is drawn in black. */
export function getPalette(color) {
  return color === 'white' ? PART_PALETTES.white : PART_PALETTES.black;
}

/** As `getPalette`, but the housing of a part whose `color` is 'other' takes the color in its name, or gray. */
export function getPartPalette({ color, name }) {
  if (color !== 'other') {
    return getPalette(color);
  }
  const namedColor = NAMED_COLORS.find(({ pattern }) => pattern.test(name)) ?? NAMED_COLORS[0];
  return { ...PART_PALETTES.black, panel: namedColor.color, label: materialColors.engraving };
}
