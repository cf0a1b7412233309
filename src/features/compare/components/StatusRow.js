import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CellText, TableCell, TableRow } from './TableRow';
import { getVerdict } from '../../../components/builds/statusText';
import { Badge } from '../../../components/ui/Badge';
import { colors, spacing } from '../../../infrastructure/theme';

export function StatusRow({ builds, layout }) {
  const { t } = useTranslation();
  const title = t('compare.compatibility');

  return (
    <TableRow title={title} layout={layout}>
      {builds.map(({ id, name, evaluation }) => {
        const { text, headline, detail, icon, color } = getVerdict(t, evaluation);
        return (
          <TableCell key={id} buildName={name} spokenTexts={[title, text]} layout={layout}>
            <Badge text={headline} icon={icon} color={color} style={layout.isDense && styles.stackedBadge} />
            {detail && <CellText color={colors.textSecondary}>{detail}</CellText>}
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
