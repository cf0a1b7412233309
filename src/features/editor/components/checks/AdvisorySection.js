import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FindingRow } from './FindingRow';
import { SeeFixesButton } from './SeeFixesButton';
import { getAdvisoryTitle, getExplanation, getUncheckedText } from '../../../../components/compatibility/findingTexts';
import { RESULT_APPEARANCE } from '../../../../components/compatibility/resultAppearance';
import { Button } from '../../../../components/ui/Button';
import { ListCard } from '../../../../components/ui/Card';
import { RichText } from '../../../../components/ui/RichText';
import { SectionHeader } from '../../../../components/ui/SectionHeader';
import { Text } from '../../../../components/ui/Text';
import { colors } from '../../../../infrastructure/theme';

const SEVERITY_APPEARANCE = {
  conflict: RESULT_APPEARANCE.warn,
  missing: { icon: 'plus-circle', color: colors.accent },
  info: { icon: 'information', color: colors.textSecondary },
};

function AdvisoryRow({ advisory, onSeeFixes, onChoosePart }) {
  const { t } = useTranslation();
  const { severity, slots } = advisory;

  return (
    <FindingRow
      appearance={SEVERITY_APPEARANCE[severity]}
      title={getAdvisoryTitle(t, advisory)}
      resultText={t(`checks.advisories.severities.${severity}`)}
    >
      <RichText>{getExplanation(t, advisory)}</RichText>
      {severity === 'conflict' && <SeeFixesButton problem={advisory} onSeeFixes={onSeeFixes} />}
      {severity === 'missing' && (
        <Button
          isCompact
          variant="tinted"
          icon="plus"
          title={t(`checks.advisories.choose.${slots[0]}`)}
          onPress={() => onChoosePart({ slot: slots[0], position: 0 })}
        />
      )}
    </FindingRow>
  );
}

export function AdvisorySection({ evaluation, onSeeFixes, onChoosePart }) {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t('checks.advisories.title')} />
      <ListCard>
        {evaluation.advisories.map((advisory) => (
          <AdvisoryRow key={advisory.code} advisory={advisory} onSeeFixes={onSeeFixes} onChoosePart={onChoosePart} />
        ))}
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
