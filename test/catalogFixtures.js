import { createCatalog } from './storedDataFactories';
import { CatalogRequestError } from '../src/infrastructure/api/catalogClient';

export const OFFLINE_CATALOG_CLIENT = { fetchCatalogChanges: () => Promise.reject(new CatalogRequestError('network')) };

/**
 * Returns `{ services, finishLoading }`. An app that is launched with these `services` holds only `parts` until
 * `finishLoading` is called, and then `deferredParts` too.
 */
export function createLoadingCatalog({ parts = [], deferredParts }) {
  const deferredChunks = [() => deferredParts];
  const loading = Promise.withResolvers();

  async function mapInTimeSlices(elements, mapElement) {
    if (elements === deferredChunks) {
      await loading.promise;
    }
    return elements.map((element) => mapElement(element));
  }

  return {
    services: {
      catalogSnapshot: createCatalog({ parts, deferredChunks }),
      scheduler: { mapInTimeSlices, yieldToEventLoop: async () => {} },
    },
    finishLoading: loading.resolve,
  };
}
