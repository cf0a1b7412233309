const DIGIT_COUNT = 10;
const KATAKANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

// The unvoiced, full-size hiragana of each vowel.
const KANA_BY_VOWEL = [
  'あかさたなはまやらわ',
  'いきしちにひみり',
  'うくすつぬふむゆる',
  'えけせてねへめれ',
  'おこそとのほもよろを',
];

function shiftCharacter(character, offset) {
  return String.fromCharCode(character.charCodeAt(0) + offset);
}

/** As in a dictionary: voicing marks and size do not count, and ー is the preceding vowel. Expects NFKD text. */
function foldKana(text) {
  return text
    .replace(/[\u3099\u309a]/g, '')
    .replace(/[ァ-ン]/g, (kana) => shiftCharacter(kana, -KATAKANA_OFFSET))
    .replace(/[ぁぃぅぇぉっゃゅょゎ]/g, (kana) => shiftCharacter(kana, 1))
    .replace(/(.)ー/g, (match, kana) => kana + (KANA_BY_VOWEL.find((row) => row.includes(kana))?.[0] ?? 'ー'));
}

/**
 * Returns a key that sorts names regardless of case and width, kana of both scripts in あいうえお order, and numbers
 * by value: "Build 2" before "Build 10", and "¥200,000" before "¥1,500,000".
 */
export function getNameSortKey(name) {
  return foldKana(name.normalize('NFKD').toLowerCase()).replace(/\d+(,\d{3}(?!\d))*/g, (number) =>
    number.replaceAll(',', '').padStart(DIGIT_COUNT, '0'),
  );
}
