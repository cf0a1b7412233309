import maxBy from 'lodash/maxBy';

import catalogSnapshot from '../../assets/catalog.json';
import { getCatalogPart } from '../../dev/sampleBuilds';
import { CATEGORIES } from '../../redux/catalog/categories';

const LONGEST_NAMES = {
  en: 'Workstation for 8K video and 3D graphics',
  ja: '８Ｋ動画編集と３ＤＣＧレンダリングも快適にこなせる予算度外視の最強ワークステ構成',
};

/** The longest build name, the longest part name of each category, and a seven-digit total. */
export function getLongestBuild(language) {
  const parts = CATEGORIES.map((category) =>
    maxBy(
      catalogSnapshot.parts.filter((part) => part.category === category),
      (part) => part.name.length,
    ),
  );
  return { name: LONGEST_NAMES[language], parts, memoryQuantity: 8, inCompare: true };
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
