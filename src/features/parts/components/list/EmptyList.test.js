import { screen } from '@testing-library/react-native';

import { createLoadingCatalog } from '../../../../../test/catalogFixtures';
import { createCpu } from '../../../../../test/partFactories';
import { advanceTime, renderApp, typeText } from '../../../../../test/renderApp';

test('waits for the whole catalog before it answers a query', async () => {
  const deferredParts = [createCpu({ name: 'Ryzen 5 3600', priceJpy: null })];
  const { services, finishLoading } = createLoadingCatalog({ parts: [createCpu()], deferredParts });
  await renderApp(services);
  await typeText('Search parts', '3600');
  expect(screen.getByText('Loading parts…')).toBeOnTheScreen();
  expect(screen.queryByText('No parts match')).not.toBeOnTheScreen();

  finishLoading();
  await advanceTime();
  expect(screen.getByText('Ryzen 5 3600')).toBeOnTheScreen();
});
