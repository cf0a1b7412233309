import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { RichText } from '../../../components/ui/RichText';
import { colors, spacing } from '../../../infrastructure/theme';

export function UnspentNote({ unspentJpy, nextSuggestion }) {
  const { t } = useTranslation();
  const text = nextSuggestion
    ? t('suggestions.unspent.belowNextStep', { unspent: unspentJpy, nextBudget: nextSuggestion.minBudgetJpy })
    : t('suggestions.unspent.atLastStep', { unspent: unspentJpy });

  return (
    <Card style={styles.card}>
      <Icon name="piggy-bank-outline" size={22} color={colors.pass} />
      <RichText variant="explanation" color={colors.textSecondary} style={styles.text}>
        {text}
      </RichText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1 },
});
