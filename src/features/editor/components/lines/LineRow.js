import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getLineBadges } from './lineNotes';
import { getItemPriceJpy } from '../../../../../redux/builds/itemPrice';
import { getLineName } from '../../../../../redux/builds/lineIdentity';
import { ItemSummary } from '../../../../components/builds/ItemSummary';
import { NoteLine } from '../../../../components/builds/NoteLine';
import { getOwnedContext } from '../../../../components/builds/ownedContext';
import { Badge } from '../../../../components/ui/Badge';
import { IconButton } from '../../../../components/ui/IconButton';
import { TextButton } from '../../../../components/ui/TextButton';
import { colors, spacing } from '../../../../infrastructure/theme';

// The row's padding, the thumbnail and the gap after it.
const TEXT_INSET = 78;

/**
 * The row of an item or an other item. `control` is shown below it, and so are the two ways to settle an unknown price.
 * `onOpenOverlay` receives `{ type: 'menu' | 'price', line }`.
 */
export function LineRow({ line, detail, notes = [], control, itemActions, onPress, onOpenOverlay }) {
  const { t } = useTranslation();
  const name = getLineName(line);
  const badges = getLineBadges(t, line);
  const isUnpriced = getItemPriceJpy(line) === null;

  function renderPriceButton(title, onPressButton) {
    return <TextButton title={title} label={`${title}: ${name}`} onPress={onPressButton} />;
  }

  return (
    <View>
      <View style={styles.row}>
        <ItemSummary
          item={line}
          spokenNotes={[...badges, ...notes].map(({ text }) => text)}
          detail={detail}
          onPress={onPress}
          style={styles.summary}
        >
          {badges.length > 0 && (
            <View style={styles.badges}>
              {badges.map((badge) => (
                <Badge key={badge.text} isSmall {...badge} />
              ))}
            </View>
          )}
          {notes.map((note) => (
            <NoteLine key={note.text} {...note} />
          ))}
        </ItemSummary>
        <IconButton
          icon="dots-vertical"
          label={t('builds.actions.open', { name })}
          size={20}
          color={colors.textMuted}
          onPress={() => onOpenOverlay({ type: 'menu', line })}
        />
      </View>
      {control && <View style={styles.control}>{control}</View>}
      {isUnpriced && (
        <View style={styles.priceButtons}>
          {renderPriceButton(t('editor.item.enterPrice'), () => onOpenOverlay({ type: 'price', line }))}
          {renderPriceButton(t('editor.menu.markOwned', { context: getOwnedContext(t, line) }), () =>
            itemActions.setOwned(line, true),
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, paddingRight: 0 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginVertical: spacing.xxs },
  control: { alignItems: 'flex-start', marginLeft: TEXT_INSET, marginTop: -spacing.xxs, marginBottom: 10 },
  priceButtons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginLeft: TEXT_INSET,
    marginTop: -10,
  },
});
