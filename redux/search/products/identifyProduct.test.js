import { identifyProduct } from './identifyProduct';
import { getPartKey, searchIndex } from '../../../test/partListFixtures';

function getIdentifiedKey(text) {
  return getPartKey(identifyProduct(searchIndex, text).variants[0]);
}

function getClosestKeys(text, category) {
  return identifyProduct(searchIndex, text, category).closestParts.map(getPartKey);
}

describe.each(
  Object.entries({
    'ignores what a shop adds to a name': {
      'AMD Ryzen 5 7600 BOX 3.8GHz 6コア/12スレッド【国内正規代理店品】': 'ryzen7600',
      'Intel(R) Core™ i5-14400F BX8071514400F': 'core14400f',
      'MSI MAG B850M MORTAR Micro ATX AM5 Motherboard': 'mortar',
      'Samsung 970 Evo 1 TB M.2-2280 PCIe 3.0 X4 NVME Solid State Drive': 'evo1tb',
      'ZOTAC GAMING GeForce RTX 5080 SOLID [PCIExp 16GB]': 'solid5080',
    },
    'ignores spacing and word order': {
      'ventus2x oc rtx5060ti 16g': 'ventus5060ti16',
      'BeQuiet PurePower12 850 W': 'purePower',
      'Vengeance 2x 16GB DDR5 5600': 'vengeance5600',
      'CoolerMaster Hyper212': 'hyper212',
    },
    'reads aliases and typos': {
      'サイズ 無限六': 'mugen6',
      'MSI B850M motrar wi-fi': 'mortarWifi',
      'asus dual oc 4070s': 'dual4070super',
    },
    'accepts a name without its leading or brand words': {
      '7600X': 'ryzen7600x',
      'i5 14400f': 'core14400f',
      'TUF B850-PLUS': 'tufPlus',
    },
    'reads a part number with any regional suffix': { '100-100001015WOF': 'ryzen7600', 'MZ-V7S2T0B/AM': 'evoPlus2tb' },
    'decodes a part number that the catalog lacks': {
      CMK32GX5M2B6000C30: 'vengeanceCl30',
      'MZ-V7S1T0B/IT': 'evoPlus1tb',
      'DUAL-RTX4070S-O12G': 'dual4070super',
    },
    'takes the priced or black one where only latency or color is open': {
      'Vengeance DDR5-6000 16GB×2': 'vengeanceCl36',
      'Fractal Terra': 'terraBlack',
    },
    'takes the stated latency and color': {
      'Vengeance 2 x 16 GB 6000 CL30': 'vengeanceCl30',
      'Terra ホワイト': 'terraWhite',
    },
    'takes a maker and specs for its plain memory': { 'Crucial PC5-44800 16GB 2枚組': 'crucialKit' },
    'does not choose between products': {
      'ASUS B850-PLUS': null,
      'MSI RTX 5060 Ti VENTUS 2X OC': null,
      'Corsair Vengeance 32GB': null,
      'Corsair RM750e': null,
      'BarraCuda 2TB HDD': null,
    },
    'does not take a chip or a spec for the only product that has it': {
      'RTX 5080': null,
      'ZOTAC RTX 5080 16GB': null,
      'Samsung 970 EVO': null,
      'DDR5-5600 32GB CL46': null,
    },
    'does not take an unknown product for one with a shorter name': {
      'Ryzen 5 7600X3D': null,
      'Ryzen 5 7600 AF': null,
      'Hyper 212 Spectrum': null,
      'Noctua NH-U12S redux': null,
      'ASUS PRIME B850-PLUS (Wi-Fi)': null,
      'ZOTAC RTX 5080 Ti SOLID': null,
      'WD Blue SN5000 4TB': null,
      'Crucial XY2K16G56Z 32GB DDR5-5600': null,
    },
    'does not take an unknown product for one with a longer name': {
      'Core i5-14400': null,
      'ASUS Dual RTX 4070 OC': null,
      'MSI RTX 5060 VENTUS': null,
    },
    'does not take another capacity, year, color or maker': {
      'Samsung 970 EVO 2TB': null,
      'Pure Power 12 1000W': null,
      'Corsair RM750e (2022)': null,
      'Fractal Design Terra Green': null,
      'MSI RTX 5080 SOLID': null,
    },
  }),
)('%s', (_, expectedKeyByText) => {
  test.each(Object.entries(expectedKeyByText))('%s', (text, expectedKey) => {
    expect(getIdentifiedKey(text)).toBe(expectedKey);
  });
});

describe('the closest parts', () => {
  test('are the products that a name leaves open', () => {
    expect(getClosestKeys('ASUS B850-PLUS').sort()).toEqual(['primePlus', 'tufPlus']);
  });

  test('have the same chip', () => {
    expect(getClosestKeys('Palit RTX 5060 StormX')).toEqual(['ventus5060']);
  });

  test.each(['Ryzen 5 7700', 'MSI RTX 5070 VENTUS 2X OC', 'Samsung 980 EVO 1TB'])(
    'never have another number than %s',
    (text) => {
      expect(getClosestKeys(text)).toEqual([]);
    },
  );

  test('have the specs of a text that states nothing else', () => {
    expect(getClosestKeys('750W', 'psu')).toEqual(['rm750e2023', 'rm750e2025']);
  });
});
