import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '../../../components/ui/Dialog';
import { Text } from '../../../components/ui/Text';
import { colors, radii, spacing } from '../../../infrastructure/theme';

const MAX_LISTED_NAME_COUNT = 4;

export function RestorePlanDialog({ plan: { newBuilds, skippedCount }, onConfirm, onClose }) {
  const { t } = useTranslation();

  if (newBuilds.length === 0) {
    const message = t(skippedCount > 0 ? 'settings.backup.allSaved' : 'settings.backup.noBuildsInFile');
    return <Dialog title={t('settings.backup.nothingToAdd')} message={message} onClose={onClose} />;
  }

  const unlistedCount = newBuilds.length - MAX_LISTED_NAME_COUNT;
  return (
    <Dialog
      title={t('settings.backup.confirmTitle', { count: newBuilds.length })}
      message={t('settings.backup.confirmMessage')}
      confirmTitle={t('settings.backup.confirm')}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <View style={styles.names}>
        {newBuilds.slice(0, MAX_LISTED_NAME_COUNT).map((build, index) => (
          <Text key={index} variant="label" numberOfLines={1}>
            {build.name}
          </Text>
        ))}
        {unlistedCount > 0 && (
          <Text variant="detail" color={colors.textMuted}>
            {t('settings.backup.unlisted', { count: unlistedCount })}
          </Text>
        )}
      </View>
      {skippedCount > 0 && (
        <Text variant="detail" color={colors.textMuted}>
          {t('settings.backup.skipped', { count: skippedCount })}
        </Text>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  names: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.thumbnail, backgroundColor: colors.input },
});
