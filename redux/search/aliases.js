import { MAKER_ALIASES } from './makerAliases';
import { SERIES_ALIASES } from './seriesAliases';

/**
 * Words in the search index, each with what builders type for it. An alias under several keys finds any of them.
 * Width, hiragana, small kana, ヴ and long vowels are normalized, so one spelling of an alias is enough.
 */
export const ALIASES = {
  // Categories
  CPU: ['シーピーユー', 'プロセッサー', 'processor'],
  motherboard: ['マザーボード', 'マザボ', 'マザー', 'ママン', 'mobo', 'mainboard', 'M/B'],
  memory: ['メモリー', 'ラム'],
  GPU: [
    'グラフィックボード',
    'グラフィックスボード',
    'グラフィックカード',
    'グラフィックスカード',
    'グラボ',
    'ビデオカード',
    'video card',
    'VGA',
  ],
  storage: ['ストレージ', 'ドライブ', 'drive'],
  PSU: ['電源', '電源ユニット', 'でんげん'],
  case: ['ケース', 'PCケース', 'PC case', '筐体'],
  クーラー: ['CPUクーラー', 'CPUファン', 'CPU cooler'],

  // Specs
  AIO: ['簡易水冷', '水冷', 'かんいすいれい', 'すいれい', 'liquid cooler', 'water cooler'],
  空冷: ['くうれい', 'air cooler'],
  SSD: ['エスエスディー'],
  HDD: ['ハードディスク', 'hard drive', 'hard disk'],
  'M.2': ['エムツー', 'エムドットツー'],
  SATA: ['サタ', 'シリアルATA'],
  EATX: ['Extended ATX', 'E ATX'],
  microATX: ['マイクロATX', 'micro ATX', 'M ATX'],
  Mini: ['ミニ'],
  'Wi-Fi': ['ワイファイ', '無線', '無線LAN', 'むせん', 'wireless'],
  iGPU: ['内蔵GPU', 'GPU内蔵', '内蔵グラフィックス', '内蔵グラフィック', 'APU'],
  RGB: ['光る', 'ひかる'],
  Heatsink: ['ヒートシンク'],
  fanless: ['ファンレス'],
  'Low Profile': ['ロープロファイル', 'ロープロ'],
  LP: ['ロープロファイル', 'ロープロ', 'low profile'],
  modular: ['プラグイン', 'モジュラー'],
  'fully modular': ['フルプラグイン', 'フルモジュラー', 'full modular'],
  TG: ['強化ガラス', 'ガラス', 'tempered glass'],
  Mesh: ['メッシュ'],
  Wood: ['ウッド', '木製', '木目'],
  Silent: ['サイレント', '静音', 'せいおん'],
  Airflow: ['エアフロー'],
  LCD: ['液晶', 'えきしょう'],
  Standard: ['スタンダード'],
  Bronze: ['ブロンズ'],
  Silver: ['シルバー', '銀'],
  Gold: ['ゴールド', '金'],
  Platinum: ['プラチナ'],
  Titanium: ['チタン', 'チタニウム'],

  // Colors
  white: ['白', '白い', 'しろ', 'しろい', 'ホワイト'],
  black: ['黒', '黒い', 'くろ', 'くろい', 'ブラック'],
  gray: ['グレー', '灰', 'grey'],
  red: ['赤', 'あか', 'レッド'],
  blue: ['青', 'あお', 'ブルー'],
  green: ['緑', 'みどり', 'グリーン'],
  purple: ['紫', 'むらさき', 'パープル'],
  pink: ['ピンク'],
  beige: ['ベージュ'],

  ...MAKER_ALIASES,
  ...SERIES_ALIASES,
};

/** Aliases that apply only directly after a number. */
export const UNIT_ALIASES = {
  GB: ['ギガバイト', 'ギガ'],
  TB: ['テラバイト', 'テラ'],
  W: ['ワット', 'watt', 'watts'],
  mm: ['ミリ'],
  MHz: ['MT/s'],
  inch: ['インチ'],
  core: ['コア', 'cores'],
  枚: ['枚組'],
  'th Gen': ['世代'],
};

/** Marks the word before it as the whole model: "5070 無印" is not the 5070 Ti. */
export const BASE_MODEL_WORD = '無印';

/** Words that narrow nothing, as in "AM5対応の白色クーラー". */
export const STOP_WORDS = [
  'の',
  '用',
  '対応',
  '搭載',
  '内蔵',
  '付き',
  '付',
  '製',
  '色',
  '第',
  '認証',
  'シリーズ',
  'ソケット',
  'チップセット',
  'socket',
  '新品',
  '中古',
  '国内',
  '正規品',
  '正規代理店品',
];
