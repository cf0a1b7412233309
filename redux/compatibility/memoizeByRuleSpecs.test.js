import { getBuildParts, putPart } from './buildParts';
import { memoizeByRuleSpecs } from './memoizeByRuleSpecs';
import { createProblemFinder } from './problems';
import {
  createCase,
  createCooler,
  createCpu,
  createGpu,
  createItems,
  createMemory,
  createMotherboard,
  createPsu,
  createStorage,
} from '../../test/partFactories';

const items = createItems([
  createCpu(),
  createMotherboard(),
  createMemory(),
  createGpu(),
  createStorage({ kind: 'NVMe' }),
  createStorage({ kind: 'HDD' }),
  createPsu(),
  createCase(),
  createCooler(),
]);

function findSpecNamesReadByRules(item) {
  const specNames = new Set();
  const specs = new Proxy(item.part.specs, {
    get(target, specName) {
      specNames.add(specName);
      return target[specName];
    },
  });
  createProblemFinder(item.slot)(putPart(getBuildParts(items), item, { ...item.part, specs }));
  return [...specNames];
}

test('runs the rules once for parts that differ only in a spec that no rule reads', () => {
  const runRules = jest.fn();

  [createStorage({ capacityGb: 500 }), createStorage({ capacityGb: 4000 })].forEach(
    memoizeByRuleSpecs('storage', runRules),
  );

  expect(runRules).toHaveBeenCalledTimes(1);
});

test.each(items)('runs the rules again for a $slot that differs in any spec that a rule reads', (item) => {
  const { part } = item;
  const variants = findSpecNamesReadByRules(item).map((specName) => ({
    ...part,
    specs: { ...part.specs, [specName]: 'changed' },
  }));
  const runRules = jest.fn();

  [part, ...variants].forEach(memoizeByRuleSpecs(item.slot, runRules));

  expect(runRules).toHaveBeenCalledTimes(variants.length + 1);
});
