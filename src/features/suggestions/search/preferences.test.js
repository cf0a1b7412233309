import { clearInapplicablePreferences, NO_PREFERENCES } from './preferences';
import { WORKLOADS } from './suggestionRules';

test.each([
  ['gaming', 'intel'],
  ['everyday', null],
])('for %s, a preference for Arc applies as %s', (workloadName, expectedGpuMaker) => {
  const preferences = { ...NO_PREFERENCES, isWhite: true, gpuMaker: 'intel' };

  expect(clearInapplicablePreferences(preferences, WORKLOADS[workloadName])).toEqual({
    ...preferences,
    gpuMaker: expectedGpuMaker,
  });
});
