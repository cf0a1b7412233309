import { unpackSnapshot } from './catalogPacking.cjs';

// scripts/packCatalog.cjs writes this file from assets/catalog.json whenever Metro or Jest starts.
export const catalogSnapshot = unpackSnapshot(require('../../../assets/catalog.packed.json'));
