import { Text } from './Text';
import { colors } from '../../infrastructure/theme';

/** Shows a translation in which `**value**` marks emphasis. Never pass it text that a user typed. */
export function RichText({ variant = 'explanation', color = colors.textSecondary, children, ...textProps }) {
  return (
    <Text variant={variant} color={color} {...textProps}>
      {children.split('**').map((segment, index) =>
        index % 2 === 0 ? (
          segment
        ) : (
          <Text key={index} variant={variant} weight="semibold">
            {segment}
          </Text>
        ),
      )}
    </Text>
  );
}
