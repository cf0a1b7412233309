import { ALIASES } from './aliases';
import { createSearchIndexInTimeSlices } from './searchIndex';
import { createSearchIndex, findClosestParts, searchParts } from './searchParts';
import { scheduler } from '../../src/infrastructure/services/scheduler';
import {
  createCase,
  createCooler,
  createCpu,
  createGpu,
  createMemory,
  createMotherboard,
  createPsu,
  createStorage,
} from '../../test/partFactories';

const PARTS = {
  ryzen7: createCpu({ maker: 'AMD', name: 'Ryzen 7 9800X3D', cores: 8, generation: 'Ryzen 9000' }),
  ryzen5: createCpu({ maker: 'AMD', name: 'Ryzen 5 7600', generation: 'Ryzen 7000' }),
  ultra265kf: createCpu({
    maker: 'Intel',
    name: 'Core Ultra 7 265KF',
    socket: 'LGA1851',
    generation: 'Core Ultra 200S',
  }),
  ultra265k: createCpu({ maker: 'Intel', name: 'Core Ultra 7 265K', socket: 'LGA1851', generation: 'Core Ultra 200S' }),
  airCooler: createCooler({ maker: 'Noctua', name: 'NH-D15 G2', sockets: ['AM5'] }),
  aio: createCooler({ maker: 'DeepCool', name: 'LE V2', type: 'AIO', radiatorSizeMm: 360, sockets: ['AM4'] }),
  atxBoard: createMotherboard({ maker: 'ASUS', name: 'TUF GAMING B850-PLUS' }),
  microAtxBoard: createMotherboard({ maker: 'ASRock', name: 'B850M Steel Legend', formFactor: 'microATX' }),
  memory: createMemory({ maker: 'G.SKILL', name: 'Flare X5 DDR5-6000 32GB (2x16GB)', model: 'F5-6000J3636-WD' }),
  rtx5070ti: createGpu({ maker: 'MSI', name: 'GeForce RTX 5070 Ti VENTUS', chipset: 'GeForce RTX 5070 Ti' }),
  rtx5070: createGpu({ maker: 'GIGABYTE', name: 'GeForce RTX 5070 AERO', chipset: 'GeForce RTX 5070', color: 'white' }),
  nvme: createStorage({ maker: 'Western Digital', name: 'WD_BLACK SN7100', capacityGb: 2000 }),
  hdd: createStorage({ maker: 'Seagate', name: 'IronWolf', kind: 'HDD', interface: 'SATA', capacityGb: 12000 }),
  psu650: createPsu({ maker: '玄人志向', name: 'KRPW-BD650W/85+', wattage: 650, rating: '80 PLUS Bronze' }),
  psu1650: createPsu({ maker: 'ASRock', name: 'Taichi TC-1650T', wattage: 1650 }),
  whiteCase: createCase({ maker: 'Cooler Master', name: 'Qube 340', color: 'white' }),
};
const KEYS_BY_PART = new Map(Object.entries(PARTS).map(([key, part]) => [part, key]));

const searchIndex = createSearchIndex(Object.values(PARTS));

function searchKeys(query) {
  return searchParts(searchIndex, query).map((part) => KEYS_BY_PART.get(part));
}

