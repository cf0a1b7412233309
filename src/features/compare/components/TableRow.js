import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/ui/Text';
import { colors, MAX_COMPACT_FONT_SCALE, spacing } from '../../../infrastructure/theme';

export function TableRow({ title, hint, footnote, layout, children }) {
  return (
    <View style={[styles.row, { paddingHorizontal: layout.rowPadding }]}>
      <View style={[styles.heading, { paddingHorizontal: layout.cellPadding }]}>
        <Text role="heading" variant="label">
          {title}
        </Text>
        {hint && (
          <Text variant="caption" color={colors.textMuted}>
            {hint}
          </Text>
        )}
      </View>
      <View style={styles.cells}>{children}</View>
      {footnote && (
        <Text variant="caption" color={colors.textMuted} style={{ paddingHorizontal: layout.cellPadding }}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

/** A screen reader announces the cell as the build's name followed by `spokenTexts`, whose falsy entries it skips. */
export function TableCell({ buildName, spokenTexts, layout, style, children }) {
  const { t } = useTranslation();
  const label = [buildName, ...spokenTexts].filter(Boolean).join(t('common.listSeparator'));
  return (
    <View accessible role="group" aria-label={label} style={[styles.cell, getColumnStyle(layout), style]}>
      {children}
    </View>
  );
}

export function CellText(textProps) {
  return <Text variant="caption" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} {...textProps} />;
}

export function getColumnStyle({ columnWidth, cellPadding }) {
  return { width: columnWidth, paddingHorizontal: cellPadding };
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  cells: { flexDirection: 'row' },
  cell: { gap: spacing.xs, paddingVertical: spacing.xs },
});
