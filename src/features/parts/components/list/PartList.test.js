import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { ScrollView } from 'react-native';

import { createGpu } from '../../../../../test/partFactories';
import { getListedNames } from '../../../../../test/partQueries';
import { pressControl, renderApp, typeText } from '../../../../../test/renderApp';

const PARTS = times(100, (index) => createGpu({ name: `Card ${index}`, maker: `Maker ${index % 20}` }));
const { scrollTo } = ScrollView.prototype;

beforeEach(() => renderApp({ parts: PARTS }));

test('mounts only about a screenful of rows', () => {
  const rowCount = getListedNames(PARTS).length;

  expect(rowCount).toBeGreaterThanOrEqual(9);
  expect(rowCount).toBeLessThanOrEqual(20);
});

test('scrolls to the top for a new query', async () => {
  scrollTo.mockClear();
  await typeText('Search parts', 'card');

  expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
});

test('scrolls to the top for a new filter', async () => {
  await pressControl('Filters');
  scrollTo.mockClear();
  await pressControl('Maker 0, 5 parts', 'checkbox');

  expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
});

test('keeps the query and the scroll position after a detail screen', async () => {
  await typeText('Search parts', '99');
  scrollTo.mockClear();
  await pressControl(/Card 99/);
  await pressControl('Back');

  expect(getListedNames(PARTS)).toEqual(['Card 99']);
  expect(scrollTo).not.toHaveBeenCalled();
});

test('shows the rest of a long list of filter options on request', async () => {
  await pressControl('Filters');
  expect(screen.getAllByRole('checkbox', { name: /^Maker/ })).toHaveLength(10);

  await pressControl('More (10)');
  expect(screen.getAllByRole('checkbox', { name: /^Maker/ })).toHaveLength(20);
});