describe.each(
  Object.entries({
    'matches the name, maker and model': { 9800: ['ryzen7'], seagate: ['hdd'], 'F5-6000J': ['memory'] },
    'matches the category and color': {
      storage: ['nvme', 'hdd'],
      'white gpu': ['rtx5070'],
      'power supply': ['psu650', 'psu1650'],
    },
    'matches specs': {
      '2tb nvme': ['nvme'],
      'm.2 ssd': ['nvme'],
      gen4: ['nvme'],
      gold: ['psu1650'],
      'am5 matx': ['microAtxBoard'],
      '16GB×2': ['memory'],
      'nvidia ti': ['rtx5070ti'],
    },
    'matches other notations of a spec': { '16g*2': ['memory'], 'PC5-48000': ['memory'], '2000gb': ['nvme'] },
    'expands the abbreviation of a series': { 'r7 9800x3d': ['ryzen7'], 'u7 265kf': ['ultra265kf'] },
    'does not take microATX for ATX': { 'atx motherboard': ['atxBoard'], 'micro atx motherboard': ['microAtxBoard'] },
    'ignores case and width': { 'ＲＴＸ　５０７０　ｔＩ': ['rtx5070ti'], ﾉｸﾁｭｱ: ['airCooler'] },
    'ignores word order': { 'ti msi 5070': ['rtx5070ti'], '7 ryzen': ['ryzen7'] },
    'ignores missing spaces': {
      rtx5070ti: ['rtx5070ti'],
      '5070timsi': ['rtx5070ti'],
      ddr532gb: ['memory'],
      '650wbronze': ['psu650'],
    },
    'ignores extra spaces': {
      '9800 x3d': ['ryzen7'],
      'deep cool': ['aio'],
      ' 2 tb ': ['nvme'],
      'f5 6000j3636 wd': ['memory'],
    },
    'ignores punctuation': {
      gskill: ['memory'],
      'wd-black': ['nvme'],
      'krpw-bd650w/85+': ['psu650'],
      '1,650w': ['psu1650'],
    },
    'takes ー for a hyphen': { NHーD15: ['airCooler'] },
    'takes hiragana for katakana': { のくちゅあ: ['airCooler'] },
    'ignores long vowels, small kana and ヴ': {
      エースース: ['atxBoard'],
      メモリ: ['memory'],
      シーゲート: ['hdd'],
      ウェスタン: ['nvme'],
      ヴェンタス: ['rtx5070ti'],
    },
    'matches a number only from its start': { '650w': ['psu650'], '2tb': ['nvme'], '070': [] },
    'does not join two numbers of a name': { 5600: [], 798: [] },
    'reads a digit after a series as part of it': {
      ryzen7: ['ryzen7'],
      'ryzen 7': ['ryzen7'],
      ライゼン7: ['ryzen7'],
      ryzen9: [],
    },
    'does not match two characters of a model': { wd: ['nvme'] },
    'treats regular expression characters as text': {
      '.*': [],
      '(': [],
      'r...n': [],
      'amd|intel': [],
      '[9800]\\': ['ryzen7'],
    },
    'finds categories, cooler types and colors in Japanese': {
      マザボ: ['atxBoard', 'microAtxBoard'],
      簡易水冷: ['aio'],
      空冷: ['airCooler'],
      '白 グラボ': ['rtx5070'],
    },
    'tells coolers from the maker Cooler Master': {
      クーラー: ['airCooler', 'aio'],
      'CPU クーラー': ['airCooler', 'aio'],
      'クーラー マスター': ['whiteCase'],
    },
    'splits unspaced Japanese': { 白ケース: ['whiteCase'], 玄人志向電源: ['psu650'], 水冷360: ['aio'] },
    'skips words that narrow nothing': { AM5対応のクーラー: ['airCooler'] },
    'reads Japanese units after a number': { 'ssd 2テラ': ['nvme'], '8コア': ['ryzen7'], '32ギガバイト': ['memory'] },
    'reads ギガバイト as the maker where it is no capacity': { '5070 ギガバイト': ['rtx5070'] },
    'matches a half-typed alias': {
      クロシ: ['psu650'],
      らいせ: ['ryzen7', 'ryzen5'],
      のくｃｈ: ['airCooler'],
      白グラフィ: ['rtx5070'],
    },
    'keeps its matches while the next word is being typed': {
      cl: ['memory'],
      'asus b': ['atxBoard'],
      'flare x': ['memory'],
      'msi rtx 5': ['rtx5070ti'],
    },
    'ranks an exact model first': {
      '265k': ['ultra265k', 'ultra265kf'],
      '265 k': ['ultra265k', 'ultra265kf'],
      'rtx 5070': ['rtx5070', 'rtx5070ti'],
    },
    'ranks what a part is above what it supports': {
      360: ['aio', 'whiteCase'],
      am5: ['ryzen7', 'ryzen5', 'atxBoard', 'microAtxBoard', 'airCooler'],
    },
    'reads a kit as its modules': {
      '16GB×2枚組': ['memory'],
      '16GB x2': ['memory'],
      '2 x 16 GB': ['memory'],
      '32GB x2': [],
    },
    'takes 無印 for the model without a suffix': { '5070 無印': ['rtx5070'], '無印 265K': ['ultra265k'] },
    'corrects one typo in a word of five letters or more': {
      ironwlof: ['hdd'],
      'vemtus 5070': ['rtx5070ti'],
      noctuua: ['airCooler'],
      aeor: [],
    },
    'corrects no model number': { '9700x3d': [], sn7200: [] },
    'finds a name among the words of a shop': {
      'AMD Ryzen 7 9800X3D BOX (8-Core)': ['ryzen7'],
      'RTX 5070 AERO 新品': ['rtx5070'],
    },
    'requires every word': { 'rtx 4070': [], 'noctua 虎徹': [] },
  }),
)('%s', (_, expectedKeysByQuery) => {
  test.each(Object.entries(expectedKeysByQuery))('%s', (query, expectedKeys) => {
    expect(searchKeys(query)).toEqual(expectedKeys);
  });
});

test('lists every part for a blank query', () => {
  expect(searchKeys(' 　')).toEqual(Object.keys(PARTS));
});

test('takes 1660s for the SUPER', () => {
  const parts = ['GTX 1660', 'GTX 1660 SUPER'].map((name) => createGpu({ name }));

  expect(searchParts(createSearchIndex(parts), '1660s')).toEqual([parts[1]]);
});

test('offers the closest parts for a query without a match', () => {
  expect(searchKeys('rtx 5070 eagle')).toEqual([]);
  expect(findClosestParts(searchIndex, 'rtx 5070 eagle')).toEqual([PARTS.rtx5070]);
});

test('an index that is built in time slices finds the same parts', async () => {
  const slicedIndex = await createSearchIndexInTimeSlices(Object.values(PARTS), scheduler);

  expect(searchParts(slicedIndex, 'am5')).toEqual(searchParts(searchIndex, 'am5'));
});

test('every alias finds a part that is named after its target', () => {
  const unmatchedAliases = Object.entries(ALIASES).flatMap(([target, aliases]) => {
    const targetIndex = createSearchIndex([createCase({ name: target })]);
    return aliases.filter((alias) => searchParts(targetIndex, alias).length === 0);
  });

  expect(unmatchedAliases).toEqual([]);
});

describe('finds every part', () => {
  test.each([
    ['by its maker and name', (part) => `${part.maker} ${part.name}`],
    ['by its name without spaces or punctuation', (part) => part.name.replace(/[\W_]/g, '')],
    ['by its name in reverse word order', (part) => part.name.split(' ').reverse().join(' ')],
    ['by its model with spaces for hyphens', (part) => (part.model ?? part.name).replaceAll('-', ' ')],
  ])('%s', (_, getQuery) => {
    const unmatchedParts = Object.values(PARTS).filter(
      (part) => !searchParts(searchIndex, getQuery(part)).includes(part),
    );

    expect(unmatchedParts.map(getQuery)).toEqual([]);
  });
});
