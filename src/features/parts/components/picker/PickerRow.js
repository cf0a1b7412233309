import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getReplacementDifferenceJpy } from '../../../../../redux/builds/itemPrice';
import { hasFindings } from '../../../../../redux/compatibility/assessChange';
import { ChangeBadges } from '../../../../components/compatibility/ChangeBadges';
import { Badge } from '../../../../components/ui/Badge';
import { IconButton } from '../../../../components/ui/IconButton';
import { Text } from '../../../../components/ui/Text';
import { formatYenDifference } from '../../../../infrastructure/formatters';
import { colors, getTint, radii, spacing } from '../../../../infrastructure/theme';
import { PartRow } from '../list/PartRow';
import { getReplacementQuantityText } from '../quantityText';

/** `target` is the result of `usePickTarget`. */
export function PickerRow({ part, target: { currentItem, otherItem, assess }, onPick, ...rowProps }) {
  const { t } = useTranslation();
  const assessment = assess(part);
  const isCurrent = currentItem?.part.id === part.id;

  const badges = (isCurrent || hasFindings(assessment)) && (
    <>
      {isCurrent && <Badge text={t('parts.picker.current')} icon="check" color={colors.accent} />}
      <ChangeBadges assessment={assessment} />
    </>
  );
  const pickButton = (
    <IconButton
      icon={isCurrent ? 'check' : 'plus'}
      label={t('parts.picker.choose', { name: part.name })}
      color={isCurrent ? colors.onAccent : colors.accent}
      onPress={() => onPick(part)}
      style={[styles.pickButton, isCurrent && styles.currentButton]}
    />
  );

  return (
    <PartRow
      part={part}
      badges={badges}
      priceNote={currentItem && !otherItem && !isCurrent && <ReplacementPrice part={part} currentItem={currentItem} />}
      action={pickButton}
      {...rowProps}
    />
  );
}

function ReplacementPrice({ part, currentItem }) {
  const { t } = useTranslation();
  const quantityText = getReplacementQuantityText(t, currentItem, part);
  const differenceJpy = getReplacementDifferenceJpy(currentItem, part);

  return (
    <View style={styles.replacementPrice}>
      {quantityText && (
        <Text variant="caption" color={colors.textSecondary}>
          {quantityText}
        </Text>
      )}
      {differenceJpy !== null && (
        <Text variant="caption" weight="semibold" color={differenceJpy < 0 ? colors.pass : colors.textSecondary}>
          {formatYenDifference(differenceJpy)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pickButton: { borderRadius: radii.pill, backgroundColor: getTint(colors.accent) },
  replacementPrice: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  currentButton: { backgroundColor: colors.accent },
});
