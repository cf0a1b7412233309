import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getReplacementDifferenceJpy } from '../../../../../redux/builds/itemPrice';
import { Badge } from '../../../../components/ui/Badge';
import { IconButton } from '../../../../components/ui/IconButton';
import { Text } from '../../../../components/ui/Text';
import { formatYenDifference } from '../../../../infrastructure/formatters';
import { colors, getTint, radii } from '../../../../infrastructure/theme';
import { PartRow } from '../list/PartRow';
import { ProblemBadges } from '../ProblemBadges';

/** `currentItem` is the item that picking `part` replaces, if any. */
export function PickerRow({ part, problems, currentItem, onPick, ...rowProps }) {
  const { t } = useTranslation();
  const isCurrent = currentItem?.part.id === part.id;

  const badges = (isCurrent || problems.length > 0) && (
    <>
      {isCurrent && <Badge text={t('parts.picker.current')} icon="check" color={colors.accent} />}
      <ProblemBadges problems={problems} slot={part.category} />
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
      priceNote={currentItem && !isCurrent && <PriceDifference part={part} currentItem={currentItem} />}
      action={pickButton}
      {...rowProps}
    />
  );
}

function PriceDifference({ part, currentItem }) {
  const differenceJpy = getReplacementDifferenceJpy(currentItem, part);

  return (
    differenceJpy !== null && (
      <Text variant="caption" weight="semibold" color={differenceJpy < 0 ? colors.pass : colors.textSecondary}>
        {formatYenDifference(differenceJpy)}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  pickButton: { borderRadius: radii.pill, backgroundColor: getTint(colors.accent) },
  currentButton: { backgroundColor: colors.accent },
});
