import { NO_PREFERENCES } from './preferences';
import { createRelaxations, findObstacles } from './relaxations';
import { WORKLOADS } from './suggestionRules';
import { createSuggestions } from './suggestions';
import { groupPartsByCategory } from '../../../../test/groupPartsByCategory';
import { createCompleteParts, createMotherboard } from '../../../../test/partFactories';

// The cheapest build costs ¥70,000, or ¥110,000 with Wi-Fi. No part is white, and the case is not compact.
const partsByCategory = groupPartsByCategory([
  ...createCompleteParts({ motherboard: createMotherboard({ hasWifi: false }) }),
  createMotherboard({ hasWifi: true, priceJpy: 50_000 }),
]);

function findObstacleNames(activePreferences, budgetJpy, reservedJpy = 0) {
  const options = { preferences: { ...NO_PREFERENCES, ...activePreferences } };
  const [cheapestSuggestion] = createSuggestions(partsByCategory, WORKLOADS.gaming, options);
  const relaxations = createRelaxations(partsByCategory, WORKLOADS.gaming, options);
  return findObstacles({ cheapestSuggestion, relaxations, budgetJpy, reservedJpy }).map(({ names }) => names);
}

test('names the preference that no part meets', () => {
  expect(findObstacleNames({ isWhite: true, hasWifi: true }, 200_000)).toEqual([['isWhite']]);
});

test('names the preference that costs more than the budget', () => {
  expect(findObstacleNames({ hasWifi: true }, 100_000)).toEqual([['hasWifi']]);
});

test('names all preferences when no single one is in the way', () => {
  expect(findObstacleNames({ isWhite: true, isCompact: true }, 100_000)).toEqual([['isWhite', 'isCompact']]);
});

test('names the room for Windows', () => {
  expect(findObstacleNames({}, 80_000, 20_000)).toEqual([['windows']]);
});

test('names nothing when the budget is too low without the preferences too', () => {
  expect(findObstacleNames({ hasWifi: true }, 60_000)).toEqual([]);
});
