import { fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { ScrollView } from 'react-native';

import { createGpu } from '../../../../../test/partFactories';
import { getListedNames } from '../../../../../test/partQueries';
import { advanceTime, pressControl, renderApp, typeText } from '../../../../../test/renderApp';
import { getKeySpecText } from '../../../../components/parts/keySpec';

// Every render of a row calls getKeySpecText once.
jest.mock('../../../../components/parts/keySpec');

const PARTS = times(500, (index) => createGpu({ name: `Card ${index}`, maker: `Maker ${index % 20}` }));
const { scrollTo } = ScrollView.prototype;

beforeEach(() => renderApp({ parts: PARTS }));

test('mounts only about a screenful of rows', () => {
  const rowCount = getListedNames(PARTS).length;

  expect(rowCount).toBeGreaterThanOrEqual(9);
  expect(rowCount).toBeLessThanOrEqual(20);
});

test('re-renders no row for a keystroke before the debounce fires', async () => {
  getKeySpecText.mockClear();

  await fireEvent.changeText(screen.getByLabelText('Search parts'), '499');
  await advanceTime(199);
  expect(getKeySpecText).not.toHaveBeenCalled();

  await advanceTime(1);
  expect(getKeySpecText).toHaveBeenCalled();
});

test('scrolls to the top for a new query', async () => {
  scrollTo.mockClear();
  await typeText('Search parts', 'card');

  expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
});

test('scrolls to the top for a new filter', async () => {
  await pressControl('Filters');
  scrollTo.mockClear();
  await pressControl('Maker 0, 25 parts', 'checkbox');

  expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
});

test('keeps the query and the scroll position after a detail screen', async () => {
  await typeText('Search parts', '499');
  scrollTo.mockClear();
  await pressControl(/Card 499/);
  await pressControl('Back');

  expect(getListedNames(PARTS)).toEqual(['Card 499']);
  expect(scrollTo).not.toHaveBeenCalled();
});

test('shows a long list of filter options in full on request', async () => {
  await pressControl('Filters');
  expect(screen.getAllByRole('checkbox')).toHaveLength(8);

  await pressControl('Show all 20');
  expect(screen.getAllByRole('checkbox')).toHaveLength(20);
});
