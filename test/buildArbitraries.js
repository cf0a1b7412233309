import * as fc from 'fast-check';
import groupBy from 'lodash/groupBy';

import { createItems } from './partFactories';
import snapshot from '../assets/catalog.json';
import { MAX_DRIVE_COUNT } from '../redux/builds/limits';
import { CATEGORIES } from '../redux/catalog/categories';

export const PROPERTY_SEED = 20270110;

export const snapshotPartsByCategory = groupBy(snapshot.parts, 'category');

function createPartArbitrary(category) {
  const parts = snapshotPartsByCategory[category];
  return fc.noBias(fc.nat(parts.length - 1)).map((index) => parts[index]);
}

function createSlotArbitrary(slot) {
  return fc.array(createPartArbitrary(slot), { minLength: 1, maxLength: slot === 'storage' ? MAX_DRIVE_COUNT : 1 });
}

function createBuildArbitrary(slotArbitraries) {
  return fc
    .tuple(fc.tuple(...slotArbitraries), fc.constantFrom(1, 1, 2, 3))
    .map(([partsBySlot, memoryQuantity]) => createItems(partsBySlot.flat(), { memoryQuantity }));
}

/** The items of a build of random catalog parts, in which any slot may be empty. */
export const buildArbitrary = createBuildArbitrary(
  CATEGORIES.map((slot) => fc.option(createSlotArbitrary(slot), { nil: [] })),
);

export function sampleCompleteBuilds(buildCount) {
  return fc.sample(createBuildArbitrary(CATEGORIES.map(createSlotArbitrary)), {
    seed: PROPERTY_SEED,
    numRuns: buildCount,
  });
}
