import { render, screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { I18nextProvider } from 'react-i18next';

import { BuildImage } from './BuildImage';
import { createEvaluatedBuild } from '../../../../test/createEvaluatedBuild';
import { createCompleteParts, createCpu, createMemory } from '../../../../test/partFactories';
import { createI18n } from '../../../infrastructure/i18n/createI18n';

const i18n = createI18n('en');

function renderImage(parts, buildOptions) {
  return render(
    <I18nextProvider i18n={i18n}>
      <BuildImage build={createEvaluatedBuild(parts, buildOptions)} />
    </I18nextProvider>,
  );
}

function getRow(description) {
  return screen.getByText(description).parent;
}

test('shows the name, every part with its price, the total and the verdict', async () => {
  const parts = createCompleteParts();
  await renderImage(parts, { name: 'Desk' });

  parts.forEach(({ maker, name }) => expect(getRow(`${maker} ${name}`)).toHaveTextContent(/¥10,000$/));
  ['Desk', '¥80,000', 'OK', 'Kumiki'].forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
});

test('shows neither an unknown price nor an owned part as ¥0', async () => {
  const parts = [createCpu({ maker: 'AMD', name: 'Ryzen', priceJpy: null }), createMemory()];
  await renderImage(parts, { otherItems: [{ id: 'mouse', name: 'Mouse', priceJpy: 0, quantity: 1 }] });

  expect(getRow('AMD Ryzen')).toHaveTextContent(/No price$/);
  expect(getRow('Mouse')).toHaveTextContent(/Owned$/);
  expect(screen.getByText('+ 1 unpriced')).toBeOnTheScreen();
});

test('shows every one of 20 other items', async () => {
  const otherItems = times(20, (index) => ({ id: index, name: `Cable ${index}`, priceJpy: 500, quantity: 1 }));
  await renderImage([createCpu()], { otherItems });

  otherItems.forEach(({ name }) => expect(getRow(name)).toHaveTextContent(/¥500$/));
});

test('no text follows the font scale', async () => {
  await renderImage(createCompleteParts());

  const scalingFlags = screen.getAllByText(/\w/).map(({ props }) => props.allowFontScaling);
  expect(new Set(scalingFlags)).toEqual(new Set([false]));
});
