import maxBy from 'lodash/maxBy';
import times from 'lodash/times';

import catalogSnapshot from '../../assets/catalog.json';
import { getCatalogPart } from '../../dev/sampleBuilds';
import { MAX_OTHER_ITEM_COUNT, MAX_OTHER_ITEM_QUANTITY } from '../../redux/builds/limits';
import { CATEGORIES } from '../../redux/catalog/categories';

const LONGEST_NAMES = {
  en: 'Workstation for 8K video and 3D graphics',
  ja: '８Ｋ動画編集と３ＤＣＧレンダリングも快適にこなせる予算度外視の最強ワークステ構成',
};

/** The longest build name, the longest part name of each category, a seven-digit total and the most other items. */
export function getLongestBuild(language) {
  const parts = CATEGORIES.map((category) =>
    maxBy(
      catalogSnapshot.parts.filter((part) => part.category === category),
      (part) => part.name.length,
    ),
  );
  const otherItems = times(MAX_OTHER_ITEM_COUNT, (index) => ({
    name: index === 0 ? LONGEST_NAMES[language].repeat(2) : `${LONGEST_NAMES[language].slice(0, 11)} ${index}`,
    priceJpy: index === 1 ? null : 12800,
    quantity: index === 0 ? MAX_OTHER_ITEM_QUANTITY : 1,
  }));
  return { name: LONGEST_NAMES[language], parts, otherItems, memoryQuantity: 8, inCompare: true };
}

/** Parts without a price, an owned memory kit, and a pasted line that names no catalog part. */
export function getOldPcBuild() {
  const findUnpricedPart = (category, matchesSpecs) =>
    catalogSnapshot.parts.find(
      (part) => part.category === category && part.priceJpy === null && matchesSpecs(part.specs),
    );
  return {
    parts: [
      findUnpricedPart('cpu', (specs) => specs.generation === 'Ryzen 3000'),
      findUnpricedPart('motherboard', (specs) => specs.chipset === 'B450' && specs.memorySlots === 4),
      getCatalogPart('memory-gskill-aegis-ddr4-3200-2x8gb'),
    ],
    priceOverrides: { memory: 0 },
    otherItems: [{ name: 'GTX 1660 SUPER', priceJpy: 15000, uncheckedCategory: 'gpu' }],
  };
}

export function createCatalogBuild(partIds) {
  return { parts: partIds.map(getCatalogPart) };
}

export const BUILD_WITH_MISSING_PARTS = createCatalogBuild([
  'cpu-9800x3d',
  'motherboard-asrock-b650-steel-legend-wifi',
  'memory-gskill-flare-x5-ddr5-6000-2x16gb',
  'psu-lian-li-sp1000-platinum-white',
  'case-nzxt-h5-flow-2024-black',
]);
