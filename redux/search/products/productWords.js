// The kinds of normalized words that a product's text holds beside the words of its name.

function createWordSet(text) {
  return new Set(text.trim().split(/\s+/));
}

/** Descriptions that are read as one token, so that their pieces cannot be taken for words of a name. */
export const DESCRIPTION_PATTERNS = [
  /\d+(?:\.\d+)? ?(?:ghz|cfm|rpm|dba?|mb\/s|gb\/s|gbps|mb|mm|cm|bit|nm|v|inch)\b/,
  /[23]\.5(?:"|型)?(?![\d.])/,
  /(?:\d+|dual|quad|six|hexa|eight|octa)[ -]?(?:cores?|threads?)\b|\d+c ?\/? ?\d+t\b/,
  /\d+(?:st|nd|rd|th)[ -]gen(?:eration)?\b/,
  /\d+(?=コア|スレツト|世代|年|インチ|枚|本|台|個)/,
  /(?:socket ?)?(?:lga ?\d{4}|am[45])\b/,
  /m\.2(?:[ -]?(?:type ?)?22\d\d)?\b|22(?:30|42|80)\b/,
  /pci[ -]?(?:express|exp|e)(?:[ -]?(?:gen ?)?[345](?:\.\d)?)?(?: ?x ?\d\d?)?\b|gen ?[345](?:\.0)?(?: ?x ?4)?\b/,
  /sata ?(?:iii|3(?:\.0)?|6 ?gb?(?:\/s|ps)?|600)\b|(?:3d |v-)nand\b|solid state\b/,
  /80 ?(?:plus\b|\+)|atx ?(?:12v|3(?:\.\d)?)\b|12v(?:hpwr|-2x6)\b/,
  /(?:micro|mini|m|e)[ -]?[ai]tx\b|(?:mid|middle|mini|full)[ -]tower\b|power supply\b/,
  /\d{3}[ -]?pin\b/,
  /with (?:wraith \w+|radeon(?: vega)? graphics)\b|radeon graphics\b/,
  /rev\.? ?1\.[\dx]\b|\(ms-\w{4}\)|w\/(?:o\b)?/,
  /co\.,? ltd\b/,
  // The stock numbers that end Amazon Japan's titles
  /(?:mb|vd|cs|ps|fn|mm|hd|sp)\d{4}$/,
];

/** Words that describe a kind of product, its packaging or its sale, and so rule no product out. */
export const NOISE_WORDS = createWordSet(`
  amd intel nvidia geforce radeon cpu gpu apu processor motherboard mainboard mobo board chipset memory ram dram sdram
  dimm udimm module modules kit channel desktop graphics graphic video vga card vram gddr5 gddr6 gddr6x gddr7 lhr ssd
  hdd nvme sata drive disk hard internal nas tlc qlc cmr smr psu unit modular full fully semi non certified cybenetics
  bronze gold platinum titanium atx itx sfx case chassis tower computer pc cooler cooling liquid water air aio fan
  bearing sleeve rifle ball fluid dynamic gaming series edition version model type xmp expo ecc unbuffered unlocked
  box boxed bulk tray oem retail tg tempered glass window htpc inc corp corporation
  technology microsystems international mpk wof jp ec eu kr na uk us ww csm casefan caviar compute new used refurbished amazon newegg tsukumo dospara sofmap ark ebay
  yodobashi joshin rakuten yahoo mercari aliexpress micron the with for and from at in on of by to or is my it was
`);

export const COLOR_WORDS = createWordSet(`
  black white gray silver red blue green purple pink yellow orange brown beige gold snow charcoal chalk
`);

const COLORS_BY_SHADE = { snow: 'white', chalk: 'white', charcoal: 'black' };

/** The noise words that name a series in some categories: Pop Air, O11 Dynamic, DOMINATOR PLATINUM. */
const SERIES_WORDS_BY_CATEGORY = {
  case: createWordSet('air dynamic'),
  gpu: createWordSet('itx'),
  memory: createWordSet('platinum titanium'),
  motherboard: createWordSet('titanium'),
};

const OPTIONAL_WORDS = createWordSet('edition with series matte chromax geforce radeon');
const OPTIONAL_WORDS_BY_CATEGORY = {
  case: createWordSet('tg solid light dark tint window clear'),
  psu: createWordSet('80 85 88 90'),
  storage: createWordSet('ssd hdd sata nvme 5400rpm 7200rpm'),
};

/** The words that follow the number of a graphics chip. */
export const CHIP_SUFFIXES = createWordSet('ti super xt xtx gre');
const CPU_VARIANT_WORDS = createWordSet('af plus pro');
const VARIANT_WORDS = createWordSet(`
  oc pro plus max evo se ii iii wifi rgb argb elite mini nano ultra lite slim xl digital heatsink
`);

/** Words within a name that builders leave out, and that follow from its other words. */
export const BRAND_WORDS = createWordSet('gaming pg rog strix tuf rtx gtx rx speedster overclocking triple fan icue');
export const YEAR_PATTERN = /^20[12]\d$/;

/** WD Blue is a series of drives, and Gold and Silver are grades of power supplies. */
export function isColorWord(word, category) {
  const isGrade = category === 'psu' && (word === 'gold' || word === 'silver');
  return COLOR_WORDS.has(word) && category !== 'storage' && !isGrade;
}

/** Tells whether a name without `word` still names the same product, apart from its color or finish. */
export function isOptionalWord(word, category) {
  return (
    isColorWord(word, category) || OPTIONAL_WORDS.has(word) || Boolean(OPTIONAL_WORDS_BY_CATEGORY[category]?.has(word))
  );
}

/** Tells whether `word` makes another product of a name, wherever in the text it stands. */
export function isVariantWord(word, category) {
  return category === 'cpu'
    ? CPU_VARIANT_WORDS.has(word)
    : VARIANT_WORDS.has(word) || (category === 'gpu' && CHIP_SUFFIXES.has(word));
}

export function isModelNumber(word) {
  return /\d{3}/.test(word);
}

export function getColor(colorWord) {
  return COLORS_BY_SHADE[colorWord] ?? colorWord;
}

export function isSeriesWord(noiseWord, category) {
  return Boolean(SERIES_WORDS_BY_CATEGORY[category]?.has(noiseWord));
}

/** Spellings that are equivalent within a product's name, and too ambiguous to be aliases of the search. */
const EQUIVALENT_WORD_GROUPS = [
  ['2', 'ii'],
  ['3', 'iii'],
  ['4', 'iv'],
  ['mark2', 'markii', 'mk2', 'mkii'],
  ['mark3', 'markiii', 'mk3', 'mkiii'],
  ['mark4', 'markiv', 'mk4', 'mkiv'],
  ['ddr4', 'd4'],
  ['white', 'wh'],
  ['black', 'bk'],
  ['westerndigital', 'wd'],
  ['challenger', 'cl'],
  ['foundersedition', 'fe'],
  ['peerlessassassin', 'pa'],
  ['phantomgaming', 'pg'],
  ['steellegend', 'sl'],
];

export const EQUIVALENTS_BY_WORD = new Map(
  EQUIVALENT_WORD_GROUPS.flatMap((words) => words.map((word) => [word, words.filter((other) => other !== word)])),
);
