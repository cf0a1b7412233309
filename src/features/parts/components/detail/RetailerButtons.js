import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/ui/Button';
import { showToast } from '../../../../components/ui/showToast';
import { useServices } from '../../../../contexts/ServicesContext';
import { spacing } from '../../../../infrastructure/theme';

const URL_FIELDS_BY_RETAILER = { amazon: 'amazonUrl', rakuten: 'rakutenUrl' };

export function RetailerButtons({ part }) {
  const { t } = useTranslation();
  const { browser } = useServices();
  const links = Object.entries(URL_FIELDS_BY_RETAILER)
    .map(([retailer, urlField]) => ({ title: t(`parts.retailers.${retailer}`), url: part[urlField] }))
    .filter(({ url }) => url?.startsWith('https://'));

  async function openLink({ title, url }) {
    try {
      await browser.openUrl(url);
    } catch {
      showToast(t('parts.retailers.openFailed', { retailer: title }), {
        type: 'error',
        detail: t('parts.retailers.openFailedDetail'),
      });
    }
  }

  if (links.length === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      {links.map((link) => (
        <Button
          key={link.title}
          variant="secondary"
          title={link.title}
          accessibilityHint={t('parts.retailers.hint')}
          trailingIcon="open-in-new"
          onPress={() => openLink(link)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
