import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CellText, TableCell, TableRow } from './TableRow';
import { getStatusText } from '../../../components/builds/statusText';
import { getMissingPartsText } from '../../../components/compatibility/findingTexts';
import { STATUS_APPEARANCE } from '../../../components/compatibility/resultAppearance';
import { Badge } from '../../../components/ui/Badge';
import { colors, spacing } from '../../../infrastructure/theme';

export function StatusRow({ builds, layout }) {
  const { t } = useTranslation();
  const title = t('compare.compatibility');

  return (
    <TableRow title={title} layout={layout}>
      {builds.map(({ id, name, evaluation }) => {
        const missingPartsText = getMissingPartsText(t, evaluation);
        return (
          <TableCell key={id} buildName={name} spokenTexts={[title, getStatusText(t, evaluation)]} layout={layout}>
            <Badge
              text={t(`common.statuses.${evaluation.status}`)}
              {...STATUS_APPEARANCE[evaluation.status]}
              style={layout.isDense && styles.stackedBadge}
            />
            {missingPartsText && <CellText color={colors.textSecondary}>{missingPartsText}</CellText>}
          </TableCell>
        );
      })}
    </TableRow>
  );
}

const styles = StyleSheet.create({
  stackedBadge: {
    alignSelf: 'stretch',
    flexDirection: 'column',
    gap: spacing.xxs,
    paddingHorizontal: 0,
    paddingVertical: 6,
  },
});
