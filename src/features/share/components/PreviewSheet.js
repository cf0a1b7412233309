import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ShareButtons } from './ShareButtons';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { colors, radii, spacing } from '../../../infrastructure/theme';
import { createFullText } from '../text/fullText';
import { createShortText } from '../text/shortText';

const TEXT_CREATORS_BY_FORMAT = { full: createFullText, short: createShortText };

export function PreviewSheet({ name, items, evaluation, onClose }) {
  const { t } = useTranslation();
  const [format, setFormat] = useState('full');
  const text = TEXT_CREATORS_BY_FORMAT[format](t, { name, items, evaluation });
  const formatOptions = Object.keys(TEXT_CREATORS_BY_FORMAT).map((value) => ({
    value,
    title: t(`share.formats.${value}`),
  }));

  return (
    <Sheet title={t('share.title')} hasOwnList footer={<ShareButtons text={text} />} onClose={onClose}>
      <View style={styles.content}>
        <SegmentedControl label={t('share.formatLabel')} options={formatOptions} value={format} onChange={setFormat} />
        <ScrollView key={format} style={styles.preview} contentContainerStyle={styles.previewContent}>
          <Text selectable variant="explanation" color={colors.textSecondary} style={styles.previewText}>
            {text}
          </Text>
        </ScrollView>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  preview: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  previewContent: { padding: spacing.md },
  previewText: { lineHeight: 21 },
});
