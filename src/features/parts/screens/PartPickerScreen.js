import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../../components/ui/Button';
import { Screen } from '../../../components/ui/Screen';
import { StackHeader } from '../../../components/ui/ScreenHeader';
import { TextButton } from '../../../components/ui/TextButton';
import { ROUTES } from '../../../infrastructure/routes';
import { spacing } from '../../../infrastructure/theme';
import { ListControls } from '../components/list/ListControls';
import { PartList } from '../components/list/PartList';
import { getCheckedPartsText } from '../components/picker/checkedPartsText';
import { HiddenReason } from '../components/picker/HiddenReason';
import { PickerChips } from '../components/picker/PickerChips';
import { PickerNotes } from '../components/picker/PickerNotes';
import { PickerRow } from '../components/picker/PickerRow';
import { usePickerListing } from '../hooks/usePickerListing';
import { usePickPart } from '../hooks/usePickPart';
import { usePickTarget } from '../hooks/usePickTarget';

export function PartPickerScreen({ navigation, route }) {
  const { buildId, slot, position, otherItemId, initialPriceJpy } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const target = usePickTarget(route.params);
  const { items, currentItem, assess } = target;
  const listing = usePickerListing(target, route.params);
  const pickPart = usePickPart(route.params);

  const renderItem = useCallback(
    ({ item: part }) => (
      <PickerRow
        part={part}
        sortName={listing.options.sortName}
        target={target}
        onPress={() =>
          navigation.navigate(ROUTES.partDetail, { partId: part.id, buildId, pickerPosition: position, otherItemId })
        }
        onPick={pickPart}
      />
    ),
    [buildId, position, otherItemId, target, listing.options.sortName, navigation, pickPart],
  );

  function openCustomPartForm(initialName) {
    navigation.navigate(ROUTES.customPart, { buildId, slot, position, otherItemId, initialName, initialPriceJpy });
  }

  const header = (
    <StackHeader hasCloseIcon title={t(`parts.picker.titles.${slot}`)}>
      <TextButton
        icon="plus"
        title={t('parts.picker.customPart')}
        onPress={() => openCustomPartForm(route.params.initialQuery)}
        style={styles.customPartButton}
      />
    </StackHeader>
  );

  return (
    <Screen header={header}>
      <ListControls listing={listing} caption={getCheckedPartsText(t, items, slot)}>
        <PickerChips listing={listing} />
      </ListControls>
      <PartList
        listing={listing}
        renderItem={renderItem}
        header={<PickerNotes buildId={buildId} slot={slot} currentItem={currentItem} />}
        renderHiddenReason={(part) => <HiddenReason part={part} assessment={assess(part)} />}
        emptyAction={
          <Button
            variant="tinted"
            icon="plus"
            title={t('parts.picker.addCustomPart')}
            onPress={() => openCustomPartForm(listing.options.query.trim())}
          />
        }
        bottomInset={insets.bottom}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  customPartButton: { paddingLeft: spacing.sm, paddingRight: spacing.md },
});
