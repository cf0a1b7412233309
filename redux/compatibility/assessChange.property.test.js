import * as fc from 'fast-check';
import differenceBy from 'lodash/differenceBy';

import { createChangeAssessor } from './assessChange';
import { getBuildParts, hasCoreParts } from './buildParts';
import { evaluateBuild } from './evaluateBuild';
import { getItemProblems } from './itemProblems';
import { buildArbitrary, createPartArbitrary, PROPERTY_SEED } from '../../test/buildArbitraries';
import { getNextPosition, putItem } from '../builds/buildItems';
import { CATEGORIES } from '../catalog/categories';

const pickArbitrary = fc
  .tuple(buildArbitrary, fc.noBias(fc.oneof(...CATEGORIES.map(createPartArbitrary))), fc.boolean())
  .map(([items, part, isAdded]) => {
    const item = { slot: part.category, position: isAdded ? getNextPosition(items, part.category) : 0, part };
    const nextItems = putItem(items, item);
    return {
      item,
      hasCorePartsBefore: hasCoreParts(getBuildParts(items)),
      hasCorePartsAfter: hasCoreParts(getBuildParts(nextItems)),
      before: evaluateBuild(items),
      after: evaluateBuild(nextItems),
      assessment: createChangeAssessor(items, item)(part),
    };
  });

function assertForEveryPick(verifyPick) {
  return fc.assert(fc.property(pickArbitrary, verifyPick), { seed: PROPERTY_SEED, numRuns: 500 });
}

function listCaveats({ advisories, skippedFits }) {
  return [...advisories.filter(({ severity }) => severity !== 'conflict'), ...skippedFits];
}

function isItemInvolved(problem, item) {
  return getItemProblems([problem], item).length > 0 || problem.contributingSlots?.includes(item.slot);
}

function isAboutMissingPart({ code }) {
  return ['noVideoOutput', 'noCooler', 'noStorage'].includes(code);
}

test('the evaluation of a pick is that of the editor afterwards', async () => {
  await assertForEveryPick(({ assessment, after }) => {
    expect(assessment.evaluation).toEqual(after);
  });
});

test('the problems of a pick are those of the editor that are new or involve the part', async () => {
  await assertForEveryPick(({ assessment, item, before, after }) => {
    const newProblems = differenceBy(after.problems, before.problems, 'code');

    expect(assessment.problems).toEqual(
      after.problems.filter((problem) => newProblems.includes(problem) || isItemInvolved(problem, item)),
    );
  });
});

test('a pick reports every caveat that the editor adds, unless it only waited for the core slots', async () => {
  await assertForEveryPick(({ assessment, hasCorePartsBefore, before, after }) => {
    const newCaveats = differenceBy(listCaveats(after), listCaveats(before), 'code');

    expect(listCaveats(assessment)).toEqual(
      expect.arrayContaining(newCaveats.filter((caveat) => hasCorePartsBefore || !isAboutMissingPart(caveat))),
    );
  });
});

test('a pick reports no caveat that the editor lacks, except a lost feature while core slots are empty', async () => {
  await assertForEveryPick(({ assessment, hasCorePartsAfter, after }) => {
    const caveats = listCaveats(assessment).filter((caveat) => hasCorePartsAfter || !isAboutMissingPart(caveat));

    expect(listCaveats(after)).toEqual(expect.arrayContaining(caveats));
  });
});

test('the fit of a pick follows from its findings', async () => {
  await assertForEveryPick(({ assessment: { fit, problems, skippedFits } }) => {
    const fitWithoutProblems = skippedFits.length > 0 ? 'unconfirmed' : 'fits';

    expect(fit).toBe(problems.length > 0 ? 'problem' : fitWithoutProblems);
  });
});
