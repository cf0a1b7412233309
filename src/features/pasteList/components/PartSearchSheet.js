import partition from 'lodash/partition';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CandidateRow } from './CandidateRow';
import { findClosestParts, searchParts } from '../../../../redux/search/searchParts';
import { useSearchIndex } from '../../../components/parts/useSearchIndex';
import { Button } from '../../../components/ui/Button';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { TextField } from '../../../components/ui/TextField';
import { VirtualList } from '../../../components/ui/VirtualList';
import { colors, spacing } from '../../../infrastructure/theme';
import { getLineCategory } from '../planBuild';

const MAX_QUERY_LENGTH = 120;

/** The line's category comes first but excludes nothing, since it may have been misread. */
function findParts(searchIndex, query, category) {
  const matches = searchParts(searchIndex, query);
  const parts = matches.length > 0 ? matches : findClosestParts(searchIndex, query);
  return { parts: partition(parts, (part) => part.category === category).flat(), hasMatches: matches.length > 0 };
}

function getCaption(t, { parts, hasMatches }) {
  if (hasMatches) {
    return t('parts.list.count', { count: parts.length });
  }
  return t(parts.length > 0 ? 'pasteList.search.closest' : 'pasteList.search.none');
}

export function PartSearchSheet({ line, lineActions, onClose }) {
  const { t } = useTranslation();
  const searchIndex = useSearchIndex();
  const initialQuery = line.name.slice(0, MAX_QUERY_LENGTH);
  const [typedQuery, setTypedQuery] = useState(initialQuery);
  const query = useDeferredValue(typedQuery);
  const category = getLineCategory(line);
  const results = useMemo(() => findParts(searchIndex, query, category), [searchIndex, query, category]);

  const footer = (
    <Button
      variant="secondary"
      icon="pencil-outline"
      title={t('pasteList.menu.enter')}
      onPress={() => lineActions.openCustomForm(line)}
      style={styles.button}
    />
  );

  return (
    <Sheet hasOwnList title={t('pasteList.menu.search')} footer={footer} onClose={onClose}>
      <View style={styles.query}>
        <TextField
          label={t('pasteList.search.label')}
          autoCapitalize="none"
          clearButtonMode="while-editing"
          returnKeyType="search"
          maxLength={MAX_QUERY_LENGTH}
          defaultValue={initialQuery}
          onChangeText={setTypedQuery}
        />
        <Text variant="caption" color={colors.textMuted}>
          {getCaption(t, results)}
        </Text>
      </View>
      <VirtualList
        key={query}
        data={results.parts}
        keyExtractor={(part) => part.id}
        renderItem={({ item: part }) => (
          <CandidateRow part={part} onChoose={() => lineActions.choosePart(line, part)} />
        )}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  query: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  list: { paddingHorizontal: spacing.xs },
  button: { flex: 1 },
});
