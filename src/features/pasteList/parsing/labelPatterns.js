export const EXTRA = 'extra';
export const TOTAL = 'total';
/** The label of a line that is neither an item nor a total, such as a budget. */
export const IGNORED = 'ignored';

/** What people call each kind of line, in any case. The first kind that a label contains counts. */
export const LABEL_PATTERNS = {
  [TOTAL]: [
    /(?:税込|総|商品|パーツ)?合計(?:金額|額|価格)?|お?支払い?(?:金額|額)|総額|総計|小計|^計/,
    /(?:sub|grand |base )?total/,
  ],
  [IGNORED]: [
    /予算|用途|目的|備考|日付|budget|purpose|\bnotes?\b|pcpartpicker|generated/,
    /消費税|\S{0,6}(?:値引|割引)き?|セット割|送料無料|クーポン|ポイント|\btax|discount|promo|rebate|shipping|prices include/,
    /(?:推定)?消費電力|互換性|ソケット|チップセット|estimated|compatibility|bios|socket|chipset|vram|tdp/,
  ],
  cooler: [
    /(?:cpu ?)?(?:クーラー?(?!ー? ?マスター)|cooler(?! ?master)|cooling)/,
    /cpu ?(?:ファン|fan)|簡易水冷|水冷|空冷|冷却|\baio\b/,
  ],
  [EXTRA]: [
    /(?:ケース|case |chassis )?(?:ファン(?![レタ])|\bfans?\b)|グリス|thermal (?:paste|compound|grease)|ヒートシンク/,
    // An "OS drive" is storage.
    /(?:\bos\b|windows|ubuntu)(?![ 用]*(?:drive|disk|ssd|ドライブ))/,
    /operating system|\bwin ?1[01]|office|ソフト(?!マップ)|software/,
    /モニター?|ディスプレイ|monitor|display|キーボード|keyboard|マウス|mouse/,
    /スピーカー|speakers?|ヘッド(?:セット|ホン)|head(?:set|phones?)|サウンド|sound|audio/,
    /光学|bdドライブ|ブルーレイ|optical|dvd|blu-?ray|\bodd\b/,
    /\bnic\b|\blan\b|ethernet|network|wi-?fi(?: ?カード| card)|無線|bluetooth/,
    /キャプチャ|capture|増設カード|拡張カード|ライザー|アダプター?|ケーブル|cables?|ステ[ーイ]|\bups\b/,
    /電源タップ|外付け|external|カメラ|webcam|マイク(?!ロ)|microphone|デスク(?!トップ)|チェア/,
    /保証|工賃|組み?立て?(?:代|費)|送料/,
    /周辺機器|アクセサリー?|accessor(?:y|ies)|その他|others?\b|custom\b|misc/,
  ],
  motherboard: [/マザーボード|マザボ|マザー|ママン|mother ?board|main ?board|^board|mobo|\bm\/?b\b/],
  gpu: [
    /グラフィックス?(?:ボード|カード)?|グラボ|ビデオ ?(?:カード|ボード)/,
    /(?:graphics?|video) ?(?:card|board)|graphics|\b(?:d?gpu|vga|gfx)(?![a-z])/,
  ],
  cpu: [/\bcpu(?![a-z])|プロセッサー?|processor/],
  storage: [
    /ストレージ|ハードディスク|ドライブ|ディスク|storage|(?:hard )?(?:drive|disk)s?/,
    /(?:m\.2 ?|nvme |sata ){0,2}\b(?:ssds?|hdds?|nvme|m\.2)(?![a-z])/,
  ],
  memory: [/(?:メイン)?メモリー?|memory|\b(?:ram|mem)(?![a-z])/],
  psu: [/電源(?:ユニット)?|power(?: supply(?: unit)?)?\b|\bpsu/],
  case: [/(?:pc ?)?(?:ケース|\bcase\b)|筐体|chassis/],
};
