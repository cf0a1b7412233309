import { useTranslation } from 'react-i18next';

import { getGroupTitles } from './groupTitles';
import { Button } from '../../../../components/ui/Button';
import { SectionHeader } from '../../../../components/ui/SectionHeader';

/** Stands in for the swaps of an item that has none to offer. */
export function PickerGroup({ item, isAlternative, onSeeAll }) {
  const { t } = useTranslation();
  const { title, subtitle } = getGroupTitles(t, item, isAlternative);

  return (
    <>
      <SectionHeader title={title} subtitle={subtitle} />
      <Button
        isCompact
        variant="secondary"
        trailingIcon="chevron-right"
        title={t('checks.fixes.pick')}
        label={`${title}: ${t('checks.fixes.pick')}`}
        onPress={() => onSeeAll(item)}
      />
    </>
  );
}
