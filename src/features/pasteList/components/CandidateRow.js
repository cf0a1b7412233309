import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getKeySpecText } from '../../../components/parts/keySpec';
import { PartThumbnail } from '../../../components/parts/PartThumbnail';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { colors, spacing } from '../../../infrastructure/theme';

export function CandidateRow({ part, onChoose }) {
  const { t } = useTranslation();
  const keySpecText = getKeySpecText(t, part);

  return (
    <Touchable
      label={t('pasteList.line.choose', { name: `${part.maker} ${part.name}` })}
      accessibilityHint={keySpecText}
      onPress={() => onChoose(part)}
      style={styles.row}
    >
      <PartThumbnail part={part} size="small" />
      <View style={styles.texts}>
        <Text variant="caption" color={colors.textMuted}>
          {part.maker}
        </Text>
        <Text variant="label">{part.name}</Text>
        <Text variant="caption" color={colors.textMuted}>
          {keySpecText}
        </Text>
      </View>
      <Icon name="plus-circle-outline" size={24} color={colors.accent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
