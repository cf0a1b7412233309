import sortBy from 'lodash/sortBy';

import { alignPart } from './alignPart';
import { findConflictingTokens, hasOtherMakerOrColor } from './findConflicts';
import { getColor, isColorWord } from './productWords';
import { matchesStatedSpecs } from './statedSpecs';
import { hasReferencePrice } from '../../builds/itemPrice';
import { hasDigit } from '../normalizeText';

const MAX_COMPARED_PART_COUNT = 30;
// Parts that share less than this fraction of the best part's words with the text are not compared.
const MIN_RELATIVE_WEIGHT = 0.6;
const MIN_MODEL_LENGTH = 5;
const NOISE_WEIGHT_FACTOR = 0.2;
// Of parts with the same words in the text, the one with the shortest name is compared first.
const NAME_LENGTH_WEIGHT = 0.002;

/** Returns a Map from each entry whose part number is in the text to the span that spells it. */
function findModelSpans(searchIndex, { spansByText }) {
  const spansByEntry = new Map();
  spansByText.forEach((spans, text) => {
    const entries = text.length >= MIN_MODEL_LENGTH && hasDigit(text) && searchIndex.entriesByModel.get(text);
    const span = entries && spans.find(({ startsWord }) => startsWord);
    if (span) {
      entries.forEach((entry) => spansByEntry.set(entry, span));
    }
  });
  return spansByEntry;
}

/** Returns the entries whose names share the most and the rarest words with the text. */
function findSimilarEntries(searchIndex, { spansByText }, isEligible) {
  const weights = new Map();
  spansByText.forEach(([{ tokens, isWhole }], word) => {
    const entries = searchIndex.entriesByNameWord.get(word);
    const repeatsSpec = tokens[0].specs && tokens[0].text === word;
    if (entries && !repeatsSpec) {
      const isWeak = tokens.every((token) => token.isNoise) || (!isWhole && word.length < 3);
      const weight = Math.log(1 + searchIndex.parts.length / entries.length) * (isWeak ? NOISE_WEIGHT_FACTOR : 1);
      let previousEntry;
      for (const entry of entries) {
        if (entry !== previousEntry) {
          weights.set(entry, (weights.get(entry) ?? 0) + weight);
        }
        previousEntry = entry;
      }
    }
  });

  let minWeight = 0;
  const weightedEntries = [];
  weights.forEach((weight, entry) => {
    if (weight >= minWeight && isEligible(entry.part)) {
      minWeight = Math.max(minWeight, weight * MIN_RELATIVE_WEIGHT);
      const penalty = hasReferencePrice(entry.part) ? 0 : entry.part.name.length * NAME_LENGTH_WEIGHT;
      weightedEntries.push({ entry, weight: weight - penalty });
    }
  });
  return weightedEntries
    .filter(({ weight }) => weight >= minWeight)
    .sort((first, second) => second.weight - first.weight || first.entry.rank - second.entry.rank)
    .slice(0, MAX_COMPARED_PART_COUNT)
    .map(({ entry }) => entry);
}

function compareEntry(productText, { part, rank }, modelSpan) {
  const alignment = alignPart(productText, part, modelSpan);
  const conflictingTokens = findConflictingTokens(productText, alignment);
  // "5600" does not count towards a match of "5600X".
  const matchedTokens = [...new Set([...alignment.nameTokens, ...alignment.makerTokens])].filter(
    (token) => !conflictingTokens.some(({ word }) => word === token.word),
  );
  const significantTokens = matchedTokens.filter(({ isNoise, text }) => !isNoise && !isColorWord(text, part.category));
  return {
    ...alignment,
    rank,
    conflictingTokens,
    significantTokens,
    matchedTokenCount: matchedTokens.length,
    hasConflict: conflictingTokens.length > 0 || hasOtherMakerOrColor(productText, alignment),
  };
}

function sortMatches(matches, { text, specs }) {
  return sortBy(matches, [
    // How well the name fits the text
    ({ significantTokens }) => -significantTokens.length,
    ({ hasConflict }) => hasConflict,
    ({ matchedTokenCount }) => -matchedTokenCount,
    ({ missingWords }) => missingWords.length > 0,
    ({ modelSpan }) => !modelSpan,
    // What tokens do not tell apart: NITRO+ from NITRO, and a stated latency from an unknown one
    ({ part }) => part.name.includes('+') !== text.includes('+'),
    ({ part }) => Boolean(specs.casLatency) && part.specs.casLatency !== specs.casLatency,
    // The plainest, where the text leaves a choice
    ({ part, omittedWords }) =>
      omittedWords.some((word) => isColorWord(word, part.category) && getColor(word) !== 'black'),
    ({ part }) => !hasReferencePrice(part),
    ({ missingWords, omittedWords }) => missingWords.length + omittedWords.length,
    ({ rank }) => rank,
  ]);
}

/** Compares `productText` with the parts that resemble it and have the specs that it states. Best match first. */
export function findProductMatches(searchIndex, productText, category) {
  const isInCategory = (part) => !category || part.category === category;
  const isEligible = (part) => isInCategory(part) && matchesStatedSpecs(productText.specs, part);
  const modelSpans = findModelSpans(searchIndex, productText);
  // A part number may hold what reads as a size, and that of a memory module is sold in kits of any size.
  const modelEntries = [...modelSpans]
    .filter(([{ part }, span]) =>
      part.category === 'memory' || span.tokens.some(({ specs }) => specs) ? isInCategory(part) : isEligible(part),
    )
    .map(([entry]) => entry);
  const entries = new Set([...modelEntries, ...findSimilarEntries(searchIndex, productText, isEligible)]);

  const matches = [...entries].map((entry) => compareEntry(productText, entry, modelSpans.get(entry)));
  return sortMatches(matches, productText);
}
