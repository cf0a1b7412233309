import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/ui/Screen';
import { TabHeader } from '../../../components/ui/ScreenHeader';
import { ROUTES } from '../../../infrastructure/routes';
import { CategoryChips } from '../components/list/CategoryChips';
import { ListControls } from '../components/list/ListControls';
import { PartList } from '../components/list/PartList';
import { PartRow } from '../components/list/PartRow';
import { usePartListing } from '../hooks/usePartListing';

export function PartsScreen({ navigation }) {
  const { t } = useTranslation();
  const listing = usePartListing();
  const openDetail = useCallback((part) => navigation.navigate(ROUTES.partDetail, { partId: part.id }), [navigation]);
  const renderItem = useCallback(
    ({ item }) => <PartRow part={item} isScoreShown={listing.isSortedByScore} onPress={openDetail} />,
    [listing.isSortedByScore, openDetail],
  );

  return (
    <Screen header={<TabHeader title={t('common.tabs.Parts')} />}>
      <ListControls listing={listing}>
        <CategoryChips category={listing.options.category} onSelect={listing.selectCategory} />
      </ListControls>
      <PartList listing={listing} renderItem={renderItem} />
    </Screen>
  );
}
