import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AdvisorySection } from './checks/AdvisorySection';
import { CheckSection } from './checks/CheckSection';
import { FixesSheet } from './fixes/FixesSheet';
import { LineOverlay } from './lines/LineOverlay';
import { OtherItemSection } from './otherItems/OtherItemSection';
import { PinnedSummary } from './PinnedSummary';
import { ShoppingListLink } from './ShoppingListLink';
import { SlotSection } from './slots/SlotSection';
import { selectBuildItems, selectOtherItems, selectShoppingFigures } from '../../../../redux/builds/selectors';
import { selectBuildEvaluation } from '../../../../redux/compatibility/selectors';
import { BuildSummaryCard } from '../../../components/builds/BuildSummaryCard';
import { ScreenScrollView } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { colors, spacing } from '../../../infrastructure/theme';
import { useFailureHaptics } from '../useFailureHaptics';
import { useItemActions } from '../useItemActions';
import { useScrollAnchor } from '../useScrollAnchor';
import { useScrollToCheck } from '../useScrollToCheck';

// The scroll offset at which the summary card's verdict leaves the viewport.
const PINNED_SUMMARY_OFFSET = 48;

export const EditorBody = memo(function EditorBody({ buildId }) {
  const { t } = useTranslation();
  const items = useSelector((state) => selectBuildItems(state, buildId));
  const otherItems = useSelector((state) => selectOtherItems(state, buildId));
  const shoppingFigures = useSelector((state) => selectShoppingFigures(state, buildId));
  const evaluation = useSelector((state) => selectBuildEvaluation(state, buildId));
  const itemActions = useItemActions(buildId);
  const { scrollViewRef, contentRef, registerCheckRow, scrollToCheck } = useScrollToCheck();
  const { anchorView, recordScrollOffset } = useScrollAnchor({ scrollViewRef, contentRef, items });
  const [isSummaryPinned, setIsSummaryPinned] = useState(false);
  const [lineOverlay, setLineOverlay] = useState(null);
  const [problemCodeToFix, setProblemCodeToFix] = useState(null);
  const problemToFix = evaluation.problems.find((problem) => problem.code === problemCodeToFix);
  useFailureHaptics(evaluation.problems);

  const hasLines = items.length + otherItems.length > 0;
  // The link follows the checks until the first purchase, after which the list is what the build is opened for.
  const isShopping = shoppingFigures.boughtLineCount > 0;
  const shoppingListLink = <ShoppingListLink buildId={buildId} shoppingFigures={shoppingFigures} />;

  function handleScroll({ nativeEvent: { contentOffset } }) {
    recordScrollOffset(contentOffset.y);
    setIsSummaryPinned(contentOffset.y > PINNED_SUMMARY_OFFSET);
  }

  return (
    <>
      <ScreenScrollView ref={scrollViewRef} scrollEventThrottle={32} onScroll={handleScroll}>
        <View ref={contentRef} collapsable={false}>
          <BuildSummaryCard
            items={items}
            otherItems={otherItems}
            evaluation={evaluation}
            onPressCheck={scrollToCheck}
          />
          {isShopping && shoppingListLink}
          <SlotSection
            items={items}
            onTouchStepper={anchorView}
            evaluation={evaluation}
            itemActions={itemActions}
            onOpenOverlay={setLineOverlay}
          />
          {hasLines && (
            <OtherItemSection
              items={items}
              otherItems={otherItems}
              itemActions={itemActions}
              onOpenOverlay={setLineOverlay}
            />
          )}
          <CheckSection
            items={items}
            evaluation={evaluation}
            registerCheckRow={registerCheckRow}
            onSeeFixes={setProblemCodeToFix}
          />
          {(items.length > 0 || evaluation.skippedFits.length > 0) && (
            <AdvisorySection
              items={items}
              itemActions={itemActions}
              evaluation={evaluation}
              onSeeFixes={setProblemCodeToFix}
            />
          )}
          {!isShopping && shoppingFigures.purchaseLineCount > 0 && shoppingListLink}
          <Text variant="caption" color={colors.textMuted} style={styles.notice}>
            {t('editor.estimateNotice')}
          </Text>
        </View>
      </ScreenScrollView>
      {isSummaryPinned && <PinnedSummary evaluation={evaluation} />}
      {lineOverlay && <LineOverlay overlay={lineOverlay} itemActions={itemActions} onChangeOverlay={setLineOverlay} />}
      {problemToFix && (
        <FixesSheet
          otherItems={otherItems}
          items={items}
          problem={problemToFix}
          itemActions={itemActions}
          onClose={() => setProblemCodeToFix(null)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  notice: { marginTop: spacing.lg, paddingHorizontal: spacing.xs },
});
