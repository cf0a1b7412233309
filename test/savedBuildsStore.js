import { launchTestStore } from './launchTestStore';
import { createCatalog } from './storedDataFactories';
import { selectBuildLines, selectShoppingFigures } from '../redux/builds/selectors';
import { createBuild } from '../redux/builds/thunks';
import { selectBuildEvaluation } from '../redux/compatibility/selectors';

/** Launches a store with one build of `contents`, as `createBuild` takes them. The catalog holds `contents.parts`. */
export async function launchWithBuild(contents = {}) {
  const store = await launchTestStore({ catalogSnapshot: createCatalog({ parts: contents.parts ?? [] }) });
  const buildId = store.dispatch(createBuild({ name: 'Test', ...contents }));

  return {
    store,
    buildId,
    edit: (createThunk, params) => store.dispatch(createThunk({ buildId, ...params })),
    getLines: () => store.select(selectBuildLines, buildId),
    getEvaluation: () => store.select(selectBuildEvaluation, buildId),
    getShoppingFigures: () => store.select(selectShoppingFigures, buildId),
  };
}
