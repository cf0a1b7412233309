import partition from 'lodash/partition';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { isOwned } from '../../../../redux/builds/itemPrice';
import { getLineAddress } from '../../../../redux/builds/lineIdentity';
import { setLinePrice } from '../../../../redux/builds/lineThunks';
import { selectBuildLines } from '../../../../redux/builds/selectors';
import { LinePriceDialog } from '../../../components/builds/LinePriceDialog';
import { getOwnedContext } from '../../../components/builds/ownedContext';
import { useEditBuild } from '../../../components/builds/useEditBuild';
import { ListCard } from '../../../components/ui/Card';
import { Screen, ScreenScrollView } from '../../../components/ui/Screen';
import { StackHeader } from '../../../components/ui/ScreenHeader';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Text } from '../../../components/ui/Text';
import { colors, spacing } from '../../../infrastructure/theme';
import { ShopNoteDialog } from '../components/ShopNoteDialog';
import { ShoppingRow } from '../components/ShoppingRow';
import { ShoppingTotals } from '../components/ShoppingTotals';

export function ShoppingListScreen({ route }) {
  const { buildId } = route.params;
  const { t } = useTranslation();
  const editBuild = useEditBuild();
  const allLines = useSelector((state) => selectBuildLines(state, buildId));
  const [priceLine, setPriceLine] = useState(null);
  const [noteLine, setNoteLine] = useState(null);
  const [ownedLines, purchaseLines] = partition(
    allLines,
    (line) => isOwned(line) && getOwnedContext(t, line) !== 'free',
  );

  function renderRows(lines) {
    return (
      <ListCard>
        {lines.map((line) => (
          <ShoppingRow
            key={getLineAddress(line)}
            buildId={buildId}
            line={line}
            onEditPrice={setPriceLine}
            onEditNote={setNoteLine}
          />
        ))}
      </ListCard>
    );
  }

  return (
    <Screen header={<StackHeader title={t('builds.shopping.open')} />}>
      <ShoppingTotals buildId={buildId} />
      <ScreenScrollView>
        {purchaseLines.length > 0 && renderRows(purchaseLines)}
        {ownedLines.length > 0 && <SectionHeader title={t('shopping.owned')} />}
        {ownedLines.length > 0 && renderRows(ownedLines)}
        <Text variant="caption" color={colors.textMuted} style={styles.footnote}>
          {t('shopping.footnote')}
        </Text>
      </ScreenScrollView>
      {priceLine && (
        <LinePriceDialog
          line={priceLine}
          title={priceLine.isBought ? t('shopping.paidPrice') : undefined}
          onSubmit={(priceJpy) => editBuild(buildId, setLinePrice({ buildId, line: priceLine, priceJpy }))}
          onClose={() => setPriceLine(null)}
        />
      )}
      {noteLine && <ShopNoteDialog buildId={buildId} line={noteLine} onClose={() => setNoteLine(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footnote: { marginTop: spacing.lg, paddingHorizontal: spacing.xs },
});
