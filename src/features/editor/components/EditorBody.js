import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AdvisorySection } from './checks/AdvisorySection';
import { CheckSection } from './checks/CheckSection';
import { FixesSheet } from './fixes/FixesSheet';
import { SlotSection } from './slots/SlotSection';
import { selectBuildItems } from '../../../../redux/builds/selectors';
import { selectBuildEvaluation } from '../../../../redux/compatibility/selectors';
import { BuildSummaryCard } from '../../../components/builds/BuildSummaryCard';
import { ScreenScrollView } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { colors, spacing } from '../../../infrastructure/theme';
import { useFailureHaptics } from '../useFailureHaptics';
import { useItemActions } from '../useItemActions';
import { useScrollToCheck } from '../useScrollToCheck';

export const EditorBody = memo(function EditorBody({ buildId }) {
  const { t } = useTranslation();
  const items = useSelector((state) => selectBuildItems(state, buildId));
  const evaluation = useSelector((state) => selectBuildEvaluation(state, buildId));
  const itemActions = useItemActions(buildId);
  const { scrollViewRef, contentRef, registerCheckRow, scrollToCheck } = useScrollToCheck();
  const [problemCodeToFix, setProblemCodeToFix] = useState(null);
  const problemToFix = evaluation.problems.find((problem) => problem.code === problemCodeToFix);
  useFailureHaptics(evaluation.problems);

  return (
    <ScreenScrollView ref={scrollViewRef}>
      <View ref={contentRef} collapsable={false}>
        <BuildSummaryCard items={items} evaluation={evaluation} onPressCheck={scrollToCheck} />
        <SlotSection items={items} evaluation={evaluation} itemActions={itemActions} />
        <CheckSection
          items={items}
          evaluation={evaluation}
          registerCheckRow={registerCheckRow}
          onSeeFixes={setProblemCodeToFix}
        />
        {items.length > 0 && (
          <AdvisorySection
            evaluation={evaluation}
            onSeeFixes={setProblemCodeToFix}
            onChoosePart={itemActions.openPicker}
          />
        )}
        <Text variant="caption" color={colors.textMuted} style={styles.notice}>
          {t('editor.estimateNotice')}
        </Text>
      </View>
      {problemToFix && (
        <FixesSheet
          items={items}
          problem={problemToFix}
          itemActions={itemActions}
          onClose={() => setProblemCodeToFix(null)}
        />
      )}
    </ScreenScrollView>
  );
});

const styles = StyleSheet.create({
  notice: { marginTop: spacing.lg, paddingHorizontal: spacing.xs },
});
