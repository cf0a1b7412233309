// The compact form in which the snapshot is bundled. CommonJS, because Metro's configuration loads it too.
const chunk = require('lodash/chunk');
const groupBy = require('lodash/groupBy');
const isMatch = require('lodash/isMatch');
const once = require('lodash/once');
const partition = require('lodash/partition');
const zipObject = require('lodash/zipObject');

// Unpacking one chunk takes about 2 ms without a JIT compiler.
const CHUNK_PART_COUNT = 200;
const AMAZON_SEARCH_URL = 'https://www.amazon.co.jp/s?k=';

function getSearchUrls(searchQuery) {
  return {
    amazonUrl: AMAZON_SEARCH_URL + searchQuery,
    rakutenUrl: `https://search.rakuten.co.jp/search/mall/${searchQuery}/`,
  };
}

/** Returns the query of a part whose two retailer URLs search for the same text, and otherwise both URLs. */
function packLinks({ amazonUrl, rakutenUrl }) {
  const searchQuery = amazonUrl?.slice(AMAZON_SEARCH_URL.length) ?? '';
  return isMatch({ amazonUrl, rakutenUrl }, getSearchUrls(searchQuery)) ? searchQuery : { amazonUrl, rakutenUrl };
}

function unpackLinks(links) {
  return typeof links === 'string' ? getSearchUrls(links) : links;
}

// Hermes stores a string in two bytes per character as soon as one of them is not ASCII.
function escapeNonAscii(json) {
  return json.replace(/[^ -~]/g, (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

/** Returns JSON text that lists the field names once. All `parts` must have the same fields. */
function packChunk(parts) {
  const { amazonUrl, rakutenUrl, specs, ...fields } = parts[0];
  const fieldNames = Object.keys(fields);
  const specNames = Object.keys(specs);
  const rows = parts.map((part) => [
    fieldNames.map((name) => part[name]),
    specNames.map((name) => part.specs[name]),
    packLinks(part),
  ]);
  return escapeNonAscii(JSON.stringify({ fieldNames, specNames, rows }));
}

function unpackChunk(chunkText) {
  const { fieldNames, specNames, rows } = JSON.parse(chunkText);
  return rows.map(([fieldValues, specValues, links]) =>
    Object.assign(zipObject(fieldNames, fieldValues), unpackLinks(links), { specs: zipObject(specNames, specValues) }),
  );
}

function packParts(parts) {
  return Object.values(groupBy(parts, 'category'))
    .flatMap((categoryParts) => chunk(categoryParts, CHUNK_PART_COUNT))
    .map(packChunk);
}

function packSnapshot({ version, revision, removedIds, parts }) {
  const [unpricedParts, pricedParts] = partition(parts, (part) => part.priceJpy === null);
  return {
    version,
    revision,
    removedIds,
    pricedChunks: packParts(pricedParts),
    unpricedChunks: packParts(unpricedParts),
  };
}

/**
 * Returns the snapshot with only the priced `parts`. Each function of `deferredChunks` returns some of the others,
 * as the same objects on every call.
 */
function unpackSnapshot({ pricedChunks, unpricedChunks, ...fields }) {
  return {
    ...fields,
    parts: pricedChunks.flatMap(unpackChunk),
    deferredChunks: unpricedChunks.map((chunkText) => once(() => unpackChunk(chunkText))),
  };
}

module.exports = { packSnapshot, unpackSnapshot };
