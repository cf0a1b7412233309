import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { ChangePreview } from './ChangePreview';
import { findItem, getNextPosition } from '../../../../../redux/builds/buildItems';
import { MAX_DRIVE_COUNT } from '../../../../../redux/builds/limits';
import { selectBuildItems } from '../../../../../redux/builds/selectors';
import { Card } from '../../../../components/ui/Card';
import { Icon } from '../../../../components/ui/Icon';
import { Text } from '../../../../components/ui/Text';
import { Touchable } from '../../../../components/ui/Touchable';
import { colors, spacing } from '../../../../infrastructure/theme';

function UnavailableOption({ build, reason }) {
  return (
    <Card accessible style={[styles.card, styles.unavailable]}>
      <Text variant="name" color={colors.textMuted} numberOfLines={2}>
        {build.name}
      </Text>
      <Text variant="detail" color={colors.textMuted}>
        {reason}
      </Text>
    </Card>
  );
}

/** A saved build, with what adding `part` to it would do. */
export function BuildOption({ build, part, onSelect }) {
  const { t } = useTranslation();
  const items = useSelector((state) => selectBuildItems(state, build.id));
  const position = getNextPosition(items, part.category);
  const replacedItem = findItem(items, { slot: part.category, position });

  if (position >= MAX_DRIVE_COUNT) {
    return <UnavailableOption build={build} reason={t('parts.addToBuild.driveLimit', { limit: MAX_DRIVE_COUNT })} />;
  }
  if (replacedItem?.part.id === part.id) {
    return <UnavailableOption build={build} reason={t('parts.addToBuild.alreadyAdded')} />;
  }
  return (
    <Touchable onPress={() => onSelect(build)}>
      <Card style={[styles.card, styles.available]}>
        <ChangePreview buildId={build.id} part={part} position={position} style={styles.preview} />
        <Icon name={replacedItem ? 'swap-horizontal' : 'plus'} size={22} color={colors.accent} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  available: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  unavailable: { gap: spacing.xxs, backgroundColor: colors.bar },
  preview: { flex: 1 },
});
