import { screen } from '@testing-library/react-native';

import { createCase, createCpu, createGpu, createMemory, createMotherboard, createPsu } from '../partFactories';
import { openBuild, openTab, pressControl, relaunchApp, renderApp } from '../renderApp';

const budgetCpu = createCpu({ name: 'Six', priceJpy: 20000, perfScore: 50, cores: 6, tdpW: 65 });
const fastCpu = createCpu({ name: 'Sixteen', priceJpy: 90000, perfScore: 90, cores: 16, tdpW: 170 });
const gpu = createGpu({ name: 'Card', priceJpy: 50000, perfScore: 70, boardPowerW: 200 });
const parts = [budgetCpu, fastCpu, gpu];
const budgetBuild = { name: 'Budget', parts: [budgetCpu, gpu] };
const fastBuild = { name: 'Fast', parts: [fastCpu, gpu] };

function markCompared(...builds) {
  return builds.map((build) => ({ ...build, inCompare: true }));
}

async function openCompare(builds) {
  const services = await renderApp({ parts, builds });
  await openTab('Compare');
  return services;
}

/** Leaves out the note that these builds of one or two parts all have. */
function getCellLabels(rowTitle) {
  return screen
    .queryAllByLabelText(new RegExp(`, ${rowTitle}, `))
    .map((cell) => cell.props['aria-label'].replace(', Incomplete', ''));
}

async function addToCompareFromEditor(name) {
  await openBuild(name);
  await pressControl('Add to compare');
  await pressControl('Back');
}

test('two builds added to Compare show price, score, cores and power, with the best values marked', async () => {
  await renderApp({ parts, builds: [budgetBuild, fastBuild] });

  await addToCompareFromEditor('Budget');
  await addToCompareFromEditor('Fast');
  await openTab('Compare');

  expect(getCellLabels('(Total price|Performance score|CPU cores|Estimated power)')).toEqual([
    'Budget, Total price, ¥70,000, best',
    'Fast, Total price, ¥140,000',
    'Budget, Performance score, 60',
    'Fast, Performance score, 80, best',
    'Budget, CPU cores, 6',
    'Fast, CPU cores, 16, best',
    'Budget, Estimated power, 315 W, best',
    'Fast, Estimated power, 420 W',
  ]);
});

describe('with four builds in Compare', () => {
  const builds = [...markCompared(...['A', 'B', 'C', 'D'].map((name) => ({ name }))), fastBuild];

  test('adding a fifth from the editor shows "Remove one first"', async () => {
    await renderApp({ parts, builds });
    await openBuild('Fast');

    await pressControl('Add to compare');

    expect(screen.getByText('Remove one first')).toBeOnTheScreen();
  });

  test('selecting a fifth in the picker is refused with "Remove one first"', async () => {
    await openCompare(builds);
    await pressControl('Edit · 4 of 4');

    await pressControl(/^Fast,/, 'checkbox');

    expect(screen.getByText('Remove one first')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /^Fast,/ })).not.toBeChecked();
  });

  test('deselecting a build in the picker removes its column', async () => {
    await openCompare(builds);
    await pressControl('Edit · 4 of 4');

    await pressControl(/^B,/, 'checkbox');
    await pressControl('Done');

    expect(getCellLabels('Total price')).toEqual(['A, Total price, ¥0', 'C, Total price, ¥0', 'D, Total price, ¥0']);
  });
});

describe('the empty state', () => {
  test('leads to a new build when none is saved', async () => {
    await openCompare([]);

    await pressControl('New build');

    expect(screen.getByRole('heading', { name: 'Build 1' })).toBeOnTheScreen();
  });

  test('leads to a duplicate of the only build', async () => {
    await openCompare([budgetBuild]);

    await pressControl('Duplicate my build');

    expect(screen.getByRole('heading', { name: 'Budget (copy)' })).toBeOnTheScreen();
  });

  test('starts the comparison once two builds are picked', async () => {
    await openCompare([budgetBuild, fastBuild]);

    await pressControl(/^Budget,/, 'checkbox');
    await pressControl(/^Fast,/, 'checkbox');

    expect(getCellLabels('Total price')).toHaveLength(2);
  });

  test('renders only the first rows of many builds', async () => {
    await openCompare(Array.from({ length: 200 }, (_, index) => ({ name: `Plan ${index}` })));

    expect(screen.getAllByRole('checkbox').length).toBeLessThan(30);
  });
});

