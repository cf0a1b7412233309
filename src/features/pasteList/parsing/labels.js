/** The label of a line that is no item, such as a total. */
export const IGNORED = 'ignored';
export const TOTAL = 'total';
export const EXTRA = 'extra';

const EXTRA_SOURCE =
  '(?:ケース|case |chassis )?(?:ファン(?![レタ])|\\bfans?\\b)|(?:\\bos\\b|windows|ubuntu)(?![ 用]*(?:drive|disk|ssd|ドライブ))|operating system|\\bwin ?1[01]|office|ソフト(?!マップ)|software|' +
  'グリス|thermal (?:paste|compound|grease)|モニター?|ディスプレイ|monitor|display|キーボード|keyboard|マウス|mouse|' +
  'スピーカー|speakers?|ヘッド(?:セット|ホン)|head(?:set|phones?)|ケーブル|cables?|光学|bdドライブ|ブルーレイ|optical|dvd|blu-?ray|\\bodd\\b|' +
  'サウンド|sound|audio|キャプチャ|capture|\\bnic\\b|\\blan\\b|ethernet|network|wi-?fi(?: ?カード| card)|無線|bluetooth|\\bups\\b|' +
  '増設カード|拡張カード|ライザー|アダプター?|ステ[ーイ]|ヒートシンク|保証|工賃|組み?立て?(?:代|費)|送料|周辺機器|アクセサリー?|accessor(?:y|ies)|その他|others?\\b|custom\\b|misc';

/** What people call each kind of line. The first that a label contains counts. */
const LABEL_SOURCES = [
  [
    TOTAL,
    '(?:税込|総|商品|パーツ)?合計(?:金額|額|価格)?|お?支払い?(?:金額|額)|総額|総計|小計|^計|(?:sub|grand |base )?total',
  ],
  [
    IGNORED,
    '予算|用途|目的|消費税|値引|割引|クーポン|ポイント|(?:推定)?消費電力|互換性|備考|日付|ソケット|チップセット|budget|purpose|\\btax|discount|promo|rebate|' +
      'shipping|estimated|compatibility|pcpartpicker|generated|prices include|bios|socket|chipset|\\bnotes?\\b|vram',
  ],
  [
    'cooler',
    '(?:cpu ?)?(?:クーラー?(?!ー?\\s?マスター)|cooler(?! ?master)|cooling)|cpu ?(?:ファン|fan)|簡易水冷|水冷|空冷|冷却|\\baio\\b',
  ],
  [EXTRA, EXTRA_SOURCE],
  ['motherboard', 'マザーボード|マザボ|マザー|ママン|mother ?board|main ?board|^board|mobo|\\bm/?b\\b'],
  [
    'gpu',
    'グラフィックス?(?:ボード|カード)?|グラボ|ビデオ ?(?:カード|ボード)|(?:graphics?|video) ?(?:card|board)|graphics|\\b(?:d?gpu|vga|gfx)(?![a-z])',
  ],
  ['cpu', '\\bcpu(?![a-z])|プロセッサー?|processor'],
  [
    'storage',
    'ストレージ|ハードディスク|ドライブ|ディスク|storage|(?:hard )?(?:drive|disk)s?|(?:m\\.2 ?|nvme |sata )*\\b(?:ssds?|hdds?|nvme|m\\.2)(?![a-z])',
  ],
  ['memory', '(?:メイン)?メモリー?|memory|\\b(?:ram|mem)(?![a-z])'],
  ['psu', '電源(?:ユニット)?|power(?: supply(?: unit)?)?\\b|\\bpsu'],
  ['case', '(?:pc ?)?(?:ケース|\\bcase\\b)|筐体|chassis'],
];

const LABELS = LABEL_SOURCES.map(([category, source]) => ({
  category,
  pattern: new RegExp(source, 'i'),
  trailingPattern: new RegExp(`(?:${source})$`, 'i'),
  // A label without a colon or brackets must be the whole start of its line: "SSD2 ...", "CPUは...", "メモリ(...)".
  leadingPattern: new RegExp(
    `^((?:${source})(?:\\d(?= ))?)(?:$|は、?|[ .…・=→-]+|(?=[(¥]|\\d+ ?[gt]b)|(?<=[^ -~])(?=[a-z\\d]))`,
    'i',
  ),
}));

const BULLET_PATTERN =
  /^(?:[\s#>*+・•●○◯◎■□◆◇▼▽▶▷►★☆※→✓✔✅–—-]|(?:\d\d?\.){1,3} |\d\d?\) |\(\d\d?\)|\[[ x]\]|[\ud83c-\ud83e][\udc00-\udfff])+/;
const DELIMITED_LABEL_PATTERN = /^(?:[【[<《〈〔「『(]([^】\]>》〉〕」』)]{1,30})[】\]>》〉〕」』)] ?:?|([^:]{1,40}):)/;
// A label on a line of its own may be qualified: "データ用SSD", "CPUグリス".
const LABEL_ONLY_PATTERN = /^[^\d ]{1,12}$/;
const MODEL_NUMBER_PATTERN = /\d{3}/;

/** Returns the category that the whole of `labelText` names, or null. A product's name is no label. */
export function getLabelCategory(labelText) {
  const text = labelText.replace(/\(.*\)/, '') || labelText;
  return MODEL_NUMBER_PATTERN.test(text) ? null : (LABELS.find(({ pattern }) => pattern.test(text))?.category ?? null);
}

/** Returns the word of `text` that names a kind of other item, or undefined. */
export function findExtraWord(text) {
  return text.match(LABELS.find(({ category }) => category === EXTRA).pattern)?.[0];
}

export function stripBullet(text) {
  return text.replace(BULLET_PATTERN, '').trim();
}

/**
 * Splits the label off `line`. Returns `{ label, category, value }`, with a null `category` if there is none. A label
 * that only a space delimits may also begin a product's name ("Power Zone 2"), and has `isTentative`.
 */
export function splitLabel(line) {
  const text = stripBullet(line);
  const delimitedMatch = text.match(DELIMITED_LABEL_PATTERN);
  const delimitedLabel = delimitedMatch && (delimitedMatch[1] ?? delimitedMatch[2]).trim();
  const delimitedCategory = delimitedLabel && getLabelCategory(delimitedLabel);
  if (delimitedCategory) {
    return { label: delimitedLabel, category: delimitedCategory, value: text.slice(delimitedMatch[0].length).trim() };
  }
  for (const { category, leadingPattern } of LABELS) {
    const match = text.match(leadingPattern);
    if (match) {
      const value = text.slice(match[0].length).trim();
      // "Windows 11" and "ケースファン 120mm" are whole names.
      const isPartOfName = category === EXTRA && value !== '';
      return { label: match[1], category, value: isPartOfName ? text : value, isTentative: true };
    }
  }
  const category =
    LABEL_ONLY_PATTERN.test(text) && LABELS.find(({ trailingPattern }) => trailingPattern.test(text))?.category;
  return category ? { label: text, category, value: '' } : { label: '', category: null, value: text };
}
