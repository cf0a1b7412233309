import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { findItem, getNextPosition } from '../../../../../redux/builds/buildItems';
import { MAX_DRIVE_COUNT } from '../../../../../redux/builds/limits';
import { selectBuildItems } from '../../../../../redux/builds/selectors';
import { createCandidateChecker } from '../../../../../redux/compatibility/candidateProblems';
import { RESULT_APPEARANCE } from '../../../../components/compatibility/resultAppearance';
import { Badge } from '../../../../components/ui/Badge';
import { Card } from '../../../../components/ui/Card';
import { Icon } from '../../../../components/ui/Icon';
import { Text } from '../../../../components/ui/Text';
import { Touchable } from '../../../../components/ui/Touchable';
import { colors, spacing } from '../../../../infrastructure/theme';
import { ProblemBadges } from '../ProblemBadges';

function describePlacement(t, items, address, part) {
  if (address.position >= MAX_DRIVE_COUNT) {
    return { isAllowed: false, text: t('parts.addToBuild.driveLimit', { limit: MAX_DRIVE_COUNT }) };
  }
  const replacedPart = findItem(items, address)?.part;
  if (replacedPart?.id === part.id) {
    return { isAllowed: false, text: t('parts.addToBuild.alreadyAdded') };
  }
  if (replacedPart) {
    return { isAllowed: true, text: t('parts.addToBuild.replaces', { name: replacedPart.name }) };
  }
  const textKey = address.position > 0 ? 'parts.addToBuild.addsDrive' : 'parts.addToBuild.fillsSlot';
  return { isAllowed: true, text: t(textKey, { driveNumber: address.position + 1 }) };
}

/** A saved build, with what adding `part` to it would do. */
export function BuildOption({ build, part, onSelect }) {
  const { t } = useTranslation();
  const items = useSelector((state) => selectBuildItems(state, build.id));
  const address = { slot: part.category, position: getNextPosition(items, part.category) };
  const { isAllowed, text } = describePlacement(t, items, address, part);

  const description = (
    <>
      <Text variant="name" color={isAllowed ? colors.text : colors.textMuted} numberOfLines={2}>
        {build.name}
      </Text>
      <Text variant="detail" color={colors.textMuted}>
        {text}
      </Text>
    </>
  );
  if (!isAllowed) {
    return (
      <Card accessible style={[styles.card, styles.unavailable]}>
        <View style={styles.texts}>{description}</View>
      </Card>
    );
  }

  const problems = createCandidateChecker(items, address)(part);
  return (
    <Touchable onPress={() => onSelect(build)}>
      <Card style={styles.card}>
        <View style={styles.texts}>
          {description}
          <View style={styles.badges}>
            {problems.length === 0 && <Badge text={t('parts.addToBuild.fits')} {...RESULT_APPEARANCE.pass} />}
            <ProblemBadges problems={problems} slot={part.category} />
          </View>
        </View>
        <Icon name={findItem(items, address) ? 'swap-horizontal' : 'plus'} size={22} color={colors.accent} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  unavailable: { backgroundColor: colors.bar },
  texts: { flex: 1, gap: spacing.xxs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
