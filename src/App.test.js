import { screen } from '@testing-library/react-native';

import { renderApp } from '../test/renderApp';

test('the first launch follows the device language', async () => {
  await renderApp({ device: { languageCode: 'ja' } });

  expect(screen.getByLabelText('構成')).toBeOnTheScreen();
});
