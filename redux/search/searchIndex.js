import range from 'lodash/range';

import { getNormalizedWords, normalizeText } from './normalizeText';
import { getSearchFields } from './searchFields';

// An entry is `{ part, rank, nameField, fields }`, where `rank` is the part's index in the order that breaks ties.
// A field is a distinct text that parts are found by, with the entries of those parts:
//   { kind: 'primary', compactText: 'amdryzen79800x3d', spacedText: ' amd ryzen 7 9800x3d ', entries }

// Shops add or drop the suffix of a part number that names its sales region or packaging.
const MODEL_SUFFIX_PATTERN = /(?:[-/](?:am|ec|eu|it|kr|na|uk|us|ww)|[-/]?(?:jp|box|wof))$/i;

export function getModelKey(model) {
  return normalizeText(model.replace(MODEL_SUFFIX_PATTERN, ''));
}

function createEmptyIndex(parts) {
  return {
    parts,
    fields: [],
    keywordFields: { primary: new Map(), secondary: new Map() },
    entriesByNameWord: new Map(),
    entriesByModel: new Map(),
    vocabulary: new Set(),
    makers: new Map(),
  };
}

function appendValue(listsByKey, key, value) {
  const values = listsByKey.get(key);
  if (values) {
    values.push(value);
  } else {
    listsByKey.set(key, [value]);
  }
}

function addField(searchIndex, kind, words) {
  const field = { kind, compactText: words.join(''), spacedText: ` ${words.join(' ')} `, entries: [] };
  searchIndex.fields.push(field);
  return field;
}

function getKeywordField(searchIndex, kind, keyword) {
  let field = searchIndex.keywordFields[kind].get(keyword);
  if (!field) {
    const words = getNormalizedWords(keyword);
    field = addField(searchIndex, kind, words);
    searchIndex.keywordFields[kind].set(keyword, field);
    words.forEach((word) => searchIndex.vocabulary.add(word));
  }
  return field;
}

function addPart(searchIndex, part, rank) {
  const { name, model, primary, secondary } = getSearchFields(part);
  const nameWords = getNormalizedWords(name);
  const nameField = addField(searchIndex, 'primary', nameWords);
  const fields = [
    nameField,
    ...primary.map((keyword) => getKeywordField(searchIndex, 'primary', keyword)),
    ...secondary.map((keyword) => getKeywordField(searchIndex, 'secondary', keyword)),
  ];
  const entry = { part, rank, nameField, fields };

  if (model) {
    fields.push(addField(searchIndex, 'model', getNormalizedWords(model)));
    appendValue(searchIndex.entriesByModel, getModelKey(model), entry);
  }
  fields.forEach((field) => field.entries.push(entry));
  nameWords.forEach((word) => {
    appendValue(searchIndex.entriesByNameWord, word, entry);
    searchIndex.vocabulary.add(word);
  });
  if (!searchIndex.makers.has(part.maker)) {
    searchIndex.makers.set(part.maker, normalizeText(part.maker));
  }
}

/**
 * Returns the index of `parts`, whose order breaks ties between matches.
 *
 * @param {import('../../src/infrastructure/api/generated/types').components['schemas']['Part'][]} parts
 */
export function createSearchIndex(parts) {
  const searchIndex = createEmptyIndex(parts);
  parts.forEach((part, rank) => addPart(searchIndex, part, rank));
  return searchIndex;
}

/** Resolves to `createSearchIndex(parts)`, and yields to the event loop between frames. */
export async function createSearchIndexInTimeSlices(parts, scheduler) {
  const searchIndex = createEmptyIndex(parts);
  await scheduler.mapInTimeSlices(range(parts.length), (rank) => addPart(searchIndex, parts[rank], rank));
  return searchIndex;
}
