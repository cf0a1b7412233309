import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { findItem } from '../../../../redux/builds/buildItems';
import { selectBuildItems } from '../../../../redux/builds/selectors';
import { createCandidateChecker } from '../../../../redux/compatibility/candidateProblems';
import { Button } from '../../../components/ui/Button';
import { Screen } from '../../../components/ui/Screen';
import { StackHeader } from '../../../components/ui/ScreenHeader';
import { TextButton } from '../../../components/ui/TextButton';
import { ROUTES } from '../../../infrastructure/routes';
import { spacing } from '../../../infrastructure/theme';
import { ListControls } from '../components/list/ListControls';
import { PartList } from '../components/list/PartList';
import { getCheckedPartsText } from '../components/picker/checkedPartsText';
import { PickerChips } from '../components/picker/PickerChips';
import { PickerNotes } from '../components/picker/PickerNotes';
import { PickerRow } from '../components/picker/PickerRow';
import { usePartListing } from '../hooks/usePartListing';
import { usePickPart } from '../hooks/usePickPart';
import { orderByFit } from '../listing/pickerOrder';
import { COMMON_TOGGLES } from '../listing/toggles';

export function PartPickerScreen({ navigation, route }) {
  const { buildId, slot, position, isCompatibleOnly } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const items = useSelector((state) => selectBuildItems(state, buildId));
  const currentItem = findItem(items, { slot, position });
  const getProblems = useMemo(() => createCandidateChecker(items, { slot, position }), [items, slot, position]);
  const toggles = useMemo(
    () => ({ ...COMMON_TOGGLES, compatibleOnly: (part) => getProblems(part).length === 0 }),
    [getProblems],
  );
  const orderBestMatches = useCallback(
    (parts, hasQuery) =>
      orderByFit(parts, {
        getFit: (part) => (getProblems(part).length === 0 ? 'fits' : 'problem'),
        currentPartId: currentItem?.part.id,
        hasQuery,
      }),
    [getProblems, currentItem],
  );
  const listing = usePartListing({
    lockedCategory: slot,
    toggles,
    initialToggleNames: isCompatibleOnly ? ['compatibleOnly'] : [],
    orderBestMatches,
  });
  const pickPart = usePickPart({ buildId, position });

  const renderItem = useCallback(
    ({ item: part }) => (
      <PickerRow
        part={part}
        sortName={listing.options.sortName}
        problems={getProblems(part)}
        currentItem={currentItem}
        onPress={() => navigation.navigate(ROUTES.partDetail, { partId: part.id, buildId, pickerPosition: position })}
        onPick={pickPart}
      />
    ),
    [buildId, position, currentItem, getProblems, listing.options.sortName, navigation, pickPart],
  );

  function openCustomPartForm(initialName) {
    navigation.navigate(ROUTES.customPart, { buildId, slot, position, initialName });
  }

  const header = (
    <StackHeader hasCloseIcon title={t(`parts.picker.titles.${slot}`)}>
      <TextButton
        icon="plus"
        title={t('parts.picker.customPart')}
        onPress={() => openCustomPartForm()}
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
