import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { spacing } from '../../../infrastructure/theme';
import { useShareActions } from '../useShareActions';

export function ShareButtons({ text, imageRef, isImage }) {
  const { t } = useTranslation();
  const { isCapturing, copyText, shareFile, shareImage, shareText } = useShareActions(text, imageRef);

  if (isImage) {
    return (
      <Button
        title={t('share.actions.image')}
        icon="export-variant"
        isBusy={isCapturing}
        onPress={shareImage}
        style={styles.button}
      />
    );
  }
  return (
    <View style={styles.row}>
      <Button
        title={t('share.actions.copy')}
        icon="content-copy"
        variant="secondary"
        onPress={copyText}
        style={styles.button}
      />
      <Button
        title={t('share.actions.file')}
        label={t('share.actions.fileLabel')}
        icon="file-document-outline"
        variant="secondary"
        onPress={shareFile}
        style={styles.button}
      />
      <Button
        title={t('share.actions.share')}
        label={t('share.actions.shareLabel')}
        icon="export-variant"
        onPress={shareText}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '27%', paddingHorizontal: 6 },
});
