import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { PerformanceCard } from './PerformanceCard';
import { createCpu, createGpu } from '../../../../../test/partFactories';
import { createI18n } from '../../../../infrastructure/i18n/createI18n';

function renderCard(part) {
  return render(
    <I18nextProvider i18n={createI18n('en')}>
      <PerformanceCard part={part} />
    </I18nextProvider>,
  );
}

test('shows both indexes of a CPU, as relative estimates', async () => {
  await renderCard(createCpu({ perfScore: 85, multiCoreScore: 40 }));

  expect(screen.getByLabelText('Gaming: 85 out of 100, a relative estimate')).toBeOnTheScreen();
  expect(screen.getByLabelText('Multi-core: 40 out of 100, a relative estimate')).toBeOnTheScreen();
});

test('says what a card is good for, as an estimate', async () => {
  await renderCard(createGpu({ perfScore: 50, vramGb: 12 }));

  expect(screen.getByText('Estimated use: WQHD gaming')).toBeOnTheScreen();
});

test('is absent for a part without a score', async () => {
  await renderCard(createGpu({ perfScore: null }));

  expect(screen.queryByText('Performance')).not.toBeOnTheScreen();
});
