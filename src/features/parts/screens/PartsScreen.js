import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/ui/Screen';
import { TabHeader } from '../../../components/ui/ScreenHeader';
import { ROUTES } from '../../../infrastructure/routes';
import { CategoryChips } from '../components/list/CategoryChips';
import { ListControls } from '../components/list/ListControls';
import { PartList } from '../components/list/PartList';
import { PartRow } from '../components/list/PartRow';
import { ToggleChip } from '../components/list/ToggleChip';
import { usePartListing } from '../hooks/usePartListing';

export function PartsScreen({ navigation }) {
  const { t } = useTranslation();
  const listing = usePartListing();
  const { category, sortName } = listing.options;
  const openDetail = useCallback((part) => navigation.navigate(ROUTES.partDetail, { partId: part.id }), [navigation]);
  const renderItem = useCallback(
    ({ item }) => <PartRow part={item} sortName={sortName} onPress={openDetail} />,
    [sortName, openDetail],
  );

  return (
    <Screen header={<TabHeader title={t('common.tabs.Parts')} />}>
      <ListControls listing={listing} summaryChip={<ToggleChip listing={listing} name="pricedOnly" />}>
        <CategoryChips category={category} onSelect={listing.selectCategory} />
      </ListControls>
      <PartList listing={listing} renderItem={renderItem} />
    </Screen>
  );
}
