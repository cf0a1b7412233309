import { getNormalizedWords } from './normalizeText';
import { getSearchFields } from './searchFields';

export const FIELD_SEPARATOR = '|';
export const WORD_BOUNDARY = '^';

/**
 * Returns an empty index for `parts`, which `indexNextParts` fills. The order of `parts` breaks ties between matches.
 *
 * `text` holds each distinct field once, without spaces, so that one `indexOf` finds a word however it was spaced.
 * `boundaries` marks where the words start:
 *
 *     text        |amdryzen79800x3d|cpu|am5|
 *     boundaries  ^^  ^    ^^      ^^  ^^  ^
 *
 * @param {import('../../src/infrastructure/api/generated/types').components['schemas']['Part'][]} parts
 */
export function createSearchIndex(parts) {
  return {
    parts,
    indexedPartCount: 0,
    text: FIELD_SEPARATOR,
    boundaries: WORD_BOUNDARY,
    vocabulary: new Set(),
    fieldsByKind: { primary: new Map(), model: new Map(), secondary: new Map() },
    fieldsByEndOffset: new Map(),
  };
}

function addField(searchIndex, kind, fieldText) {
  const words = getNormalizedWords(fieldText);
  let boundaries = '';
  for (let index = 0; index < words.length; index += 1) {
    searchIndex.vocabulary.add(words[index]);
    boundaries += WORD_BOUNDARY.padEnd(words[index].length);
  }
  searchIndex.text += words.join('') + FIELD_SEPARATOR;
  searchIndex.boundaries += boundaries + WORD_BOUNDARY;

  const field = { kind, partIndices: [] };
  searchIndex.fieldsByKind[kind].set(fieldText, field);
  searchIndex.fieldsByEndOffset.set(searchIndex.text.length - 1, field);
  return field;
}

function indexFields(searchIndex, partIndex, kind, fieldTexts) {
  const fieldsByText = searchIndex.fieldsByKind[kind];
  fieldTexts.forEach((fieldText) => {
    const field = fieldsByText.get(fieldText) ?? addField(searchIndex, kind, fieldText);
    field.partIndices.push(partIndex);
  });
}

/** Indexes up to `partCount` more parts. */
export function indexNextParts(searchIndex, partCount) {
  const { parts, indexedPartCount } = searchIndex;
  const endIndex = Math.min(indexedPartCount + partCount, parts.length);
  for (let partIndex = indexedPartCount; partIndex < endIndex; partIndex += 1) {
    const { primary, model, secondary } = getSearchFields(parts[partIndex]);
    indexFields(searchIndex, partIndex, 'primary', primary);
    indexFields(searchIndex, partIndex, 'model', model);
    indexFields(searchIndex, partIndex, 'secondary', secondary);
  }
  searchIndex.indexedPartCount = endIndex;
}

/** Returns the `{ kind, partIndices }` of the field that contains `offset` of `text`. */
export function getFieldAt({ text, fieldsByEndOffset }, offset) {
  return fieldsByEndOffset.get(text.indexOf(FIELD_SEPARATOR, offset));
}
