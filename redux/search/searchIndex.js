import chunk from 'lodash/chunk';
import range from 'lodash/range';

import { getNormalizedWords, normalizeText } from './normalizeText';
import { getSearchFields } from './searchFields';

// An entry is `{ part, rank, fields }`, where `rank` is the part's index in the order that breaks ties.
// A field is a text that parts are found by, with the entries of those parts:
//   { kind: 'primary', compactText: 'amdryzen79800x3d', spacedText: ' amd ryzen 7 9800x3d ', entries }
// A block is a few fields with their joined `compactText`, so that one test skips them all.

const FIELDS_PER_BLOCK = 16;
// Shops add or drop the suffix of a part number that names its sales region or packaging.
const MODEL_SUFFIX_PATTERN = /(?: (?:am|ec|eu|it|kr|na|uk|us|ww)|jp|box|wof) $/;

function createField(kind, words) {
  return { kind, compactText: words.join(''), spacedText: ` ${words.join(' ')} `, entries: [] };
}

function getFieldModelKey({ spacedText }) {
  return spacedText.replace(MODEL_SUFFIX_PATTERN, '').replaceAll(' ', '');
}

/** Returns the key of the part number `model` in `entriesByModel`. */
export function getModelKey(model) {
  return getFieldModelKey(createField('model', getNormalizedWords(model)));
}

function appendValue(listsByKey, key, value) {
  const values = listsByKey.get(key);
  if (values) {
    values.push(value);
  } else {
    listsByKey.set(key, [value]);
  }
}

function createIndexBuilder(parts) {
  const fields = [];
  const keywordFields = { primary: new Map(), secondary: new Map() };
  const keywordWords = [];
  const entriesByNameWord = new Map();
  const entriesByModel = new Map();
  const makers = new Set();

  function addField(kind, words) {
    const field = createField(kind, words);
    fields.push(field);
    return field;
  }

  function addKeywordField(kind, keyword) {
    const words = getNormalizedWords(keyword);
    const field = addField(kind, words);
    keywordFields[kind].set(keyword, field);
    keywordWords.push(...words);
    return field;
  }

  function addPart(rank) {
    const part = parts[rank];
    const { name, model, primary, secondary } = getSearchFields(part);
    const nameWords = getNormalizedWords(name);
    const entry = { part, rank, fields: [addField('primary', nameWords)] };

    primary.forEach((keyword) =>
      entry.fields.push(keywordFields.primary.get(keyword) ?? addKeywordField('primary', keyword)),
    );
    secondary.forEach((keyword) =>
      entry.fields.push(keywordFields.secondary.get(keyword) ?? addKeywordField('secondary', keyword)),
    );
    if (model) {
      const modelField = addField('model', getNormalizedWords(model));
      entry.fields.push(modelField);
      appendValue(entriesByModel, getFieldModelKey(modelField), entry);
    }
    entry.fields.forEach((field) => field.entries.push(entry));
    nameWords.forEach((word) => appendValue(entriesByNameWord, word, entry));
    makers.add(part.maker);
  }

  function buildIndex() {
    return {
      parts,
      blocks: chunk(fields, FIELDS_PER_BLOCK).map((blockFields) => ({
        fields: blockFields,
        compactText: blockFields.map((field) => field.compactText).join(' '),
      })),
      entriesByNameWord,
      entriesByModel,
      vocabulary: new Set([...entriesByNameWord.keys(), ...keywordWords]),
      makers: new Set([...makers].map(normalizeText)),
    };
  }

  return { addPart, buildIndex };
}

/**
 * Returns the index of `parts`, whose order breaks ties between matches.
 *
 * @param {import('../../src/infrastructure/api/generated/types').components['schemas']['Part'][]} parts
 */
export function createSearchIndex(parts) {
  const { addPart, buildIndex } = createIndexBuilder(parts);
  range(parts.length).forEach(addPart);
  return buildIndex();
}

/** Resolves to `createSearchIndex(parts)`, and yields to the event loop between frames. */
export async function createSearchIndexInTimeSlices(parts, scheduler) {
  const { addPart, buildIndex } = createIndexBuilder(parts);
  await scheduler.mapInTimeSlices(range(parts.length), addPart);
  return buildIndex();
}
