import { guessCategory } from './guessCategory';
import { findPrice } from './prices';
import { MEMORY_KIT_PATTERN } from '../../../../redux/search/expandNotations';

function joinPatterns(...patterns) {
  return new RegExp(patterns.map(({ source }) => source).join(''));
}

const OWNED_PATTERN =
  /(?:流用|手持ち?|所持済?み?|使い回し|既存)(?!しない|せず|不可|でき[なず])[品の]?|\b(?:already (?:own(?:ed)?|have)|owned|re-?used?)\b/i;
// "前のPCから流用" stays whole.
const OWNED_NOTE_PATTERN = new RegExp(`(?<![ぁ-ゖ])(?:${OWNED_PATTERN.source})`, 'i');
const QUANTITY_PATTERNS = [
  // "×2", but not the lanes of "Gen4 ×4" or the size "145×120×45"
  /(?<!(?:pci ?e?|gen) ?[\d.]{0,3} ?)(?:(?<!\d)|(?=. ?\d(?!\d)))[×✕✖*] ?([1-9]\d?)(?![\d.a-z×])[個台本枚]?/i,
  // The letter x is also in names ("Twin X2", "Kraken X63"), so it counts only where a name ends.
  joinPatterns(
    /(?<!(?:[Pp][Cc][Ii][Ee]?|[Gg]en) ?[\d.]{0,3}|twin|flare)/,
    /(?: x ?| X |(?<=[\dGT]B|[円()])[xX] ?|(?<=[GT]B) X)([1-9])/,
    /(?!\d| ?(?:スロット|レーン|接続))(?= *(?:$|[(),、=@¥]|[^ -~]|\d+,?\d+円))[個台本枚]?/,
  ),
  // "2個", but not the one package "3個パック"
  /(?<![a-z\d.-])([1-9]\d?) ?(?:[個台本枚点基]|セット|pcs\b)(?![組入付目]|パック|セット|搭載)/i,
  /(?:数量|個数|qty|quantity)[ :]*([1-9]\d?)\b/i,
  // "2x WD Blue"
  /^([1-9]) ?[x×](?: (?=\D)| ?(?=\d+ ?TB))/,
];
const REMARK_PATTERN = /(?: @|@(?=[^ -~])|※|←| \/\/|価格未登録| – No price).*$/;
const EMPTY_BRACKETS_PATTERN = /[([【] *[)\]】]/g;
const ENCLOSED_PATTERN = /^ ?[(「『]([^()]*)[)」』] ?$/;
const EDGE_PATTERN = /^[\s:,、;/=)\]】–—―-]+|[\s:,、;/=(【[…–—―-]+$/g;

export function isOwnedText(text) {
  return OWNED_PATTERN.test(text);
}

function findQuantity(text, category) {
  const isMemory = (category ?? guessCategory(text)) === 'memory';
  // The 2 of "16GB×2" counts the modules of one kit.
  const searchedText = isMemory ? text.replace(MEMORY_KIT_PATTERN, (kit) => '_'.repeat(kit.length)) : text;
  return QUANTITY_PATTERNS.map((pattern) => searchedText.match(pattern)).find(Boolean);
}

function cleanName(text) {
  return text
    .replace(OWNED_NOTE_PATTERN, '')
    .replace(REMARK_PATTERN, '')
    .replace(EMPTY_BRACKETS_PATTERN, '')
    .replace(/\s+/g, ' ')
    .replace(ENCLOSED_PATTERN, '$1')
    .replace(EDGE_PATTERN, '');
}

/** Parses the text of one item, whose label has `category`. `quantity` and `priceJpy` are null unless stated. */
export function readItemText(text, category = null) {
  const quantityMatch = findQuantity(text, category);
  const remainingText = quantityMatch
    ? `${text.slice(0, quantityMatch.index)} ${text.slice(quantityMatch.index + quantityMatch[0].length)}`
    : text;
  const { priceJpy, textBefore, textAfter } = findPrice(remainingText);
  return {
    // What follows a price is a shop or a remark, unless the line starts with the price.
    name: cleanName(textBefore) || (/[a-z\d]|[ァ-ヶ]{3}/i.test(textAfter) ? cleanName(textAfter) : ''),
    quantity: quantityMatch ? Number(quantityMatch[1]) : null,
    priceJpy,
    isOwned: isOwnedText(text),
  };
}
