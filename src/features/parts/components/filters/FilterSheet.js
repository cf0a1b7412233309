import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FacetChips } from './FacetChips';
import { PriceRangeFields } from './PriceRangeFields';
import { Button } from '../../../../components/ui/Button';
import { Sheet } from '../../../../components/ui/Sheet';
import { spacing } from '../../../../infrastructure/theme';
import { getFacets } from '../../listing/facets';
import { EMPTY_CRITERIA, toggleFilterValue } from '../../listing/filterParts';

/** Every change applies at once, so closing the sheet in any way keeps it. */
export function FilterSheet({ listing, onClose }) {
  const { t } = useTranslation();
  const { candidateParts, parts, filters, isLoading, updateOptions } = listing;
  const { criteria } = listing.options;
  const facets = useMemo(() => getFacets(candidateParts, filters, criteria), [candidateParts, filters, criteria]);
  const [resetCount, setResetCount] = useState(0);

  function resetCriteria() {
    updateOptions({ criteria: EMPTY_CRITERIA });
    setResetCount(resetCount + 1);
  }

  const footer = (
    <>
      <Button variant="secondary" title={t('parts.filters.reset')} onPress={resetCriteria} style={styles.reset} />
      <Button
        title={isLoading ? t('common.done') : t('parts.filters.show', { count: parts.length })}
        onPress={onClose}
        style={styles.show}
      />
    </>
  );

  return (
    <Sheet title={t('parts.filters.title')} footer={footer} onClose={onClose}>
      <View style={styles.groups}>
        <PriceRangeFields
          key={resetCount}
          initialRange={criteria}
          onChange={(priceRange) => updateOptions({ criteria: { ...criteria, ...priceRange } })}
        />
        {facets.map((facet) => (
          <FacetChips
            key={facet.filter.name}
            facet={facet}
            onToggle={(value) => updateOptions({ criteria: toggleFilterValue(criteria, facet.filter.name, value) })}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.lg },
  reset: { flex: 1 },
  show: { flex: 2 },
});
