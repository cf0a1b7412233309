import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { useSelector } from 'react-redux';

import { selectBuildItems, selectShoppingFigures } from '../../../../redux/builds/selectors';
import { selectBuildEvaluation } from '../../../../redux/compatibility/selectors';
import { BuildDiagram } from '../../../components/builds/diagram/BuildDiagram';
import { NoteLine } from '../../../components/builds/NoteLine';
import { getTotalText } from '../../../components/builds/priceTexts';
import { StatusBadge } from '../../../components/builds/StatusBadge';
import { getStatusText } from '../../../components/builds/statusText';
import { UnpricedNote } from '../../../components/builds/UnpricedNote';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useIsNarrowLayout } from '../../../components/ui/useIsNarrowLayout';
import { formatYen } from '../../../infrastructure/formatters';
import { colors, MAX_COMPACT_FONT_SCALE, spacing } from '../../../infrastructure/theme';
import { getCardNotes, getMainPartsText, getUpdatedText } from '../cardTexts';

// Inside a Swipeable only gesture-handler's Pressable is cancelled by the swipe.
export function BuildCard({ build, today, onOpen, onOpenMenu }) {
  const { t, i18n } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const items = useSelector((state) => selectBuildItems(state, build.id));
  const evaluation = useSelector((state) => selectBuildEvaluation(state, build.id));
  const shoppingFigures = useSelector((state) => selectShoppingFigures(state, build.id));

  const mainPartsText = getMainPartsText(t, items);
  const notes = getCardNotes(t, items, shoppingFigures);
  const updatedText = getUpdatedText(t, { updatedAt: build.updatedAt, today, language: i18n.language });
  const spokenTexts = [
    build.name,
    mainPartsText,
    getTotalText(t, evaluation),
    getStatusText(t, evaluation),
    ...notes.map(({ text }) => text),
    updatedText,
    ...(build.inCompare ? [t('builds.card.inCompare')] : []),
  ];

  return (
    <Card>
      <Touchable
        as={Pressable}
        label={spokenTexts.join(t('common.listSeparator'))}
        onPress={onOpen}
        style={styles.card}
      >
        <BuildDiagram items={items} slotResults={evaluation.slotResults} width={isNarrow ? 76 : 106} />
        <View style={styles.texts}>
          <Text variant="section" numberOfLines={2} style={styles.name}>
            {build.name}
          </Text>
          <Text variant={isNarrow ? 'caption' : 'detail'} color={colors.textMuted} numberOfLines={2}>
            {mainPartsText}
          </Text>
          <View style={styles.totalRow}>
            <View style={styles.total}>
              <Text variant="sheetTitle" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {formatYen(evaluation.totalPriceJpy)}
              </Text>
              <UnpricedNote totals={evaluation} />
            </View>
            {build.inCompare && <Icon name="chart-bar" size={18} color={colors.accent} />}
          </View>
          {notes.map((note) => (
            <NoteLine key={note.text} {...note} style={styles.note} />
          ))}
          <View style={styles.statusRow}>
            <StatusBadge evaluation={evaluation} />
            <Text variant="caption" color={colors.textMuted}>
              {updatedText}
            </Text>
          </View>
        </View>
      </Touchable>
      <View style={styles.menuButton}>
        <IconButton
          as={Pressable}
          icon="dots-vertical"
          label={t('builds.actions.open', { name: build.name })}
          size={20}
          color={colors.textMuted}
          onPress={onOpenMenu}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 14 },
  texts: { flex: 1 },
  name: { marginRight: spacing.xl },
  totalRow: { flexDirection: 'row', alignItems: 'center', marginVertical: 6 },
  total: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  note: { marginBottom: 6 },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  menuButton: { position: 'absolute', top: 3, right: 0 },
});
