import { setBought, setLinePrice, setQuantity } from '../redux/builds/lineThunks';
import { selectBuildLines } from '../redux/builds/selectors';
import { createBuild, retrySaving, setCustomPart, toggleCompare } from '../redux/builds/thunks';
import { createStore } from '../redux/createStore';
import { launchApp } from '../redux/launchApp';

/** `contents` are those of `createBuild`. The first `boughtLineCount` lines are marked as bought. */
function addBuild(
  { dispatch, getState },
  { customParts = [], memoryQuantity, priceOverrides = {}, boughtLineCount = 0, inCompare, ...contents },
) {
  const buildId = dispatch(createBuild({ ...contents, baseName: 'Build' }));
  for (const customPart of customParts) {
    dispatch(setCustomPart({ buildId, customPart, position: 0 }));
  }
  for (const [slot, priceJpy] of Object.entries(priceOverrides)) {
    dispatch(setLinePrice({ buildId, line: { slot, position: 0 }, priceJpy }));
  }
  if (memoryQuantity) {
    dispatch(setQuantity({ buildId, line: { slot: 'memory', position: 0 }, quantity: memoryQuantity }));
  }
  for (const line of selectBuildLines(getState(), buildId).slice(0, boughtLineCount)) {
    dispatch(setBought({ buildId, line, isBought: true }));
  }
  if (inCompare) {
    dispatch(toggleCompare(buildId));
  }
}

/** Saves builds to `services.storage` through the app's own store, as an earlier run of the app would have. */
export async function storeBuilds(services, buildDescriptions) {
  const store = createStore(services);
  await store.dispatch(launchApp());
  buildDescriptions.forEach((buildDescription) => addBuild(store, buildDescription));
  await store.dispatch(retrySaving());
}
