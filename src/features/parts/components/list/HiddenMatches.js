import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/ui/Button';
import { EmptyState } from '../../../../components/ui/EmptyState';

/** Says why the toggles hide every match, and shows the matches on request. */
export function HiddenMatches({ listing, hiddenMatches, renderReason }) {
  const { t } = useTranslation();
  const { hidingToggleNames, remainingToggleNames, parts } = hiddenMatches;
  const count = parts.length;

  return (
    <EmptyState
      icon="eye-off-outline"
      title={t('parts.hidden.title', { count })}
      message={hidingToggleNames.map((name) => t(`parts.hidden.reasons.${name}`)).join('\n')}
    >
      {renderReason?.(parts[0])}
      <Button
        variant="tinted"
        title={t('parts.filters.show', { count })}
        onPress={() => listing.updateOptions({ toggleNames: remainingToggleNames })}
      />
    </EmptyState>
  );
}
