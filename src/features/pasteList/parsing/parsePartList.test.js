import { parsePartList, parsePartListInTimeSlices } from './parsePartList';
import { getPartKey, searchIndex } from '../../../../test/partListFixtures';
import { scheduler } from '../../../infrastructure/services/scheduler';

function parseLines(...lines) {
  return parsePartList(searchIndex, lines.join('\n'));
}

/** Returns each entry as its part's key, or else as its category and name. */
function describeEntries(text) {
  return parseLines(text).map(({ part, category, name }) => getPartKey(part) ?? `${category}: ${name}`);
}

function testEntries(expectedEntriesByText) {
  test.each(Object.entries(expectedEntriesByText))('%j', (text, expectedEntries) => {
    expect(describeEntries(text)).toEqual(expectedEntries);
  });
}

describe('labels', () => {
  testEntries({
    '【ＣＰＵ】７６００Ｘ': ['ryzen7600x'],
    '- **Video Card:** Acme 3000': ['gpu: Acme 3000'],
    '2. 電源ユニット　静音タイプ': ['psu: 静音タイプ'],
    'Boot drive (Linux): Acme One': ['storage: Acme One'],
    'ケースファン: Acme 12': ['extra: Acme 12'],
    '◆CPUクーラー\n\n風神': ['cooler: 風神'],
    'Cooler Master Hyper 212': ['hyper212'],
    'Power 12 850W be quiet Pure': ['purePower'],
    'SSD: WD Blue 1TB\nHDD: WD Blue 1TB\nHDD: 970 EVO 1TB': ['blueSsd', 'blueHdd1tb', 'evo1tb'],
    '1.CPU Ryzen 5 7600\n２、電源／Acme 1': ['ryzen7600', 'psu: Acme 1'],
    'グラフィックボード・ビデオカード\nZOTAC\nRTX 5080 SOLID': ['solid5080'],
    'メモリ\nDDR5 64GB なるべくやすいものがよさそう': ['memory: DDR5 64GB'],
    '外付けHDD: Acme 4TB\n電源タップ: Acme 6個口': ['extra: Acme 4TB', 'extra: Acme 6個口'],
    'Monitor Acme 21.2"': ['extra: Monitor Acme 21.2"'],
    'GPU: とりあえず無し\nCooler: stock\nHDD: 後で買う': [],
  });
});

describe('markup', () => {
  testEntries({
    '[b]CPU:[/b] [url=https://example.com/a]Ryzen 5 7600[/url]': ['ryzen7600'],
    'Type|Item\n:--|:--\n**CPU** | [Ryzen 5 7600X](https://example.com/a_(b))': ['ryzen7600x'],
    '<table><tr>\n<th>SSD</th>\n<td>970 EVO 1TB<br>WD Blue 4TB</td></tr></table>': ['evo1tb', 'blueHdd'],
    'CPU: ~~Ryzen 5 7600~~ Core i5-14400F https://example.com/7600x': ['core14400f'],
    '<iframe style="a:1;" src="//example.com/?id=7600;x"></iframe>': [],
    '21:05\tともだち\t"CPU 7600X\nケース Terra\nMugen 6"': ['ryzen7600x', 'terraBlack', 'mugen6'],
    '21:05\tともだち\tMugen 6': ['mugen6'],
  });
});

