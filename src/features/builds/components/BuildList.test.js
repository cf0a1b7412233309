import times from 'lodash/times';

import { BuildCard } from './BuildCard';
import { createMemory } from '../../../../test/partFactories';
import { openBuild, pressControl, renderApp } from '../../../../test/renderApp';

jest.mock('./BuildCard', () => ({ BuildCard: jest.fn(jest.requireActual('./BuildCard').BuildCard) }));

function getRenderedNames() {
  return [...new Set(BuildCard.mock.calls.map(([{ build }]) => build.name))];
}

test('with 500 builds, an edit re-renders only the card of the edited build', async () => {
  const parts = [createMemory()];
  await renderApp({ parts, builds: times(500, (index) => ({ name: `PC ${index}`, parts })) });
  await openBuild('PC 497');
  BuildCard.mockClear();

  await pressControl('More memory kits');

  expect(getRenderedNames()).toEqual(['PC 497']);
});
