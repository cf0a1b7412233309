import { preferOptions } from './frontier';
import { clearPreferences, getActivePreferenceNames } from './preferences';
import { createSuggestions } from './suggestions';

/**
 * Returns `{ names, minTotalJpy }` for giving up each active preference, and all of them: what the cheapest build costs
 * then. One that allows no build is left out.
 */
export function createRelaxations(partsByCategory, workload, { keptParts, preferences }) {
  const activeNames = getActivePreferenceNames(preferences);
  const nameLists = [...activeNames.map((name) => [name]), ...(activeNames.length > 1 ? [activeNames] : [])];
  const lowestTierWorkload = { ...workload, tiers: workload.tiers.slice(0, 1) };

  return nameLists.flatMap((names) => {
    const options = { keptParts, preferences: clearPreferences(preferences, names) };
    const [cheapestBuild] = createSuggestions(partsByCategory, lowestTierWorkload, options);
    return cheapestBuild ? { names, minTotalJpy: cheapestBuild.totalPriceJpy } : [];
  });
}

/**
 * Returns `{ names, minBudgetJpy }` for each preference whose removal brings a build within `budgetJpy`, or for all of
 * them if no single one does. 'windows' names `reservedJpy`. While no build exists at any budget, any removal that
 * allows one counts.
 */
export function findObstacles({ cheapestSuggestion, relaxations, budgetJpy, reservedJpy }) {
  const obstacles = relaxations.map(({ names, minTotalJpy }) => ({ names, minBudgetJpy: minTotalJpy + reservedJpy }));
  if (cheapestSuggestion && reservedJpy > 0) {
    obstacles.push({ names: ['windows'], minBudgetJpy: cheapestSuggestion.totalPriceJpy });
  }
  return preferOptions(
    obstacles.filter(({ minBudgetJpy }) => !cheapestSuggestion || minBudgetJpy <= budgetJpy),
    ({ names }) => names.length === 1,
  );
}
