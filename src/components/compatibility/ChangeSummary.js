import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChangeBadges } from './ChangeBadges';
import { RESULT_APPEARANCE } from './resultAppearance';
import { hasFindings } from '../../../redux/compatibility/assessChange';
import { colors, spacing } from '../../infrastructure/theme';
import { StatusBadge } from '../builds/StatusBadge';
import { getVerdict } from '../builds/statusText';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';

/** What a change would do: its findings, and the verdict of the build afterwards. */
export function ChangeSummary({ assessment, style }) {
  const { t } = useTranslation();
  const { evaluation } = assessment;
  const isNothingLeftToDo = evaluation.status === 'ok' && getVerdict(t, evaluation).detail === null;

  if (!hasFindings(assessment) && isNothingLeftToDo) {
    return <Badge text={t('compatibility.change.fits')} {...RESULT_APPEARANCE.pass} style={style} />;
  }
  return (
    <View style={[styles.summary, style]}>
      <View style={styles.row}>
        {hasFindings(assessment) ? (
          <ChangeBadges assessment={assessment} />
        ) : (
          <Badge text={t('compatibility.change.noFindings')} icon="check" color={colors.textSecondary} />
        )}
      </View>
      <View style={styles.row}>
        <Text variant="caption" color={colors.textMuted}>
          {t('compatibility.change.verdictLabel')}
        </Text>
        <StatusBadge evaluation={evaluation} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: spacing.xs },
});
