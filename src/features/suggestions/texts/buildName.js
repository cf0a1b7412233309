const YEN_PER_MAN = 10_000;
const MIN_ROUND_BUDGET_JPY = 1_000;

/** Japanese writes a round budget in 万円. */
export function getSuggestedBuildName(t, workloadName, budgetJpy) {
  const isRound = budgetJpy % MIN_ROUND_BUDGET_JPY === 0;
  const budget = t(`suggestions.budget.${isRound ? 'round' : 'exact'}`, {
    yen: budgetJpy,
    man: budgetJpy / YEN_PER_MAN,
  });
  return t(`suggestions.workloads.${workloadName}.buildName`, { budget });
}
