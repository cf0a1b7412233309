import partition from 'lodash/partition';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AdvisoryRow } from './AdvisoryRow';
import { SkippedFitRow } from './SkippedFitRow';
import { getUncheckedText } from '../../../../components/compatibility/findingTexts';
import { ListCard } from '../../../../components/ui/Card';
import { SectionHeader } from '../../../../components/ui/SectionHeader';
import { Text } from '../../../../components/ui/Text';
import { colors } from '../../../../infrastructure/theme';

/** "Before you buy": conflicts, missing parts, fits to confirm, notes, and what Kumiki cannot check. */
export function AdvisorySection({ items, evaluation, itemActions, onSeeFixes }) {
  const { t } = useTranslation();
  const [notes, tasks] = partition(evaluation.advisories, ({ severity }) => severity === 'info');

  const renderAdvisory = (advisory) => (
    <AdvisoryRow key={advisory.code} advisory={advisory} itemActions={itemActions} onSeeFixes={onSeeFixes} />
  );

  return (
    <>
      <SectionHeader title={t('checks.advisories.title')} />
      <ListCard>
        {tasks.map(renderAdvisory)}
        {evaluation.skippedFits.map((skippedFit) => (
          <SkippedFitRow
            key={skippedFit.otherItem?.id ?? skippedFit.code}
            skippedFit={skippedFit}
            items={items}
            itemActions={itemActions}
          />
        ))}
        {notes.map(renderAdvisory)}
        <Text variant="detail" color={colors.textMuted} style={styles.uncheckedText}>
          {getUncheckedText(t, evaluation)}
        </Text>
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  uncheckedText: { padding: 14 },
});
