import { EMPTY_CRITERIA } from './filterParts';
import { getFilters } from './filterTable';
import { COMMON_TOGGLES, findHiddenMatches } from './toggles';
import { createCpu } from '../../../../test/partFactories';

const TOGGLES = { ...COMMON_TOGGLES, am5Only: (part) => part.specs.socket === 'AM5' };
const pricedAm4Cpu = createCpu({ socket: 'AM4' });
const unpricedAm4Cpu = createCpu({ socket: 'AM4', priceJpy: null });

function findMatches(categoryMatches, criteria = EMPTY_CRITERIA) {
  const options = { criteria, toggleNames: ['pricedOnly', 'am5Only'] };
  return findHiddenMatches({ categoryMatches, filters: getFilters('cpu'), toggles: TOGGLES, options });
}

test('leaves a toggle on that does not hide the best match', () => {
  expect(findMatches([pricedAm4Cpu, unpricedAm4Cpu])).toEqual({
    hidingToggleNames: ['am5Only'],
    remainingToggleNames: ['pricedOnly'],
    parts: [pricedAm4Cpu],
  });
});

test('names every toggle that hides the best match', () => {
  expect(findMatches([unpricedAm4Cpu]).hidingToggleNames).toEqual(['pricedOnly', 'am5Only']);
});

test('finds nothing when the filters hide the matches too', () => {
  expect(findMatches([pricedAm4Cpu], { ...EMPTY_CRITERIA, maxPriceJpy: 1 })).toBeNull();
});
