import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { evaluateBuild } from '../../../../redux/compatibility/evaluateBuild';
import { BuildSummaryCard } from '../../../components/builds/BuildSummaryCard';
import { getExplanation, getSkippedFitTitle } from '../../../components/compatibility/findingTexts';
import { ADVISORY_APPEARANCE, RESULT_APPEARANCE } from '../../../components/compatibility/resultAppearance';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { RichText } from '../../../components/ui/RichText';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { spacing } from '../../../infrastructure/theme';

/** A conflict is among the problems, and an unchecked other item has its note on its own line. */
function getFindingRows(t, { problems, advisories, skippedFits }) {
  return [
    ...problems.map((problem) => ({ text: getExplanation(t, problem), ...RESULT_APPEARANCE[problem.result] })),
    ...skippedFits
      .filter((fit) => !fit.otherItem)
      .map((fit) => ({
        text: t('pasteList.review.skippedFit', { title: getSkippedFitTitle(t, fit) }),
        ...ADVISORY_APPEARANCE.skipped,
      })),
    ...advisories
      .filter(({ severity }) => severity !== 'conflict')
      .map((advisory) => ({ text: getExplanation(t, advisory), ...ADVISORY_APPEARANCE[advisory.severity] })),
  ];
}

export function ReviewSummary({ plan: { items, otherItems, lines } }) {
  const { t } = useTranslation();
  const evaluation = useMemo(() => evaluateBuild(items, otherItems), [items, otherItems]);
  const findings = getFindingRows(t, evaluation);
  const openCount = lines.filter(({ outcome }) => outcome === 'open').length;

  return (
    <View>
      <BuildSummaryCard items={items} otherItems={otherItems} evaluation={evaluation} />
      {findings.length > 0 && (
        <Card style={styles.findings}>
          {findings.map(({ text, icon, color }) => (
            <View key={text} style={styles.finding}>
              <Icon name={icon} color={color} />
              <RichText style={styles.explanation}>{text}</RichText>
            </View>
          ))}
        </Card>
      )}
      <SectionHeader
        title={t('pasteList.review.title', { count: lines.length })}
        caption={openCount > 0 ? t('pasteList.review.openCount', { count: openCount }) : null}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  findings: { gap: spacing.md, marginTop: spacing.md, padding: 14 },
  finding: { flexDirection: 'row', gap: 10 },
  explanation: { flex: 1 },
});
