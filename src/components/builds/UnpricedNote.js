import { useTranslation } from 'react-i18next';

import { getUnpricedText } from './priceTexts';
import { colors } from '../../infrastructure/theme';
import { Text } from '../ui/Text';

/** "+ 2 unpriced" for the total beside it, or nothing when that total is complete. */
export function UnpricedNote({ totals }) {
  const { t } = useTranslation();
  const text = getUnpricedText(t, totals);

  return (
    text && (
      <Text variant="caption" color={colors.textSecondary}>
        {text}
      </Text>
    )
  );
}
