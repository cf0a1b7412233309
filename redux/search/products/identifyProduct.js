import minBy from 'lodash/minBy';
import union from 'lodash/union';

import { findProductMatches } from './findProductMatches';
import { readProductText } from './readProductText';
import { selectClosestParts } from './selectClosestParts';
import { selectVariants } from './selectVariants';
import { getNormalizedWords } from '../normalizeText';

/** Returns the part whose maker and name are exactly `text`, as in Kumiki's share text. */
function findPartByFullName(searchIndex, text, category) {
  const entryLists = getNormalizedWords(text).map((word) => searchIndex.entriesByNameWord.get(word) ?? []);
  const isNamed = (part) => text.endsWith(part.name) && text === `${part.maker} ${part.name}`;
  return minBy(entryLists, 'length')?.find(({ part }) => isNamed(part) && (!category || part.category === category))
    ?.part;
}

/**
 * Reads `text` as the name of one product among other words, as shops and builders write it, and returns:
 * - `variants`: the parts of the product that it identifies, the one to prefer first, or none if it leaves a doubt;
 * - `closestParts`: those, and then the parts that it may mean. None has another model number;
 * - `statedSpecs`: the specs that it states;
 * - `namesMaker`: whether it has a maker of the catalog, and `isOnlyMaker`: whether it has nothing else;
 * - `coverage`: the fraction of its significant words that the closest name has.
 */
export function identifyProduct(searchIndex, text, category = null) {
  const productText = readProductText(searchIndex, text);
  const matches = findProductMatches(searchIndex, productText, category);
  const namedPart = findPartByFullName(searchIndex, text, category);
  const variants = namedPart ? [namedPart] : selectVariants(productText, matches);
  const significantTokenCount = productText.tokens.filter((token) => !token.isNoise).length;
  return {
    variants,
    closestParts: union(variants, selectClosestParts(searchIndex, productText, matches, category)),
    statedSpecs: productText.specs,
    namesMaker: productText.makerTokens.length > 0,
    isOnlyMaker: productText.isOnlyMaker,
    coverage: (matches[0]?.significantTokens.length ?? 0) / Math.max(significantTokenCount, 1),
  };
}