describe('the table', () => {
  test('shows no value for an empty build or an unscored part', async () => {
    const unscoredBuild = { name: 'Unscored', parts: [createCpu({ perfScore: null })] };

    await openCompare(markCompared({ name: 'Blank' }, unscoredBuild, budgetBuild));

    expect(getCellLabels('Performance score')).toEqual([
      'Blank, Performance score, no value',
      'Unscored, Performance score, no value',
      'Budget, Performance score, 60, best',
    ]);
  });

  test('says what an OK build still needs', async () => {
    const coreParts = [budgetCpu, createMotherboard(), createMemory(), createPsu(), createCase()];

    await openCompare(markCompared({ name: 'Bare', parts: coreParts }, fastBuild));

    expect(screen.getByText('needs a drive')).toBeOnTheScreen();
  });

  test('shows each part with the origin of its price', async () => {
    await openCompare(
      markCompared({ ...budgetBuild, priceOverrides: { gpu: 0 } }, { ...fastBuild, priceOverrides: { gpu: 45000 } }),
    );

    expect(getCellLabels('Graphics card')).toEqual([
      'Budget, Graphics card, Card, ¥0, Already own',
      'Fast, Graphics card, Card, ¥45,000, Your price',
    ]);
  });

  test('shows the indexes of the CPU and the graphics card', async () => {
    await openCompare(markCompared(budgetBuild, fastBuild));

    expect(getCellLabels('(Graphics|CPU gaming) index')).toEqual([
      'Budget, Graphics index, 70',
      'Fast, Graphics index, 70',
      'Budget, CPU gaming index, 50',
      'Fast, CPU gaming index, 90, best',
    ]);
  });

  test('hides equal slots with "Differences only"', async () => {
    await openCompare(markCompared(budgetBuild, fastBuild));

    await pressControl('Differences only', 'switch');

    expect(getCellLabels('(CPU|Graphics card|Memory)')).toEqual([
      'Budget, CPU, Six, ¥20,000',
      'Fast, CPU, Sixteen, ¥90,000',
    ]);
  });

  test('says so when "Differences only" leaves nothing', async () => {
    await openCompare(markCompared(budgetBuild, { ...budgetBuild, name: 'Twin' }));

    await pressControl('Differences only', 'switch');

    expect(screen.getByText('These builds have the same parts at the same prices.')).toBeOnTheScreen();
  });

  test('opens a build from its header, whose name is shown as typed', async () => {
    const name = '{{name}} <b>$t(common.back) $& 🎮';
    await openCompare(markCompared({ ...budgetBuild, name }, fastBuild));

    await pressControl(`Open ${name}`);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });
});

describe('the selection', () => {
  test('survives a relaunch', async () => {
    const services = await openCompare([...markCompared(budgetBuild), fastBuild]);
    await pressControl(/^Fast,/, 'checkbox');

    await relaunchApp(services);
    await openTab('Compare');

    expect(getCellLabels('Total price')).toHaveLength(2);
  });

  test('follows an edit without moving a column', async () => {
    await openCompare(markCompared({ name: 'Kit', parts: [createMemory({ priceJpy: 40000 })] }, budgetBuild));
    await pressControl('Open Kit');

    await pressControl('More memory kits');
    await pressControl('Back');

    expect(getCellLabels('Total price')).toEqual(['Kit, Total price, ¥80,000', 'Budget, Total price, ¥70,000, best']);
  });

  test('follows a deletion', async () => {
    await openCompare(markCompared(budgetBuild, fastBuild, { name: 'Spare' }));
    await pressControl('Open Spare');

    await pressControl('Actions for Spare');
    await pressControl('Delete');
    await pressControl('Delete');

    expect(getCellLabels('Total price')).toEqual(['Budget, Total price, ¥70,000, best', 'Fast, Total price, ¥140,000']);
  });
});
