const AMD_300_SERIES = ['A320', 'B350', 'X370'];
const AMD_400_SERIES = ['B450', 'X470'];
const AMD_500_SERIES = ['A520', 'B550', 'X570'];
const AMD_600_SERIES = ['A620', 'A620A', 'B650', 'B650E', 'X670', 'X670E'];
const INTEL_100_SERIES = ['H110', 'B150', 'H170', 'Z170'];
const INTEL_200_SERIES = ['B250', 'H270', 'Z270'];
const INTEL_300_SERIES = ['H310', 'B360', 'B365', 'H370', 'Z370', 'Z390'];
const INTEL_600_SERIES = ['H610', 'B660', 'H670', 'Z690'];
const INTEL_700_SERIES = ['B760', 'H770', 'Z790'];

/** By CPU generation: the chipsets that their maker lists as `unsupported`, and those that are `older` than the CPU. */
const CHIPSETS_BY_GENERATION = new Map([
  ['Ryzen 1000', { unsupported: AMD_500_SERIES }],
  ['Ryzen 2000G', { unsupported: AMD_500_SERIES, older: AMD_300_SERIES }],
  ['Ryzen 2000', { unsupported: ['A520', 'B550'], older: AMD_300_SERIES }],
  ['Ryzen 3000G', { unsupported: ['A520', 'B550'], older: [...AMD_300_SERIES, ...AMD_400_SERIES] }],
  ['Ryzen 3000', { older: [...AMD_300_SERIES, ...AMD_400_SERIES] }],
  ['Ryzen 4000', { older: [...AMD_300_SERIES, ...AMD_400_SERIES, ...AMD_500_SERIES] }],
  ['Ryzen 5000', { older: [...AMD_300_SERIES, ...AMD_400_SERIES, ...AMD_500_SERIES] }],
  ['Ryzen 8000', { older: AMD_600_SERIES }],
  ['Ryzen 9000', { older: AMD_600_SERIES }],
  ['Core 6th Gen', { unsupported: INTEL_300_SERIES }],
  ['Core 7th Gen', { unsupported: INTEL_300_SERIES, older: INTEL_100_SERIES }],
  ['Core 8th Gen', { unsupported: [...INTEL_100_SERIES, ...INTEL_200_SERIES] }],
  [
    'Core 9th Gen',
    { unsupported: [...INTEL_100_SERIES, ...INTEL_200_SERIES], older: ['H310', 'B360', 'H370', 'Z370'] },
  ],
  ['Core 11th Gen', { unsupported: ['H410', 'B460'], older: ['H470', 'Z490'] }],
  ['Core 13th Gen', { older: INTEL_600_SERIES }],
  ['Core 14th Gen', { older: [...INTEL_600_SERIES, ...INTEL_700_SERIES] }],
  ['Core Ultra 200S Plus', { older: ['H810', 'B860', 'Z890'] }],
]);

/** The sockets on which some chipsets do not support some generations. */
export const SOCKETS_WITH_CHIPSET_LIMITS = ['AM4', 'LGA1151', 'LGA1200'];

export const ENTRY_CHIPSETS = ['A320', 'A520', 'A620', 'A620A', 'B840', 'H110', 'H310', 'H410', 'H510', 'H610', 'H810'];

export const GENERATIONS_WITHOUT_RESIZABLE_BAR = [
  'Ryzen 1000',
  'Ryzen 2000',
  'Ryzen 2000G',
  'Ryzen 3000G',
  'Core 6th Gen',
  'Core 7th Gen',
  'Core 8th Gen',
  'Core 9th Gen',
];

export function isChipsetUnsupported({ chipset, generation }) {
  return CHIPSETS_BY_GENERATION.get(generation)?.unsupported?.includes(chipset) ?? false;
}

export function isChipsetOlderThanCpu({ chipset, generation }) {
  return CHIPSETS_BY_GENERATION.get(generation)?.older?.includes(chipset) ?? false;
}
