import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptySlotRow } from './EmptySlotRow';
import { ItemMenu } from './ItemMenu';
import { ItemRow } from './ItemRow';
import { MAX_DRIVE_COUNT } from '../../../../../redux/builds/limits';
import { CATEGORIES } from '../../../../../redux/catalog/categories';
import { getBuildParts } from '../../../../../redux/compatibility/buildParts';
import { getItemProblems } from '../../../../../redux/compatibility/itemProblems';
import { ListCard } from '../../../../components/ui/Card';
import { SectionHeader } from '../../../../components/ui/SectionHeader';
import { TextButton } from '../../../../components/ui/TextButton';
import { sizes } from '../../../../infrastructure/theme';

function getEmptySlotHint(t, slot, { items, evaluation }) {
  const cpuSpecs = getBuildParts(items).cpu?.specs;
  const { recommendedPsuW } = evaluation.power;
  const hasHint = { gpu: cpuSpecs?.hasIgpu, psu: recommendedPsuW !== null, cooler: cpuSpecs?.includesCooler };

  return hasHint[slot] ? t(`editor.slots.hints.${slot}`, { recommendedPsuW }) : null;
}

export function SlotSection({ items, evaluation, itemActions }) {
  const { t } = useTranslation();
  const [menuItem, setMenuItem] = useState(null);
  const filledSlotCount = new Set(items.map((item) => item.slot)).size;

  function renderSlotRows(slot) {
    const slotItems = items.filter((item) => item.slot === slot);
    if (slotItems.length === 0) {
      return (
        <EmptySlotRow
          key={slot}
          slot={slot}
          hint={getEmptySlotHint(t, slot, { items, evaluation })}
          onChoosePart={itemActions.openPicker}
        />
      );
    }

    const rows = slotItems.map((item) => (
      <ItemRow
        key={`${slot}-${item.position}`}
        item={item}
        problems={getItemProblems(evaluation.problems, item)}
        itemActions={itemActions}
        onOpenMenu={setMenuItem}
      />
    ));
    if (slot === 'storage' && slotItems.length < MAX_DRIVE_COUNT) {
      rows.push(
        <TextButton
          key="addDrive"
          icon="plus"
          title={t('editor.slots.addDrive')}
          onPress={() => itemActions.openPicker({ slot, position: slotItems.length })}
          style={styles.addDrive}
        />,
      );
    }
    return rows;
  }

  return (
    <>
      <SectionHeader title={t('editor.slots.title')} caption={`${filledSlotCount} / ${CATEGORIES.length}`} />
      <ListCard>{CATEGORIES.flatMap(renderSlotRows)}</ListCard>
      {menuItem && <ItemMenu item={menuItem} itemActions={itemActions} onClose={() => setMenuItem(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  addDrive: { minHeight: sizes.control },
});
