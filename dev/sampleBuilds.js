import mapValues from 'lodash/mapValues';

import catalogSnapshot from '../assets/catalog.json';

/** Set once the samples are stored, so that deleted samples do not return. */
export const SAMPLES_STORED_KEY = 'dev.samplesStored';

const SAMPLES = {
  gaming: {
    names: { en: '1440p gaming', ja: 'WQHD ゲーミング' },
    partIds: [
      'cpu-9800x3d',
      'motherboard-msi-mag-b850-tomahawk-max-wifi',
      'memory-gskill-flare-x5-ddr5-6000-2x16gb',
      'gpu-msi-rtx-5070-ti-ventus-3x-oc-16gb',
      'storage-wd-black-sn7100-1tb',
      'psu-corsair-rm850x-2024',
      'case-nzxt-h5-flow-2024-black',
      'cooler-deepcool-ak620',
    ],
  },
  white: {
    names: { en: 'White compact', ja: '白いミニタワー' },
    partIds: [
      'cpu-9700x',
      'motherboard-gigabyte-b850m-aorus-elite-wifi6e-ice',
      'memory-corsair-vengeance-ddr5-6000-cl38-2x16gb-white',
      'gpu-asus-rx-9060-xt-dual-white-16gb',
      'storage-wd-black-sn7100-1tb',
      'psu-corsair-rm750e-2025-white',
      'case-asus-prime-ap201-tg-white',
      'cooler-montech-nx400-white',
    ],
  },
  warning: {
    names: { en: 'Video editing', ja: '動画編集用' },
    partIds: [
      'cpu-270k-plus',
      'motherboard-asrock-z890-pro-rs-wifi',
      'memory-gskill-flare-x5-ddr5-6000-2x16gb',
      'gpu-asus-rtx-5070-dual-oc-12gb',
      'storage-kioxia-exceria-g3-2tb',
      'storage-seagate-ironwolf-8tb',
      'psu-gigabyte-p550b',
      'case-nzxt-h5-flow-2024-black',
      'cooler-deepcool-le360-v2-black',
    ],
  },
  shopping: {
    names: { en: 'Buying this month', ja: '今月組むPC' },
    partIds: [
      'cpu-9700x',
      'motherboard-msi-mag-b850-tomahawk-max-wifi',
      'memory-gskill-flare-x5-ddr5-6000-2x16gb',
      'gpu-asus-rtx-5070-dual-oc-12gb',
      'storage-kioxia-exceria-g3-2tb',
      'psu-corsair-rm850x-2024',
      'case-nzxt-h5-flow-2024-black',
      'cooler-deepcool-ak620',
    ],
    otherItems: [
      { names: { en: 'Windows 11 Home', ja: 'Windows 11 Home' }, priceJpy: 18000 },
      { names: { en: 'Case fan', ja: 'ケースファン' }, priceJpy: 1500, quantity: 2 },
      { names: { en: 'Monitor', ja: 'モニター' } },
    ],
    boughtLineCount: 3,
  },
  error: {
    names: { en: 'My first PC', ja: 'はじめての自作' },
    partIds: [
      'cpu-270k-plus',
      'motherboard-msi-mag-b850-tomahawk-max-wifi',
      'memory-gskill-flare-x5-ddr5-6000-2x16gb',
      'gpu-msi-rtx-5070-ti-ventus-3x-oc-16gb',
      'psu-gigabyte-p550b',
      'case-nzxt-h5-flow-2024-black',
    ],
  },
};

function findCatalogPart(partId) {
  return catalogSnapshot.parts.find(({ id }) => id === partId);
}

export function getCatalogPart(partId) {
  const part = findCatalogPart(partId);
  if (!part) {
    throw new Error(`partId=${partId} is not in assets/catalog.json`);
  }
  return part;
}

/** Returns a build description for each key of SAMPLES, without any part that left the catalog. */
export function getSampleBuilds(language) {
  const localize = ({ names, ...fields }) => ({ ...fields, name: names[language] ?? names.en });
  return mapValues(SAMPLES, ({ partIds, otherItems = [], ...fields }) => ({
    ...localize(fields),
    parts: partIds.map(findCatalogPart).filter(Boolean),
    otherItems: otherItems.map(localize),
  }));
}
