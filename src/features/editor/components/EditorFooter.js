import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCompareAction } from '../../../components/builds/actions/useCompareAction';
import { Button } from '../../../components/ui/Button';
import { ROUTES } from '../../../infrastructure/routes';

export function EditorFooter({ build }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toggleCompare = useCompareAction();

  const compareButtonProps = build.inCompare
    ? {
        variant: 'tinted',
        icon: 'check',
        title: t('builds.card.inCompare'),
        label: t('builds.actions.removeFromCompare'),
      }
    : { variant: 'secondary', icon: 'chart-bar', title: t('builds.actions.addToCompare') };

  return (
    <>
      <Button {...compareButtonProps} onPress={() => toggleCompare(build.id)} style={styles.compareButton} />
      <Button
        icon="export-variant"
        title={t('editor.share')}
        onPress={() => navigation.navigate(ROUTES.share, { buildId: build.id })}
        style={styles.shareButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  compareButton: { flex: 1, minWidth: 168 },
  shareButton: { flex: 1 },
});
