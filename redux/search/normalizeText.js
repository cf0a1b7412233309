const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;
const SMALL_KANA = 'ァィゥェォッャュョ';
const LARGE_KANA = 'アイウエオツヤユヨ';
const B_ROW_KANA_BY_VOWEL = { ァ: 'ハ', ィ: 'ヒ', '': 'フ', ェ: 'ヘ', ォ: 'ホ' };

const NON_ASCII_PATTERN = /[^ -~]/;
const DECIMAL_POINT_PATTERN = /(\d)\.(?=\d)/g;
// ー is in no word: it is either a long vowel or a mistyped hyphen.
const WORD_PATTERN = /[a-z\d]+|[ァ-ヺ\u3099\u309A々一-鿿]+/g;

// Voicing marks stay decomposed, so ライセ, which a flick keyboard passes through, is a prefix of ライゼン.
function foldSpellingVariants(text) {
  return text
    .normalize('NFKD')
    .replace(/×/g, 'x')
    .replace(/[ぁ-ゖ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET))
    .replace(/ウ\u3099([ァィェォ]?)/g, (_, vowel) => `${B_ROW_KANA_BY_VOWEL[vowel]}\u3099`)
    .replace(/[ァィゥェォッャュョ]/g, (kana) => LARGE_KANA[SMALL_KANA.indexOf(kana)])
    .replace(/([エケセテネヘメレ][\u3099\u309A]?)イ|([オコソトノホモヨロ][\u3099\u309A]?)ウ/g, '$1$2');
}

export function isAscii(text) {
  return !NON_ASCII_PATTERN.test(text);
}

export function hasDigit(text) {
  return /\d/.test(text);
}

export function isNumber(text) {
  return /^\d+$/.test(text);
}

/** Returns `text` without differences of case, width, kana script or long vowels. */
export function foldText(text) {
  return (isAscii(text) ? text : foldSpellingVariants(text)).toLowerCase();
}

export function getNormalizedWords(text) {
  return foldText(text).replace(DECIMAL_POINT_PATTERN, '$1').match(WORD_PATTERN) ?? [];
}

/** Returns the normalized words of `text`, concatenated: "G.SKILL" and "ｇ skill" both give "gskill". */
export function normalizeText(text) {
  return getNormalizedWords(text).join('');
}
