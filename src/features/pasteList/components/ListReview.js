import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LineCard } from './LineCard';
import { LineMenu } from './LineMenu';
import { PartSearchSheet } from './PartSearchSheet';
import { ReviewSummary } from './ReviewSummary';
import { CATEGORIES } from '../../../../redux/catalog/categories';
import { OptionSheet } from '../../../components/ui/OptionSheet';
import { VirtualList } from '../../../components/ui/VirtualList';
import { useServices } from '../../../contexts/ServicesContext';
import { ROUTES } from '../../../infrastructure/routes';
import { spacing } from '../../../infrastructure/theme';
import { getLineCategory } from '../planBuild';

export function ListReview({ plan, onChangeLine }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  // null, or `{ type: 'menu' | 'search' | 'category', line }`.
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  function changeLine(line, changes) {
    closeSheet();
    onChangeLine(line.key, changes);
  }

  function openCustomForm(line, slot = getLineCategory(line)) {
    setSheet(slot ? null : { type: 'category', line });
    if (slot) {
      navigation.navigate(ROUTES.customPart, {
        slot,
        initialName: line.name,
        initialPriceJpy: line.priceJpy,
        pasteLineKey: line.key,
      });
    }
  }

  const lineActions = {
    choosePart(line, part) {
      haptics.signalSelection();
      changeLine(line, { part, isCustom: false, isLeftOut: false });
    },
    keepAsOtherItem: (line) => changeLine(line, { part: null, category: 'extra', isLeftOut: false }),
    setLeftOut: (line, isLeftOut) => changeLine(line, { isLeftOut }),
    openMenu: (line) => setSheet({ type: 'menu', line }),
    openSearch: (line) => setSheet({ type: 'search', line }),
    openCustomForm,
  };

  return (
    <>
      <VirtualList
        data={plan.lines}
        keyExtractor={(line) => line.key}
        getItemType={(line) => line.outcome}
        renderItem={({ item: line }) => <LineCard line={line} lineActions={lineActions} />}
        ListHeaderComponent={<ReviewSummary plan={plan} />}
        contentContainerStyle={styles.list}
      />
      {sheet?.type === 'menu' && <LineMenu line={sheet.line} lineActions={lineActions} onClose={closeSheet} />}
      {sheet?.type === 'search' && <PartSearchSheet line={sheet.line} lineActions={lineActions} onClose={closeSheet} />}
      {sheet?.type === 'category' && (
        <OptionSheet
          title={t('pasteList.line.chooseCategory')}
          options={CATEGORIES.map((value) => ({ value, title: t(`common.categories.${value}`) }))}
          onChange={(slot) => openCustomForm(sheet.line, slot)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
