/** "16GB×2枚組", "16G*2" and "16GB 2枚組" */
export const MEMORY_KIT_PATTERN = /\b(\d\d?) ?(?:gi?b|g|ギガ) ?(?:[x×*] ?([1248])(?![\d.])(?:枚組?)?|([1248])枚組?)/gi;

/** Shorthand of shops and builders, each with its replacement in the catalog's words. */
const NOTATIONS = [
  [/[®©]|\((?:tm|r)\)/gi, ' '],
  // Memory kits: also "2 x 16 GB" and "2x16GB". "VENTUS 2X 12G" is none.
  [MEMORY_KIT_PATTERN, ' $1GBx$2$3 '],
  [/(?<!(?:ventus|mech|inspire|shadow|windforce|oc)[ -])\b([1248]) ?[x×*] ?(\d\d?) ?gi?b?\b/gi, ' $2GBx$1 '],
  // Graphics cards: "1660s", "4070TiS", and "16GO" for an overclocked card of 16 GB
  [/((?:\b|[gr]tx)(?:16|20|40)[5-8]0(?: ?ti)?) ?s\b(?!-)/gi, '$1 SUPER'],
  [/\b(\d\d?)GO\b/gi, 'OC $1G'],
  // Short names of series
  [/虎徹 ?([234]|I{2,3})(?![\da-z,.万千個台])/gi, '虎徹 Mark $1'],
  [/\bNE(\d{3}) ?GOLD\b/gi, 'NeoECO Gold $1W'],
  [/\bO11D\b/gi, 'O11 Dynamic'],
  [/\bwi[ -]fi/gi, 'WiFi'],
];

export function expandNotations(text) {
  // NFKC would turn ™ into the letters TM.
  const normalizedText = text.replace(/™/g, ' ').normalize('NFKC');
  return NOTATIONS.reduce(
    (expandedText, [pattern, replacement]) => expandedText.replace(pattern, replacement),
    normalizedText,
  );
}
