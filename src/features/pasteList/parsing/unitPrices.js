import omit from 'lodash/omit';
import sumBy from 'lodash/sumBy';

// An entry's `priceRole` is 'unitPrice' or 'lineTotal' if its wording or its column says which its price is.

function getUnitPriceJpy({ priceJpy, quantity, priceRole }, defaultRole) {
  return priceJpy && (priceRole ?? defaultRole) === 'lineTotal' ? Math.round(priceJpy / quantity) : priceJpy;
}

/** Returns the role with which the prices add up to one of `totalsJpy`, or undefined. */
function findRoleByTotal(entries, totalsJpy) {
  const getLineTotalJpy = ({ priceJpy, quantity, priceRole }, defaultRole) =>
    (priceJpy ?? 0) * ((priceRole ?? defaultRole) === 'lineTotal' ? 1 : quantity);
  return ['unitPrice', 'lineTotal'].find((role) =>
    totalsJpy.includes(sumBy(entries, (entry) => getLineTotalJpy(entry, role))),
  );
}

/** Returns the role that puts the unit price nearer to the part's reference price, by ratio. */
function guessRole({ part, priceJpy, quantity }) {
  return part?.priceJpy && priceJpy > part.priceJpy * Math.sqrt(quantity) ? 'lineTotal' : 'unitPrice';
}

/** Returns `entries` with prices per unit. `totalsJpy` are the totals that the list states. */
export function convertToUnitPrices(entries, totalsJpy) {
  const listRole = findRoleByTotal(entries, totalsJpy);
  return entries.map((entry) => ({
    ...omit(entry, 'priceRole'),
    priceJpy: getUnitPriceJpy(entry, listRole ?? guessRole(entry)),
  }));
}
