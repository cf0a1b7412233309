import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from './ChipRow';
import { SearchField } from './SearchField';
import { SortButton } from './SortButton';
import { Chip } from '../../../../components/ui/Chip';
import { Text } from '../../../../components/ui/Text';
import { colors, spacing } from '../../../../infrastructure/theme';
import { getActiveFilters } from '../../listing/activeFilters';
import { FilterButton } from '../filters/FilterButton';

/** The search field, chips, result count and sort order above a list. `children` is the row of category chips. */
export function ListControls({ listing, caption, children }) {
  const { t } = useTranslation();
  const { options, filters, parts, clearCount, updateOptions } = listing;
  const changeQuery = useCallback((query) => updateOptions({ query }), [updateOptions]);
  const activeFilters = getActiveFilters(t, filters, options.criteria);
  const countText = t('parts.list.count', { count: parts.length });

  return (
    <View>
      <View style={styles.searchRow}>
        <SearchField key={clearCount} onChangeQuery={changeQuery} />
        <FilterButton listing={listing} isActive={activeFilters.length > 0} />
      </View>
      {children}
      {activeFilters.length > 0 && (
        <ChipRow>
          {activeFilters.map(({ title, remainingCriteria }) => (
            <Chip
              key={title}
              role="button"
              title={title}
              label={t('parts.filters.remove', { title })}
              trailingIcon="close"
              onPress={() => updateOptions({ criteria: remainingCriteria })}
            />
          ))}
        </ChipRow>
      )}
      <View style={styles.summary}>
        <Text aria-live="polite" variant="caption" color={colors.textMuted} numberOfLines={2} style={styles.caption}>
          {caption ? `${countText} · ${caption}` : countText}
        </Text>
        <SortButton
          category={options.category}
          sortName={options.sortName}
          onChange={(sortName) => updateOptions({ sortName })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginLeft: spacing.lg,
    paddingRight: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  caption: { flex: 1 },
});
