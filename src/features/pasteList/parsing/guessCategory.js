import { EXTRA } from './labelPatterns';
import { findExtraWord } from './labels';

/** What only the name of one kind of part has. The first that matches counts. */
const PART_PATTERNS = Object.entries({
  gpu: /(?:[gr]tx|\brx|\bgt) ?\d{3,4}|geforce|radeon(?! graphics| vega)|\barc ?[ab]\d{3}|\b[1-5]0[5-9]0 ?(?:ti|super)|グラボ/i,
  motherboard: /(?<![a-z\d])(?:[abhxz][1-8][1-9]0)(?:[meis]{0,2})(?![a-z\d])|マザ|motherboard/i,
  cpu: /ryzen|ライゼン|\b(?:core ?)?i[3579][ -]?\d{4}|core ?(?:ultra|i[3579])|\d{4}x3d|xeon|pentium|celeron|athlon|threadripper/i,
  memory: /ddr[345]|\bpc[345]-\d|\b\d\d? ?gb? ?[x×*] ?[1248]\b|メモリ/i,
  storage: /\b(?:ssd|hdd|nvme)|\d ?tb\b/i,
  psu: /\b(?:[3-9]\d\d|[12]\d{3}) ?w\b|80 ?(?:plus|\+)|krpw|電源/i,
  cooler: /クーラー(?! ?マスター)|水冷|空冷|cpu cooler/i,
  case: /ケース(?!ファン)|タワー|\btower\b/i,
});

// An accessory may name the part that it is for.
const ACCESSORY_PATTERN =
  /(?:用.{0,10}|^電源|^グラボ|^gpu ?)(?:ステー|ホルダー|ケーブル|ヒートシンク|マウント|リテンション|ブラケット|バックプレート)(?!付|搭載|レス|同梱)|サポートステ|反り防止|contact frame|mounting kit|(?:riser|extension) cable/i;

export function isAccessory(text) {
  return ACCESSORY_PATTERN.test(text);
}

/** Returns the category that the wording of an unlabelled `text` suggests, or null. */
export function guessCategory(text) {
  const partCategory = PART_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
  return partCategory ?? (findExtraWord(text) ? EXTRA : null);
}
