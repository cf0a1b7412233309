import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptySlotRow } from './EmptySlotRow';
import { ItemRow } from './ItemRow';
import { NextStepButton } from './NextStepButton';
import { MAX_DRIVE_COUNT } from '../../../../../redux/builds/limits';
import { getLineAddress } from '../../../../../redux/builds/lineIdentity';
import { CATEGORIES } from '../../../../../redux/catalog/categories';
import { getBuildParts } from '../../../../../redux/compatibility/buildParts';
import { getItemProblems } from '../../../../../redux/compatibility/itemProblems';
import { useToday } from '../../../../components/builds/useToday';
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

export function SlotSection({ items, evaluation, itemActions, onTouchStepper, onOpenOverlay }) {
  const { t } = useTranslation();
  const today = useToday();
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
        key={getLineAddress(item)}
        item={item}
        problems={getItemProblems(evaluation.problems, item)}
        itemActions={itemActions}
        today={today}
        onTouchStepper={onTouchStepper}
        onOpenOverlay={onOpenOverlay}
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
      <SectionHeader
        title={t('editor.slots.title')}
        caption={`${filledSlotCount} / ${CATEGORIES.length}`}
        action={items.length > 0 && <NextStepButton items={items} evaluation={evaluation} itemActions={itemActions} />}
      />
      <ListCard>{CATEGORIES.flatMap(renderSlotRows)}</ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  addDrive: { minHeight: sizes.control },
});
