import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ScaledPreview } from './ScaledPreview';
import { ShareButtons } from './ShareButtons';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { colors, radii, spacing } from '../../../infrastructure/theme';
import { BuildImage, IMAGE_WIDTH } from '../image/BuildImage';
import { createFullText } from '../text/fullText';
import { createShortText } from '../text/shortText';

const FORMATS = ['full', 'short', 'image'];

export function PreviewSheet({ build, onClose }) {
  const { t } = useTranslation();
  const [format, setFormat] = useState('full');
  const imageRef = useRef(null);
  const isImage = format === 'image';
  // The full text is also what the user can copy when sharing the image fails.
  const text = format === 'short' ? createShortText(t, build) : createFullText(t, build);
  const formatOptions = FORMATS.map((value) => ({ value, title: t(`share.formats.${value}`) }));
  const footer = <ShareButtons text={text} imageRef={imageRef} isImage={isImage} />;

  return (
    <Sheet title={t('share.title')} hasOwnList footer={footer} onClose={onClose}>
      <View style={styles.content}>
        <SegmentedControl label={t('share.formatLabel')} options={formatOptions} value={format} onChange={setFormat} />
        <ScrollView key={format} style={[styles.preview, isImage && styles.imagePreview]}>
          {isImage ? (
            <ScaledPreview contentWidth={IMAGE_WIDTH}>
              <BuildImage ref={imageRef} build={build} />
            </ScaledPreview>
          ) : (
            <Text selectable variant="explanation" color={colors.textSecondary} style={styles.previewText}>
              {text}
            </Text>
          )}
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
  imagePreview: { flexGrow: 0, borderColor: colors.borderStrong },
  previewText: { margin: spacing.md, lineHeight: 21 },
});