describe('several products on a line', () => {
  testEntries({
    'Ryzen 5 7600、MSI B850M MORTAR / RTX 5080': ['ryzen7600', 'mortar', 'gpu: RTX 5080'],
    'CPU: 7600X GPU: RTX 5080': ['ryzen7600x', 'gpu: RTX 5080'],
    'SSD: 970 EVO Plus 1TB, Western Digital 2TB HDD': ['evoPlus1tb', 'storage: Western Digital 2TB HDD'],
    'CPUは7600Xで、グラボはRTX 5080です。': ['ryzen7600x', 'gpu: RTX 5080'],
    '今は7600X、B450 Acme、メモリ16GBです': ['ryzen7600x', 'motherboard: B450 Acme', 'memory: 16GB'],
    'SSD: 970 EVO Plus 2TB, Graphics and Gaming, Heat Control for Long Sessions, Max Speed, MZ-V7S2T0B': ['evoPlus2tb'],
    'ryzen5 7600 B850M MORTAR rtx5080 電源850w': ['ryzen7600', 'mortar', 'gpu: rtx5080', 'psu: 850w'],
    '970 EVO 1TB/RM750e/Hyper 212': ['evo1tb', 'psu: RM750e', 'hyper212'],
    'AMD Ryzen 5 7600 6コア / 12スレッド 100-100001015BOX': ['ryzen7600'],
    '7600X・B850M MORTAR・RTX5080': ['ryzen7600x', 'mortar', 'gpu: RTX5080'],
    'CPU + M/B: Ryzen 5 7600 + B850M MORTAR': ['ryzen7600', 'mortar'],
    'CPU: 14400F or 7600X': ['cpu: 14400F or 7600X'],
    'CPU: Ryzen 5 7600, 6 cores / BIOS: 3.10': ['ryzen7600'],
  });
});

describe('old and new', () => {
  testEntries({
    'CPU: Ryzen 5 7600 → Core i5-14400F': ['core14400f'],
    'CPU: Ryzen 5 7600から14400Fに変更': ['core14400f'],
    'SSD: 970 EVO 1TB（Plusと迷い中）': ['evo1tb'],
    'SSD: 970 EVO 1TB → backup pool': ['evo1tb'],
    'ケース: Terra → Acme Cube': ['case: Acme Cube'],
    'クーラー: Hyper 212 → 静かになった': ['hyper212'],
    'M/B: B850M MORTAR (BIOS 1.0 -> 2.0)': ['mortar'],
    '|パーツ|変更前|変更後|\n|CPU|Ryzen 5 7600|Ryzen 5 7600X|': ['ryzen7600x'],
  });
});

describe('lines without a label', () => {
  testEntries({
    'Windows 11 Pro\nグリス\nMugen 6': ['extra: Windows 11 Pro', 'extra: グリス', 'mugen6'],
    'DDR5 64GB\nZ890 Acme\n1000W': ['memory: DDR5 64GB', 'motherboard: Z890 Acme', 'psu: 1000W'],
    'NH-U12S用 マウントキット': ['extra: NH-U12S用 マウントキット'],
    '212ポイント\nTDP: 120W': [],
    '机 9,800円\nAcme XZ-400': ['null: 机', 'null: Acme XZ-400'],
  });
});

describe('headings, totals and chatter', () => {
  testEntries({
    '# RTX 5080 構成案\n予算 30万円\nMugen 6\n合計: 5,000円\nどう思いますか？': ['mugen6'],
    'Ryzen 5 7600X\nRyzen 5 7600 とも迷っています。': ['ryzen7600x'],
    '合計金額 123,400円\n全部で12万円\n推定消費電力 400 W': [],
    'Ryzen 5 7600X\nひとつ下の7600とは3千円しか変わりません。': ['ryzen7600x'],
    'Pure Power 12 850W\n電源は850Wで足りますか？': ['purePower'],
    '970 EVO 1TB\nあとWD Blue 4TBも追加したいです。': ['evo1tb', 'blueHdd'],
    'セット割 -3,000円\n送料無料': [],
    'I think it is a good case for the money': [],
  });
});

