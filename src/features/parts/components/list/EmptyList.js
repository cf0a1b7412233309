import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ClosestParts } from './ClosestParts';
import { HiddenMatches } from './HiddenMatches';
import { NoPartsMatch } from './NoPartsMatch';
import { colors, spacing } from '../../../../infrastructure/theme';
import { findHiddenMatches } from '../../listing/toggles';

/** What a list without rows shows instead. `action` is a further button, and `renderReason` is for HiddenMatches. */
export function EmptyList({ listing, renderItem, renderReason, action }) {
  const { t } = useTranslation();
  const { isLoading, searchIndex, categoryMatches, options } = listing;

  if (isLoading) {
    return <ActivityIndicator aria-label={t('parts.list.loading')} color={colors.textMuted} style={styles.spinner} />;
  }
  const hiddenMatches = findHiddenMatches(listing);
  if (hiddenMatches) {
    return <HiddenMatches listing={listing} hiddenMatches={hiddenMatches} renderReason={renderReason} />;
  }
  return (
    <View>
      <NoPartsMatch listing={listing}>{action}</NoPartsMatch>
      {searchIndex && categoryMatches.length === 0 && (
        <ClosestParts
          searchIndex={searchIndex}
          query={options.query}
          category={options.category}
          renderItem={renderItem}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: { paddingVertical: 4 * spacing.lg },
});
