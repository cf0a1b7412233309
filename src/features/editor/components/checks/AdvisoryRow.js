import { useTranslation } from 'react-i18next';

import { FindingRow } from './FindingRow';
import { SeeFixesButton } from './SeeFixesButton';
import { getAdvisoryTitle, getExplanation } from '../../../../components/compatibility/findingTexts';
import { ADVISORY_APPEARANCE } from '../../../../components/compatibility/resultAppearance';
import { Button } from '../../../../components/ui/Button';
import { RichText } from '../../../../components/ui/RichText';

export function AdvisoryRow({ advisory, itemActions, onSeeFixes }) {
  const { t } = useTranslation();
  const { severity, slots } = advisory;

  return (
    <FindingRow
      appearance={ADVISORY_APPEARANCE[severity]}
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
          onPress={() => itemActions.openPicker({ slot: slots[0], position: 0 })}
        />
      )}
    </FindingRow>
  );
}
