import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCompareAction } from '../../../components/builds/actions/useCompareAction';
import { Button } from '../../../components/ui/Button';

export const EditorFooter = memo(function EditorFooter({ buildId, inCompare, onShare }) {
  const { t } = useTranslation();
  const toggleCompare = useCompareAction();

  const compareButtonProps = inCompare
    ? {
        variant: 'tinted',
        icon: 'check',
        title: t('builds.card.inCompare'),
        label: t('builds.actions.removeFromCompare'),
      }
    : { variant: 'secondary', icon: 'chart-bar', title: t('builds.actions.addToCompare') };

  return (
    <>
      <Button {...compareButtonProps} onPress={() => toggleCompare(buildId)} style={styles.compareButton} />
      <Button icon="export-variant" title={t('editor.share')} onPress={onShare} style={styles.shareButton} />
    </>
  );
});

const styles = StyleSheet.create({
  compareButton: { flex: 1, minWidth: 168 },
  shareButton: { flex: 1 },
});
