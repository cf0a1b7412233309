import countBy from 'lodash/countBy';
import partition from 'lodash/partition';

import { hasReferencePrice } from '../builds/itemPrice';

/** The specs whose most common values mark a part as mainstream. "All" alternates the categories in this order. */
const MAINSTREAM_SPECS = {
  cpu: ['generation', 'socket'],
  gpu: ['chipset'],
  motherboard: ['chipset', 'socket'],
  memory: ['capacityGb', 'speedMts', 'type', 'modules'],
  cooler: ['type'],
  storage: ['capacityGb', 'kind', 'interface'],
  case: ['psuFormFactors', 'radiatorSizesMm'],
  psu: ['wattage', 'rating'],
};

const MAKER_WEIGHT = 0.5;
const REPETITION_WEIGHT = 0.6;

// Makers release the most variants of what currently sells, so a value's count in the catalog measures demand.
function scoreParts(parts, specNames) {
  const makerCounts = countBy(parts, (part) => part.maker);
  const specCounts = specNames.map((specName) => countBy(parts, (part) => part.specs[specName]));
  const medianPriceJpy = parts.map((part) => part.priceJpy).sort((first, second) => first - second)[
    Math.floor(parts.length / 2)
  ];

  return parts.map((part) => {
    const specScore = specNames.reduce((sum, name, index) => sum + Math.log(specCounts[index][part.specs[name]]), 0);
    const priceDistance = Math.abs(Math.log(part.priceJpy / medianPriceJpy));
    return { part, score: specScore + MAKER_WEIGHT * Math.log(makerCounts[part.maker]) - priceDistance };
  });
}

function sortByScore(entries) {
  return entries.sort((first, second) => second.score - first.score);
}

// Keeps one maker's variants of a product from filling the first screen.
function penalizeRepetitions(sortedEntries, specName) {
  const occurrenceCounts = new Map();
  return sortedEntries.map(({ part, score }) => {
    const productKey = part.maker + part.specs[specName];
    const occurrenceCount = (occurrenceCounts.get(productKey) ?? 0) + 1;
    occurrenceCounts.set(productKey, occurrenceCount);
    return { part, score: score - REPETITION_WEIGHT * Math.log(occurrenceCount) };
  });
}

function orderCategory(parts, specNames) {
  const entries = sortByScore(scoreParts(parts, specNames));
  return sortByScore(penalizeRepetitions(entries, specNames[0])).map(({ part }) => part);
}

function interleaveLists(lists) {
  const maxLength = Math.max(...lists.map((list) => list.length));
  const elements = [];
  for (let index = 0; index < maxLength; index += 1) {
    for (const list of lists) {
      if (index < list.length) {
        elements.push(list[index]);
      }
    }
  }
  return elements;
}

/**
 * Returns all parts with the categories alternating: the priced ones, current and mainstream first, and then the
 * unpriced ones in the catalog's order.
 */
export function getPartsInDefaultOrder(partsByCategory) {
  const categoryLists = Object.entries(MAINSTREAM_SPECS).map(([category, specNames]) => {
    const [pricedParts, unpricedParts] = partition(partsByCategory[category], hasReferencePrice);
    return { pricedParts: orderCategory(pricedParts, specNames), unpricedParts };
  });
  return interleaveLists(categoryLists.map(({ pricedParts }) => pricedParts)).concat(
    interleaveLists(categoryLists.map(({ unpricedParts }) => unpricedParts)),
  );
}
