import { guessCategory } from './guessCategory';
import { getLabelCategory } from './labels';
import { findPrice } from './prices';
import { MEMORY_KIT_PATTERN } from '../../../../redux/search/expandNotations';

function joinPatterns(...patterns) {
  return new RegExp(patterns.map(({ source }) => source).join(''));
}

const OWNED_PATTERN =
  /(?:流用|手持ち?|所持済?み?|使い(?:回|まわ)し|既存|再利用|持ってい?る|今使ってい?る(?:もの|やつ)?|今の(?:もの|やつ)?を使う|(?:もら|貰)い(?:もの|物))(?!しない|しません|せず|は?不可|でき(?:[なず]|ません))[品の]?|\b(?:already (?:own(?:ed)?|have)|owned|re-?used?)\b/i;
const TOPIC_CLAUSE_PATTERN = /([^\s()※、。]{1,12})は[^()、。]*/g;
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
  // "2個", but not the one package "3個パック" or the unit price "1個980円"
  /(?<![a-z\d.-])(?!1[個台本枚][¥\d])([1-9]\d?) ?(?:[個台本枚点基]|セット|pcs\b)(?![組入付目口]|パック|セット|搭載|あたり)/i,
  /(?:数量|個数|qty|quantity)[ :]*([1-9]\d?)\b/i,
  // "2x WD Blue"
  /^([1-9]) ?[x×](?: (?=\D)| ?(?=\d+ ?TB))/,
];
const REMARK_PATTERN = /(?: @|@(?=[^ -~])|※|←| \/\/|価格未登録| – No price).*$/;
// A remark about another product: "(SN850Xと迷い中)"
const COMPARISON_PATTERN = /\((?:[^()]*(?:迷|悩|[a-z\d] ?から|より|候補|以前|was |instead of)|旧)[^()]*\)/gi;
const EMPTY_BRACKETS_PATTERN = /[([【] *[)\]】]/g;
const ENCLOSED_PATTERN = /^ ?[(「『]([^()]*)[)」』] ?$/;
const EDGE_PATTERN = /^[\s:,、;/=)\]】–—―-]+|[\s:,、;/=(【[…–—―-]+$/g;

/** Tells whether `text` says that its item of `category` is owned. "メモリは流用" beside a motherboard does not. */
export function isOwnedText(text, category = null) {
  const isOtherTopic = (topic) =>
    ![null, category ?? guessCategory(text.replace(TOPIC_CLAUSE_PATTERN, ''))].includes(getLabelCategory(topic));
  return OWNED_PATTERN.test(text.replace(TOPIC_CLAUSE_PATTERN, (clause, topic) => (isOtherTopic(topic) ? '' : clause)));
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
    .replace(COMPARISON_PATTERN, '')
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
  const { priceJpy, priceRole, textBefore, textAfter } = findPrice(remainingText);
  // "3,500円×2"
  const isMultiplied = quantityMatch?.index > textBefore.length;
  return {
    // What follows a price is a shop or a remark, unless the line starts with the price.
    name: cleanName(textBefore) || (/[a-z\d]|[ァ-ヶ]{3}/i.test(textAfter) ? cleanName(textAfter) : ''),
    quantity: quantityMatch ? Number(quantityMatch[1]) : null,
    priceJpy,
    priceRole: priceRole ?? (isMultiplied ? 'unitPrice' : undefined),
    isOwned: isOwnedText(text, category),
  };
}
