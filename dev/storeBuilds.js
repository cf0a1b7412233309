import {
  createBuild,
  retrySaving,
  setCustomPart,
  setMemoryQuantity,
  setPriceOverride,
  toggleCompare,
} from '../redux/builds/thunks';
import { createStore } from '../redux/createStore';
import { launchApp } from '../redux/launchApp';

const UNRESPONSIVE_CATALOG_CLIENT = { fetchCatalogChanges: () => new Promise(() => {}) };

function addBuild(
  { dispatch },
  { name, parts = [], customParts = [], memoryQuantity, priceOverrides = {}, inCompare },
) {
  const buildId = dispatch(createBuild({ name, baseName: 'Build', parts }));
  for (const customPart of customParts) {
    dispatch(setCustomPart({ buildId, customPart, position: 0 }));
  }
  for (const [slot, priceOverrideJpy] of Object.entries(priceOverrides)) {
    dispatch(setPriceOverride({ buildId, slot, position: 0, priceOverrideJpy }));
  }
  if (memoryQuantity) {
    dispatch(setMemoryQuantity({ buildId, quantity: memoryQuantity }));
  }
  if (inCompare) {
    dispatch(toggleCompare(buildId));
  }
}

/** Saves builds to `services.storage` through the app's own store, as an earlier run of the app would have. */
export async function storeBuilds(services, buildDescriptions) {
  const store = createStore({ ...services, catalogClient: UNRESPONSIVE_CATALOG_CLIENT });
  await store.dispatch(launchApp());
  buildDescriptions.forEach((buildDescription) => addBuild(store, buildDescription));
  await store.dispatch(retrySaving());
}
