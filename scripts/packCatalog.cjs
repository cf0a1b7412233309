const { existsSync, readFileSync, writeFileSync } = require('node:fs');

const { packSnapshot } = require('../src/infrastructure/services/catalogPacking.cjs');

const SNAPSHOT_PATH = require.resolve('../assets/catalog.json');
const PACKED_PATH = SNAPSHOT_PATH.replace(/json$/, 'packed.json');

/** Writes assets/catalog.packed.json, which git ignores. Metro and Jest call this on every start, so it is never stale. */
module.exports = function packCatalog() {
  const packedText = JSON.stringify(packSnapshot(JSON.parse(readFileSync(SNAPSHOT_PATH, 'utf8'))));
  // Another bundler may be reading the file.
  if (!existsSync(PACKED_PATH) || readFileSync(PACKED_PATH, 'utf8') !== packedText) {
    writeFileSync(PACKED_PATH, packedText);
  }
};
