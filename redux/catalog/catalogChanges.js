import maxBy from 'lodash/maxBy';

/** Returns the newest of `previousCursor` and the parts' `updatedAt`, or null when there is neither. */
export function getCursor(parts, previousCursor = null) {
  // An import stamps all of its parts alike, so few distinct timestamps need parsing.
  const timestamps = new Set(parts.map((part) => part.updatedAt)).add(previousCursor);
  return maxBy([...timestamps].filter(Boolean), Date.parse) ?? null;
}

/**
 * Applies a sync response to `catalog`. Unchanged parts keep their identity and order.
 * @param {import('../../src/infrastructure/api/generated/types').components['schemas']['CatalogResponse']} changes
 */
export function mergeCatalogChanges(catalog, changes) {
  const partsById = new Map();
  const removedIds = new Set(catalog.removedIds);
  let changedPartCount = changes.parts.length;

  for (const part of catalog.parts) {
    partsById.set(part.id, part);
  }
  // The cursor does not pass a removal, so a response can repeat one that is already applied.
  for (const partId of changes.removedIds) {
    removedIds.add(partId);
    if (partsById.delete(partId)) {
      changedPartCount += 1;
    }
  }
  for (const part of changes.parts) {
    partsById.set(part.id, part);
    removedIds.delete(part.id);
  }

  return {
    catalog: {
      version: changes.version,
      cursor: getCursor(changes.parts, catalog.cursor),
      parts: [...partsById.values()],
      removedIds: [...removedIds],
    },
    changedPartCount,
  };
}
