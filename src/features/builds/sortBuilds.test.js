import { selectSortedBuildIds } from './sortBuilds';
import { selectBuildById } from '../../../redux/builds/selectors';
import { createBuild } from '../../../redux/builds/thunks';
import { buildSortOrderChanged } from '../../../redux/settings/settingsSlice';
import { launchTestStore } from '../../../test/launchTestStore';
import { createCpu } from '../../../test/partFactories';

const BUILDS = [
  { name: 'PC 10', parts: [createCpu({ priceJpy: 10000 })] },
  { name: 'PC 2', parts: [createCpu({ priceJpy: 5000 })], otherItems: [{ name: 'Windows', priceJpy: 18000 }] },
  { name: 'PC 9', parts: [createCpu({ priceJpy: null })] },
];

test.each([
  ['date', ['PC 9', 'PC 2', 'PC 10']],
  ['price', ['PC 10', 'PC 2', 'PC 9']],
  ['name', ['PC 2', 'PC 9', 'PC 10']],
])('sorting by %s lists %j', async (sortOrder, expectedNames) => {
  const { dispatch, select } = await launchTestStore();
  BUILDS.forEach((contents) => dispatch(createBuild(contents)));

  dispatch(buildSortOrderChanged(sortOrder));

  expect(select(selectSortedBuildIds).map((id) => select(selectBuildById, id).name)).toEqual(expectedNames);
});
