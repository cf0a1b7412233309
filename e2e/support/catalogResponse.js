import catalogSnapshot from '../../assets/catalog.json';

/** Returns the body of a sync response that applies `changes` (`parts`, `removedIds`) to the bundled snapshot. */
export function createCatalogResponse(changes) {
  const { version, revision } = catalogSnapshot;
  return { version: changes ? version + 1 : version, revision, isFull: false, parts: [], removedIds: [], ...changes };
}
