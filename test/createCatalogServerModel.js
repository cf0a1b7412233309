import uniqueId from 'lodash/uniqueId';

import { createCatalog } from './storedDataFactories';

const START_TIME_MS = Date.parse('2027-01-03T00:00:00Z');
const CHANGE_INTERVAL_MS = 8 * 3600 * 1000;

/** An in-memory server that follows the sync contract of docs/server.md. Its database is an array of its states. */
export function createCatalogServerModel(snapshot) {
  let states = [snapshot];
  let nowMs = START_TIME_MS;
  const getSnapshot = () => states.at(-1);

  function getNextTimestamp() {
    nowMs += CHANGE_INTERVAL_MS;
    return new Date(nowMs).toISOString();
  }

  function commitChange({ parts, removedIds }) {
    const version = getSnapshot().version + 1;
    states = [...states, createCatalog({ version, revision: uniqueId('state-'), parts, removedIds })];
  }

  return {
    getSnapshot,
    /** `getPart` receives the change's timestamp. */
    importPart(getPart) {
      const part = getPart(getNextTimestamp());
      const { parts, removedIds } = getSnapshot();
      commitChange({
        parts: [...parts.filter(({ id }) => id !== part.id), part],
        removedIds: removedIds.filter((id) => id !== part.id),
      });
    },
    removePart(partId) {
      const { parts, removedIds } = getSnapshot();
      commitChange({
        parts: parts.filter(({ id }) => id !== partId),
        removedIds: [...new Set(removedIds).add(partId)],
      });
    },
    /** Restores the dump of an earlier state. */
    restoreDatabase(stateIndex) {
      states = states.slice(0, (stateIndex % states.length) + 1);
    },
    seedDatabase(seedSnapshot) {
      states = [seedSnapshot];
    },
    /** Imports a snapshot's parts into an empty database, which stamps them anew. */
    importIntoNewDatabase({ parts }) {
      const updatedAt = getNextTimestamp();
      states = [createCatalog({ revision: uniqueId('state-'), parts: parts.map((part) => ({ ...part, updatedAt })) })];
    },

    async fetchCatalogChanges({ revision }) {
      const current = getSnapshot();
      const known = states.find((state) => state.revision === revision);
      const changes = known && {
        parts: current.parts.filter((part) => !known.parts.includes(part)),
        removedIds: current.removedIds.filter((partId) => !known.removedIds.includes(partId)),
      };
      return JSON.parse(JSON.stringify({ ...current, ...changes, isFull: !known }));
    },
  };
}
