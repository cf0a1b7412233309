import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Logo } from '../../../components/ui/Logo';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { ROUTES } from '../../../infrastructure/routes';
import { colors, spacing } from '../../../infrastructure/theme';

export function AboutCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card>
      <Touchable
        label={t('settings.about.open')}
        accessibilityHint={t('settings.about.tagline')}
        onPress={() => navigation.navigate(ROUTES.about)}
        style={styles.row}
      >
        <Logo size={44} />
        <View style={styles.texts}>
          <Text variant="name">{t('settings.about.appName')}</Text>
          <Text variant="caption" color={colors.textMuted}>
            {t('settings.about.tagline')}
          </Text>
        </View>
        <Icon name="chevron-right" color={colors.textMuted} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md, paddingRight: spacing.lg },
  texts: { flex: 1, gap: spacing.xxs },
});
