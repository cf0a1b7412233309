import { selectBuildEvaluation } from './selectors';
import { launchTestStore } from '../../test/launchTestStore';
import { createCpu, createMotherboard } from '../../test/partFactories';
import { createCatalog } from '../../test/storedDataFactories';
import { createBuild, renameBuild } from '../builds/thunks';

const cpu = createCpu({ socket: 'AM5' });
const parts = [cpu, createMotherboard({ socket: 'AM5' })];

async function launchWithBuild() {
  const store = await launchTestStore({ catalogSnapshot: createCatalog({ parts }) });
  return { store, buildId: store.dispatch(createBuild({ name: 'My PC', parts })) };
}

test('keeps the same evaluation when an edit leaves the items unchanged', async () => {
  const { store, buildId } = await launchWithBuild();
  const evaluation = store.select(selectBuildEvaluation, buildId);

  store.dispatch(renameBuild({ buildId, name: 'Renamed' }));

  expect(store.select(selectBuildEvaluation, buildId)).toBe(evaluation);
});

test('applies a catalog correction to a saved build', async () => {
  const { store, buildId } = await launchWithBuild();

  await store.receiveCatalogChanges({
    parts: [createCpu({ id: cpu.id, socket: 'AM4', updatedAt: '2027-01-05T00:00:00Z' })],
  });

  expect(store.select(selectBuildEvaluation, buildId).status).toBe('error');
});
