import {
  createCase,
  createCooler,
  createCpu,
  createGpu,
  createMemory,
  createMotherboard,
  createPsu,
  createStorage,
} from './partFactories';
import { createSearchIndex } from '../redux/search/searchParts';

function createCard(maker, chip, series, vramGb, fields) {
  const chipset = `GeForce RTX ${chip}`;
  return createGpu({ maker, name: `${chipset} ${series} ${vramGb}GB`, chipset, vramGb, ...fields });
}

function createKit(maker, series, { speedMts = 6000, casLatency = 36, moduleGb = 16, modules = 2, ...fields }) {
  const capacityGb = moduleGb * modules;
  const name = `${series} DDR5-${speedMts} CL${casLatency} ${capacityGb}GB (${modules}x${moduleGb}GB)`.trim();
  return createMemory({ maker, name, speedMts, casLatency, capacityGb, modules, ...fields });
}

/** A small catalog whose names are easy to mistake for each other. */
export const PARTS = {
  ryzen7600: createCpu({ maker: 'AMD', name: 'Ryzen 5 7600', model: '100-100001015BOX' }),
  ryzen7600x: createCpu({ maker: 'AMD', name: 'Ryzen 5 7600X' }),
  core14400f: createCpu({ maker: 'Intel', name: 'Core i5-14400F', socket: 'LGA1700' }),
  mortar: createMotherboard({ maker: 'MSI', name: 'MAG B850M MORTAR' }),
  mortarWifi: createMotherboard({ maker: 'MSI', name: 'MAG B850M MORTAR WIFI' }),
  tufPlus: createMotherboard({ maker: 'ASUS', name: 'TUF GAMING B850-PLUS', hasWifi: false }),
  primePlus: createMotherboard({ maker: 'ASUS', name: 'PRIME B850-PLUS', hasWifi: false }),
  vengeanceCl30: createKit('Corsair', 'VENGEANCE', { casLatency: 30, priceJpy: null }),
  vengeanceCl36: createKit('Corsair', 'VENGEANCE', {}),
  vengeance5600: createKit('Corsair', 'VENGEANCE', { speedMts: 5600 }),
  crucialKit: createKit('Crucial', '', { speedMts: 5600, casLatency: 46 }),
  kingstonModule: createKit('Kingston', 'ValueRAM', { moduleGb: 32, modules: 1, model: 'KVR60U36BD8-32' }),
  ventus5060: createCard('MSI', '5060', 'VENTUS 2X OC', 8),
  ventus5060ti8: createCard('MSI', '5060 Ti', 'VENTUS 2X OC', 8),
  ventus5060ti16: createCard('MSI', '5060 Ti', 'VENTUS 2X OC', 16),
  dual4070super: createCard('ASUS', '4070 SUPER', 'Dual OC', 12),
  solid5080: createCard('ZOTAC', '5080', 'SOLID', 16),
  evo1tb: createStorage({ maker: 'Samsung', name: '970 EVO 1TB', capacityGb: 1000 }),
  evoPlus1tb: createStorage({ maker: 'Samsung', name: '970 EVO Plus 1TB', capacityGb: 1000 }),
  evoPlus2tb: createStorage({ maker: 'Samsung', name: '970 EVO Plus 2TB', capacityGb: 2000, model: 'MZ-V7S2T0B-IT' }),
  blueHdd: createStorage({
    maker: 'Western Digital',
    name: 'WD Blue 4TB',
    capacityGb: 4000,
    kind: 'HDD',
    priceJpy: 10000,
  }),
  blueSsd: createStorage({
    maker: 'Western Digital',
    name: 'WD Blue SATA SSD 1TB',
    capacityGb: 1000,
    kind: 'SATA SSD',
  }),
  blueHdd1tb: createStorage({ maker: 'Western Digital', name: 'WD Blue 1TB', capacityGb: 1000, kind: 'HDD' }),
  slowHdd: createStorage({ maker: 'Seagate', name: 'BarraCuda 2TB 5400rpm', capacityGb: 2000, kind: 'HDD' }),
  fastHdd: createStorage({ maker: 'Seagate', name: 'BarraCuda 2TB 7200rpm', capacityGb: 2000, kind: 'HDD' }),
  rm750e2023: createPsu({ maker: 'Corsair', name: 'RM750e (2023)', wattage: 750 }),
  rm750e2025: createPsu({ maker: 'Corsair', name: 'RM750e (2025)', wattage: 750 }),
  purePower: createPsu({ maker: 'be quiet!', name: 'Pure Power 12 850W', wattage: 850 }),
  terraBlack: createCase({ maker: 'Fractal Design', name: 'Terra Black', color: 'black' }),
  terraWhite: createCase({ maker: 'Fractal Design', name: 'Terra White', color: 'white' }),
  mugen6: createCooler({ maker: 'Scythe', name: 'Mugen 6' }),
  nhU12s: createCooler({ maker: 'Noctua', name: 'NH-U12S', model: 'NH-U12S' }),
  hyper212: createCooler({ maker: 'Cooler Master', name: 'Hyper 212' }),
};

export const searchIndex = createSearchIndex(Object.values(PARTS));

/** Returns the key of `part` in PARTS, or null for no part. */
export function getPartKey(part) {
  return Object.keys(PARTS).find((key) => PARTS[key] === part) ?? null;
}
