import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionRow } from '../../../components/ui/ActionRow';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { ROUTES } from '../../../infrastructure/routes';
import { colors, spacing } from '../../../infrastructure/theme';

export function ShoppingListLink({ buildId, shoppingFigures }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { boughtLineCount, purchaseLineCount } = shoppingFigures;

  return (
    <Card style={styles.card}>
      <ActionRow
        icon="cart-outline"
        title={t('builds.shopping.open')}
        description={t(boughtLineCount > 0 ? 'builds.shopping.progress' : 'builds.shopping.description', {
          boughtLineCount,
          purchaseLineCount,
        })}
        trailing={<Icon name="chevron-right" color={colors.textMuted} />}
        onPress={() => navigation.navigate(ROUTES.shoppingList, { buildId })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md },
});
