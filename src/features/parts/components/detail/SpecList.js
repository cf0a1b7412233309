import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getSpecRows } from './specRows';
import { ListCard } from '../../../../components/ui/Card';
import { SectionHeader } from '../../../../components/ui/SectionHeader';
import { Text } from '../../../../components/ui/Text';
import { colors, spacing } from '../../../../infrastructure/theme';
import { Note } from '../Note';

export function SpecList({ part, isSingleSource, action }) {
  const { t } = useTranslation();

  return (
    <View style={styles.section}>
      <SectionHeader title={t('parts.detail.specifications')} action={action} />
      {isSingleSource && <Note icon="information-outline" text={t('parts.detail.singleSource')} style={styles.note} />}
      <ListCard>
        {getSpecRows(t, part).map(({ label, text }) => (
          <View key={label} accessible style={styles.row}>
            <Text color={colors.textMuted}>{label}</Text>
            <Text weight="semibold" selectable style={styles.value}>
              {text}
            </Text>
          </View>
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -spacing.md },
  note: { marginBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  value: { flexGrow: 1, textAlign: 'right' },
});
