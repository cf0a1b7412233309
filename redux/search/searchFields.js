import { getLargestFormFactor } from '../catalog/derivedSpecs';

// "EATX" and "microATX" are single words, so that "atx" finds neither.
const FORM_FACTOR_KEYWORDS = {
  'E-ATX': 'EATX',
  ATX: 'ATX',
  microATX: 'microATX mATX',
  'Mini-ITX': 'mITX Mini-ITX',
};
const DRIVE_KEYWORDS = { NVMe: 'M.2 NVMe SSD', 'SATA SSD': '2.5inch SATA SSD', HDD: 'HDD' };
const MODULARITY_KEYWORDS = { full: 'fully modular', semi: 'semi modular' };
const COOLER_TYPE_KEYWORDS = { air: '空冷 air', AIO: 'liquid AIO' };
const VENDORS_BY_PREFIX = { AM: 'AMD', LGA: 'Intel', GeForce: 'NVIDIA', Radeon: 'AMD', Arc: 'Intel' };

/** Words that a maker prints on every card's box, and that the catalog's names leave out. */
export const CARD_BRANDINGS = { ZOTAC: 'GAMING', SAPPHIRE: 'GAMING OC' };

function getVendor(socketOrChipset) {
  return VENDORS_BY_PREFIX[socketOrChipset.match(/^[a-z]*/i)[0]];
}

/** Returns "PC5-48000" for DDR5-6000: a module transfers 8 bytes at a time. */
function getModuleStandard(memoryType, speedMts) {
  return `${memoryType.replace('DDR', 'PC')}-${speedMts * 8}`;
}

/** `keywords` say what a part is. `secondaryKeywords` say what it belongs to or supports, and rank last. */
const KEYWORD_TABLE = {
  cpu: ({ socket, generation, cores, memoryTypes, hasIgpu }, { name }) => ({
    keywords: [socket, name.includes('X3D') && 'X3D'],
    secondaryKeywords: [generation, `${cores}cores`, `${cores}core`, hasIgpu && 'iGPU', ...memoryTypes],
  }),
  motherboard: ({ socket, chipset, formFactor, hasWifi, memoryType }) => ({
    keywords: [socket, FORM_FACTOR_KEYWORDS[formFactor], hasWifi && 'Wi-Fi'],
    secondaryKeywords: [chipset, memoryType, getVendor(socket)],
  }),
  memory: ({ type, capacityGb, modules, speedMts, casLatency }) => ({
    keywords: ['RAM', type, `${capacityGb}GB`, `${speedMts}MHz`, casLatency && `CL${casLatency}`],
    secondaryKeywords: [
      `${capacityGb / modules}GBx${modules}`,
      `x${modules}`,
      `${modules}枚`,
      getModuleStandard(type, speedMts),
    ],
  }),
  gpu: ({ chipset, vramGb, fanCount }, { maker }) => ({
    keywords: ['graphics card', chipset, `${vramGb}GB`],
    secondaryKeywords: [getVendor(chipset), 'VRAM', fanCount === 0 && 'fanless', CARD_BRANDINGS[maker]],
  }),
  storage: ({ kind, capacityGb, interface: busInterface }) => ({
    keywords: [DRIVE_KEYWORDS[kind], capacityGb >= 1000 ? `${capacityGb / 1000}TB` : `${capacityGb}GB`],
    secondaryKeywords: [`${capacityGb}GB`, busInterface.replace(/^PCIe (\d)\.0$/, 'PCIe$1.0 PCIe$1 Gen$1')],
  }),
  psu: ({ wattage, rating, formFactor, modularity }) => ({
    keywords: ['power supply', `${wattage}W`, rating],
    secondaryKeywords: [formFactor, MODULARITY_KEYWORDS[modularity]],
  }),
  case: (specs) => ({
    keywords: [FORM_FACTOR_KEYWORDS[getLargestFormFactor(specs)]],
    secondaryKeywords: [
      ...specs.supportedFormFactors.map((formFactor) => FORM_FACTOR_KEYWORDS[formFactor]),
      ...(specs.radiatorSizesMm ?? []).map((sizeMm) => `${sizeMm}mm`),
    ],
  }),
  cooler: ({ type, radiatorSizeMm, sockets }) => ({
    keywords: ['クーラー', COOLER_TYPE_KEYWORDS[type], radiatorSizeMm && `${radiatorSizeMm}mm ${radiatorSizeMm}`],
    secondaryKeywords: sockets,
  }),
};

/**
 * Returns the texts that `part` is found by.
 *
 * @param {import('../../src/infrastructure/api/generated/types').components['schemas']['Part']} part
 */
export function getSearchFields(part) {
  const { category, model, color, specs } = part;
  const { keywords, secondaryKeywords } = KEYWORD_TABLE[category](specs, part);
  return {
    name: `${part.maker} ${part.name}`,
    primary: [category, color !== 'other' && color, ...keywords].filter(Boolean),
    model,
    secondary: secondaryKeywords.filter(Boolean),
  };
}