test.each([
  ['¥5,480', 5480],
  ['５４８０円（税込）', 5480],
  ['0.55万', 5500],
  ['1万2千円くらい', 12000],
  ['5,480', 5480],
  ['12800', 12800],
  ['5980', 5980],
  ['税抜5,000円 税込5,500円', 5500],
  ['¥6,000 → ¥5,000', 5000],
  ['(500円引き) 5,000円', 5000],
  ['5,000円(税抜) 5,500円(税込)', 5500],
  ['通常価格6,000円 特価5,000円', 5000],
  ['送料550円 5,000円', 5000],
  ['5000〜6000円', null],
  ['5,480円 ※グリスは手持ち', 5480],
  ['持ってる', 0],
  ['5,480円（流用）', 0],
  ['(already own)', 0],
  ['($54.80 @ Shop)', null],
  ['1,299 €', null],
  ['CN¥399', null],
  ['99,999,999円', null],
])('reads the price in "Mugen 6 %s"', (priceText, priceJpy) => {
  expect(parseLines(`Mugen 6 ${priceText}`)).toMatchObject([{ part: { name: 'Mugen 6' }, priceJpy }]);
});

test.each([
  ['970 EVO 1TB ×3', 3],
  ['970 EVO 1TBx2 9,800円', 2],
  ['2x WD Blue 4TB', 2],
  ['WD Blue 4TB 4台', 4],
  ['WD Blue 4TB 3台27,000円', 3],
  ['970 EVO 1TB PCIe 3.0 x4', 1],
  ['MSI RTX 5060 VENTUS 2X 8G OC', 1],
  ['Vengeance DDR5-5600 16GB×2', 1],
  ['Vengeance DDR5-5600 16GB×2枚組 ×2', 2],
  ['メモリ: KVR60U36BD8-32 32GB×4', 4],
])('reads the quantity in "%s"', (text, quantity) => {
  expect(parseLines(text)).toMatchObject([{ part: expect.any(Object), quantity }]);
});

test.each([
  ['×2 計9,000円', 4500],
  ['2台で9,000円', 4500],
  ['×2 60,000円（1台30,000円）', 30000],
  ['30,000円×2', 30000],
  ['×2 11,000円', 11000],
  ['×2 22,000円', 11000],
  ['×2 22,000円\n合計 44,000円', 22000],
])('reads the unit price in "%s" of a part whose reference price is ¥10,000', (text, priceJpy) => {
  expect(parseLines(`WD Blue 4TB ${text}`)).toMatchObject([{ quantity: 2, priceJpy }]);
});

test('keeps an owned part that has no name under its label', () => {
  expect(parseLines('電源は流用します。', 'ケースは流用できますか？')).toMatchObject([{ name: '電源', priceJpy: 0 }]);
});

describe('tables', () => {
  test.each([',', ';'])('reads labelled rows without headings, separated by %j', (separator) => {
    const text = 'CPU|Ryzen 5 7600|29800\nケース|Acme Cube|4980'.replaceAll('|', separator);

    expect(parseLines(text)).toMatchObject([{ priceJpy: 29800 }, { name: 'Acme Cube', priceJpy: 4980 }]);
  });

  test.each(['3 WD Blue 4TB 9,000 2 18,000', 'WD Blue 4TB 2 ¥9,000 ¥18,000'])(
    'reads the row "%s" of a quote',
    (row) => {
      expect(parseLines(row)).toMatchObject([{ name: 'WD Blue 4TB', quantity: 2, priceJpy: 9000 }]);
    },
  );

  test('takes a capacity from another column', () => {
    expect(describeEntries('SSD | 970 EVO Plus | Gen3 2TB')).toEqual(['evoPlus2tb']);
  });

  test.each(['\t', ',', ';', ' | '])('reads columns by their headings, separated by %j', (separator) => {
    const rows = [
      ['種類', '数量', 'メーカー', '製品名', '小計', '備考'],
      ['SSD', '2', 'Samsung', '970 EVO 1TB', '18000', 'Plusは高い'],
      ['ケース', '1', 'Acme', 'Cube', '9000', '手持ち'],
    ];

    expect(parseLines(...rows.map((cells) => cells.join(separator)))).toMatchObject([
      { part: { name: '970 EVO 1TB' }, quantity: 2, priceJpy: 9000 },
      { category: 'case', name: 'Acme Cube', priceJpy: 0 },
    ]);
  });

  test('reads a quoted cell with a line break, and numbers with decimals', () => {
    expect(parseLines('品名\t数量\t単価', '"WD Blue\n4TB"\t2.0\t9000.00')).toMatchObject([
      { part: { name: 'WD Blue 4TB' }, quantity: 2, priceJpy: 9000 },
    ]);
  });

  test('takes prices for line totals when they add up to the total', () => {
    expect(parseLines('970 EVO 1TB ×2 ¥18,000', 'Mugen 6 ¥5,000', '合計 ¥23,000')[0].priceJpy).toBe(9000);
  });
});

