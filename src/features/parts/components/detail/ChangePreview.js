import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectBuildById } from '../../../../../redux/builds/selectors';
import { ChangeSummary } from '../../../../components/compatibility/ChangeSummary';
import { Text } from '../../../../components/ui/Text';
import { colors, spacing } from '../../../../infrastructure/theme';
import { usePickTarget } from '../../hooks/usePickTarget';
import { getReplacementQuantityText } from '../quantityText';

function getPlacementText(t, { replacedItem, part, position }) {
  if (replacedItem?.part.id === part.id) {
    return t('parts.addToBuild.alreadyAdded');
  }
  if (replacedItem) {
    return t('parts.addToBuild.replaces', { name: replacedItem.part.name });
  }
  return t(position > 0 ? 'parts.addToBuild.addsDrive' : 'parts.addToBuild.fillsSlot', { driveNumber: position + 1 });
}

/** A build's name, and what putting `part` at `position` of its slot would do to it. */
export function ChangePreview({ buildId, part, position, otherItemId, style }) {
  const { t } = useTranslation();
  const buildName = useSelector((state) => selectBuildById(state, buildId)?.name);
  const {
    currentItem: replacedItem,
    otherItem,
    assess,
  } = usePickTarget({ buildId, slot: part.category, position, otherItemId });
  const isNewPurchase = !otherItem && replacedItem?.part.id !== part.id;
  const quantityText = isNewPurchase && getReplacementQuantityText(t, replacedItem, part);

  return (
    <View style={[styles.preview, style]}>
      <Text variant="name" numberOfLines={2}>
        {buildName}
      </Text>
      <Text variant="detail" color={colors.textMuted}>
        {getPlacementText(t, { replacedItem, part, position })}
      </Text>
      {quantityText && (
        <Text variant="detail" weight="semibold">
          {t('parts.addToBuild.addsQuantity', { quantityText })}
        </Text>
      )}
      <ChangeSummary assessment={assess(part)} style={styles.summary} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.xxs },
  summary: { marginTop: spacing.xs },
});
