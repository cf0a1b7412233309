import { render, screen } from '@testing-library/react-native';

import { Text } from './Text';
import { textVariants } from '../../infrastructure/theme';

test.each(Object.keys(textVariants))('Japanese %s text has a line at least as high as its font', async (variant) => {
  await render(<Text variant={variant}>構成</Text>);

  const [{ fontSize, lineHeight }] = screen.getByText('構成').props.style;
  expect(lineHeight / fontSize).toBeGreaterThanOrEqual(1.448);
});

test('Latin text keeps the line height of its variant', async () => {
  await render(<Text variant="name">Ryzen</Text>);

  expect(screen.getByText('Ryzen')).toHaveStyle({ lineHeight: textVariants.name.lineHeight });
});