test('gives a price and a quantity on lines of their own to the item above', () => {
  expect(parseLines('WD Blue 4TB', '価格: 12,000円', '数量: 2')).toMatchObject([{ quantity: 2, priceJpy: 12000 }]);
});

test('gives a price to the item above the stock line of a cart, unless that item has one', () => {
  expect(parseLines('WD Blue 4TB', '在庫あり', '¥12,000', '机', '¥9,800')).toMatchObject([
    { name: 'WD Blue 4TB', priceJpy: 12000 },
    { name: '机', priceJpy: 9800 },
  ]);
});

test('gives the same entries in time slices', async () => {
  const text = 'CPU\nRyzen 5 7600\n¥29,800\nRTX 5080';

  expect(await parsePartListInTimeSlices(searchIndex, text, scheduler)).toEqual(parseLines(text));
});

test('keeps the line, and offers three candidates for a name that identifies no part', () => {
  const [entry] = parseLines(' RAM: DDR5 32GB 2.4万 @秋葉原 ');

  expect(entry).toMatchObject({ text: 'RAM: DDR5 32GB 2.4万 @秋葉原', name: 'DDR5 32GB', part: null, priceJpy: 24000 });
  expect(entry.candidates).toHaveLength(3);
});

describe('a share text', () => {
  test('of the first release reads without its name and findings', () => {
    const entries = parseLines(
      'Mugen 6',
      '',
      '【メモリ】Crucial DDR5-5600 CL46 32GB (2x16GB)（販売終了） ×2 ¥30,000（入力価格）',
      '',
      '合計 ¥30,000（入力価格を反映）',
      '推定消費電力 60 W',
      '→ Ryzen 5 7600',
    );

    expect(entries).toMatchObject([{ part: { maker: 'Crucial' }, quantity: 2, priceJpy: 15000 }]);
  });

  test('in the short format leaves a truncated name open, and skips the count of omitted parts', () => {
    const lines = [
      '机の下',
      '【CPU】Ryzen 5 7600',
      '【マザーボード】MAG B850M MORTAR…',
      'ほか3点',
      '合計 ¥1（参考価格）',
      '#自作PC',
    ];

    expect(describeEntries(lines.join('\n'))).toEqual(['ryzen7600', 'motherboard: MAG B850M MORTAR…']);
  });

  test('keeps the owned units of a line', () => {
    const entries = parseLines(
      '机',
      '',
      '【その他】ファン ×3（うち1点は手持ち） ¥2,000',
      '',
      '合計 ¥2,000（参考価格）',
    );

    expect(entries).toMatchObject([{ quantity: 3, ownedQuantity: 1, priceJpy: 1000 }]);
  });

  test('keeps free shipping', () => {
    expect(parseLines('机', '', '【その他】送料 ¥0', '', '合計 ¥0（参考価格）')).toMatchObject([
      { name: '送料', priceJpy: 0 },
    ]);
  });

  test('keeps a line that someone added', () => {
    const lines = ['Desk', '', '[CPU] AMD Ryzen 5 7600 – No price', 'Mugen 6', '', 'Total: ¥0 (reference prices)'];

    expect(describeEntries(lines.join('\n'))).toEqual(['ryzen7600', 'mugen6']);
  });
});
