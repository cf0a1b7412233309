import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { selectBuildItems } from '../../../../redux/builds/selectors';
import { selectPartById } from '../../../../redux/catalog/selectors';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Screen, ScreenScrollView } from '../../../components/ui/Screen';
import { StackHeader } from '../../../components/ui/ScreenHeader';
import { spacing } from '../../../infrastructure/theme';
import { ChangePreview } from '../components/detail/ChangePreview';
import {
  AddToBuildButton,
  ChoosePartButton,
  CorrectSpecsButton,
  EditCustomPartButton,
  ReplacePartButton,
} from '../components/detail/DetailActions';
import { PartHero } from '../components/detail/PartHero';
import { PartSummary } from '../components/detail/PartSummary';
import { PerformanceCard } from '../components/detail/PerformanceCard';
import { RetailerButtons } from '../components/detail/RetailerButtons';
import { SpecList } from '../components/detail/SpecList';

// The scroll offset at which the name below the illustration passes under the header.
const NAME_SCROLL_OFFSET = 250;

function MissingPartScreen() {
  const { t } = useTranslation();

  return (
    <Screen header={<StackHeader />}>
      <EmptyState
        icon="archive-outline"
        title={t('parts.detail.missing.title')}
        message={t('parts.detail.missing.message')}
      />
    </Screen>
  );
}

/** With `buildId`, the editor passes `itemPosition` and the picker `pickerPosition` and its `otherItemId`. */
export function PartDetailScreen({ route }) {
  const { partId, buildId, itemPosition, pickerPosition, otherItemId } = route.params;
  const catalogPart = useSelector((state) => selectPartById(state, partId));
  const item = useSelector((state) =>
    selectBuildItems(state, buildId).find(
      (buildItem) => buildItem.part.id === partId && buildItem.position === itemPosition,
    ),
  );
  const part = item?.part ?? catalogPart;
  const [isNameScrolledOut, setIsNameScrolledOut] = useState(false);

  if (!part) {
    return <MissingPartScreen />;
  }

  function renderAction() {
    if (item?.isCustom) {
      return <EditCustomPartButton buildId={buildId} item={item} />;
    }
    if (!catalogPart) {
      return <ReplacePartButton buildId={buildId} item={item} />;
    }
    if (pickerPosition !== undefined) {
      return <ChoosePartButton part={part} buildId={buildId} position={pickerPosition} otherItemId={otherItemId} />;
    }
    return (
      <>
        {item && <ReplacePartButton isSecondary buildId={buildId} item={item} />}
        <AddToBuildButton part={part} />
      </>
    );
  }

  return (
    <Screen header={<StackHeader title={isNameScrolledOut ? part.name : undefined} />} footer={renderAction()}>
      <ScreenScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsNameScrolledOut(nativeEvent.contentOffset.y > NAME_SCROLL_OFFSET)}
        contentContainerStyle={styles.content}
      >
        <PartHero part={part} />
        <PartSummary part={part} item={item} />
        {pickerPosition !== undefined && (
          <Card isPadded accessible>
            <ChangePreview buildId={buildId} part={part} position={pickerPosition} otherItemId={otherItemId} />
          </Card>
        )}
        <RetailerButtons part={part} />
        <PerformanceCard part={part} />
        <SpecList
          part={part}
          action={item && !item.isCustom && <CorrectSpecsButton buildId={buildId} item={item} />}
          isSingleSource={!item?.isCustom && !part.isCrossChecked}
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
