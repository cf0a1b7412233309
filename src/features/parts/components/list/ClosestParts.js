import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findClosestParts } from '../../../../../redux/search/searchParts';
import { SectionHeader } from '../../../../components/ui/SectionHeader';
import { spacing } from '../../../../infrastructure/theme';
import { filterByCategory } from '../../listing/filterParts';

const MAX_PART_COUNT = 5;

/** The parts of `category` that nearly match a `query` without matches. */
export function ClosestParts({ searchIndex, query, category, renderItem }) {
  const { t } = useTranslation();
  const parts = useMemo(
    () => filterByCategory(findClosestParts(searchIndex, query), category).slice(0, MAX_PART_COUNT),
    [searchIndex, query, category],
  );

  if (parts.length === 0) {
    return null;
  }
  return (
    <>
      <View style={styles.header}>
        <SectionHeader title={t('parts.empty.closestParts')} />
      </View>
      {parts.map((part) => (
        <View key={part.id}>{renderItem({ item: part })}</View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg },
});
