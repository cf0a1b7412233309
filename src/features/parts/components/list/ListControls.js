import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ResultCount } from './ResultCount';
import { SearchField } from './SearchField';
import { SortButton } from './SortButton';
import { Chip } from '../../../../components/ui/Chip';
import { ChipRow } from '../../../../components/ui/ChipRow';
import { colors, spacing } from '../../../../infrastructure/theme';
import { getActiveFilters } from '../../listing/activeFilters';
import { FilterButton } from '../filters/FilterButton';

/** The search field, chips, result count and sort order above a list. `children` is the first row of chips. */
export function ListControls({ listing, caption, summaryChip, children }) {
  const { t } = useTranslation();
  const { options, filters, clearCount, updateOptions } = listing;
  const changeQuery = useCallback((query) => updateOptions({ query }), [updateOptions]);
  const activeFilters = getActiveFilters(t, filters, options.criteria);

  return (
    <View>
      <View style={styles.searchRow}>
        <SearchField key={clearCount} query={options.query} onChangeQuery={changeQuery} />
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
        <ResultCount listing={listing} caption={caption} />
        {summaryChip}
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
    gap: spacing.sm,
    marginLeft: spacing.lg,
    paddingRight: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
});
