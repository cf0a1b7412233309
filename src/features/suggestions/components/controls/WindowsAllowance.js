import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionRow } from '../../../../components/ui/ActionRow';
import { Card } from '../../../../components/ui/Card';
import { Icon } from '../../../../components/ui/Icon';
import { PromptDialog } from '../../../../components/ui/PromptDialog';
import { Text } from '../../../../components/ui/Text';
import { formatYen } from '../../../../infrastructure/formatters';
import { colors, spacing } from '../../../../infrastructure/theme';
import { getAmountErrorText, parseAmount } from '../../budget';

/** The amount that is left for Windows, which opens a dialog to edit it. */
export function WindowsAllowance({ priceJpy, onChange }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Card style={styles.card}>
      <ActionRow
        title={t('suggestions.windows.allowance')}
        description={t('suggestions.windows.hint')}
        label={t('suggestions.budget.edit', { label: t('suggestions.windows.allowance'), budget: priceJpy })}
        trailing={
          <>
            <Text variant="price">{formatYen(priceJpy)}</Text>
            <Icon name="pencil-outline" size={18} color={colors.textMuted} />
          </>
        }
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <PromptDialog
          title={t('suggestions.windows.title')}
          message={t('suggestions.windows.message')}
          label={t('suggestions.windows.amount')}
          prefix="¥"
          inputMode="numeric"
          defaultValue={String(priceJpy)}
          validateText={(text) => getAmountErrorText(t, parseAmount(text).error)}
          onSubmit={(text) => onChange(parseAmount(text).amountJpy)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm },
});
