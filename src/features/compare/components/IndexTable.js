import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MetricRow } from './MetricRow';
import { ListCard } from '../../../components/ui/Card';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Text } from '../../../components/ui/Text';
import { colors, spacing } from '../../../infrastructure/theme';
import { createMetricRows } from '../metricRows';
import { INDEX_METRICS } from '../metrics';

export function IndexTable({ builds, layout }) {
  const { t } = useTranslation();

  return (
    <View>
      <View style={{ marginHorizontal: layout.textMargin }}>
        <SectionHeader title={t('compare.indexes.title')} />
      </View>
      <ListCard>
        {createMetricRows(t, INDEX_METRICS, builds).map((row) => (
          <MetricRow key={row.name} row={row} layout={layout} />
        ))}
      </ListCard>
      <Text
        variant="caption"
        color={colors.textMuted}
        style={{ marginTop: spacing.md, marginHorizontal: layout.textMargin }}
      >
        {t('compare.indexes.note')}
      </Text>
    </View>
  );
}
