import { useTranslation } from 'react-i18next';

import { getFixTitle } from '../../../../components/compatibility/findingTexts';
import { Button } from '../../../../components/ui/Button';

export function SeeFixesButton({ problem, onSeeFixes }) {
  const { t } = useTranslation();

  return (
    <Button
      isCompact
      variant="tinted"
      icon="wrench-outline"
      title={t('checks.fixes.open')}
      accessibilityHint={getFixTitle(t, problem)}
      onPress={() => onSeeFixes(problem.code)}
    />
  );
}
