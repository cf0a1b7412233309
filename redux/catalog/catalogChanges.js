import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';
import union from 'lodash/union';

import { applyDifference, indexPartsById } from './snapshotDifference';

/** Returns the newest of `previousCursor` and the parts' `updatedAt`, or null when there is neither. */
export function getCursor(parts, previousCursor = null) {
  // An import stamps all of its parts alike, so few distinct timestamps need parsing.
  const timestamps = new Set(parts.map((part) => part.updatedAt)).add(previousCursor);
  return maxBy([...timestamps].filter(Boolean), Date.parse) ?? null;
}

/** Whether the parts are equal apart from `updatedAt`. `otherPart` may be undefined. */
function hasSameContent(part, otherPart) {
  return part === otherPart || isEqual(part, { ...otherPart, updatedAt: part.updatedAt });
}

// A server with another history has stamped the snapshot's parts with other times, which is not worth storing.
function reuseSnapshotParts(parts, { snapshotPartsById, scheduler }) {
  return scheduler.mapInTimeSlices(parts, (part) => {
    const snapshotPart = snapshotPartsById.get(part.id);
    return hasSameContent(part, snapshotPart) ? snapshotPart : part;
  });
}

function hasSameElements(array, otherArray) {
  return array.length === otherArray.length && array.every((element, index) => element === otherArray[index]);
}

/**
 * Resolves to `catalog` after a `response` of the catalog client. A skipped part keeps its previous version, and
 * `parts` keeps its identity when no part changes. `context` is `{ snapshotPartsById, scheduler }`.
 */
export async function applyResponse(catalog, response, context) {
  const { version, revision, isFull } = response;
  const receivedParts = isFull ? await reuseSnapshotParts(response.parts, context) : response.parts;
  const listedIds = new Set(response.parts.map((part) => part.id).concat(response.skippedIds));
  const isUnlisted = (partId) => !listedIds.has(partId);
  const deletedIds = isFull ? catalog.parts.map((part) => part.id).filter(isUnlisted) : response.removedIds;
  await context.scheduler.yieldToEventLoop();
  const parts = applyDifference(catalog.parts, receivedParts, deletedIds);
  const previous = isFull ? { cursor: null, removedIds: [], skippedIds: [] } : catalog;

  return {
    version,
    revision,
    cursor: getCursor(response.parts, previous.cursor),
    parts: hasSameElements(parts, catalog.parts) ? catalog.parts : parts,
    removedIds: union(previous.removedIds.filter(isUnlisted), response.removedIds),
    skippedIds: union(difference(previous.skippedIds.filter(isUnlisted), response.removedIds), response.skippedIds),
  };
}

/** Counts the added and deleted parts, and those that differ in more than `updatedAt`. */
export async function countChangedParts(previousParts, parts, scheduler) {
  const previousPartsById = indexPartsById(previousParts);
  let keptPartCount = 0;
  let changedPartCount = 0;
  await scheduler.mapInTimeSlices(parts, (part) => {
    const previousPart = previousPartsById.get(part.id);
    keptPartCount += previousPart ? 1 : 0;
    changedPartCount += hasSameContent(part, previousPart) ? 0 : 1;
  });
  return changedPartCount + (previousParts.length - keptPartCount);
}
