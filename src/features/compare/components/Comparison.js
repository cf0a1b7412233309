import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { DiagramHeaders, NameHeaders } from './ColumnHeaders';
import { IndexTable } from './IndexTable';
import { MetricRow } from './MetricRow';
import { PartsTable } from './PartsTable';
import { StatusRow } from './StatusRow';
import { ListCard } from '../../../components/ui/Card';
import { ROUTES } from '../../../infrastructure/routes';
import { spacing } from '../../../infrastructure/theme';
import { getColumnLayout } from '../columnLayout';
import { createMetricRows } from '../metricRows';
import { BUILD_METRICS } from '../metrics';

const NAME_HEADERS_INDEX = 1;

export const Comparison = memo(function Comparison({ builds }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const layout = getColumnLayout(useWindowDimensions().width, builds.length);
  const openBuild = (buildId) => navigation.navigate(ROUTES.editor, { buildId });

  return (
    <ScrollView
      stickyHeaderIndices={[NAME_HEADERS_INDEX]}
      contentContainerStyle={{ paddingHorizontal: layout.screenMargin, paddingBottom: spacing.lg }}
    >
      <DiagramHeaders builds={builds} layout={layout} onOpenBuild={openBuild} />
      <NameHeaders builds={builds} layout={layout} onOpenBuild={openBuild} />
      <ListCard>
        {createMetricRows(t, BUILD_METRICS, builds).map((row) => (
          <MetricRow key={row.name} row={row} layout={layout} />
        ))}
        <StatusRow builds={builds} layout={layout} />
      </ListCard>
      <IndexTable builds={builds} layout={layout} />
      <PartsTable builds={builds} layout={layout} />
    </ScrollView>
  );
});
