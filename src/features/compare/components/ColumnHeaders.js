import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CellText, getColumnStyle } from './TableRow';
import { BuildDiagram } from '../../../components/builds/diagram/BuildDiagram';
import { Touchable } from '../../../components/ui/Touchable';
import { colors, compareSeriesColors, radii, sizes, spacing } from '../../../infrastructure/theme';

const MAX_DIAGRAM_WIDTH = 96;

/** Hidden from screen readers: the name below each diagram opens the same build. */
export function DiagramHeaders({ builds, layout, onOpenBuild }) {
  const diagramWidth = Math.min(layout.contentWidth, MAX_DIAGRAM_WIDTH);
  return (
    <View aria-hidden style={[styles.row, { paddingHorizontal: layout.rowInset }]}>
      {builds.map(({ id, items, evaluation }) => (
        <Touchable key={id} tabIndex={-1} onPress={() => onOpenBuild(id)} style={getColumnStyle(layout)}>
          <BuildDiagram items={items} slotResults={evaluation.slotResults} width={diagramWidth} />
        </Touchable>
      ))}
    </View>
  );
}

export function NameHeaders({ builds, layout, onOpenBuild }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.row, { paddingHorizontal: layout.rowInset }]}>
      {builds.map(({ id, name }, columnIndex) => (
        <Touchable
          key={id}
          label={t('compare.openBuild', { name })}
          onPress={() => onOpenBuild(id)}
          style={[styles.nameHeader, getColumnStyle(layout)]}
        >
          <View style={[styles.seriesMarker, { backgroundColor: compareSeriesColors[columnIndex] }]} />
          <CellText variant={layout.isDense ? 'caption' : 'detail'} weight="semibold" numberOfLines={3}>
            {name}
          </CellText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', backgroundColor: colors.background },
  nameHeader: { minHeight: sizes.touchTarget, gap: 6, paddingVertical: spacing.sm },
  seriesMarker: { width: spacing.xl, height: spacing.xs, borderRadius: radii.pill },
});
