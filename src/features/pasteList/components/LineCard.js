import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CandidateRow } from './CandidateRow';
import { isOwned } from '../../../../redux/builds/itemPrice';
import { ItemSummary } from '../../../components/builds/ItemSummary';
import { NoteLine } from '../../../components/builds/NoteLine';
import { getOwnedContext } from '../../../components/builds/ownedContext';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { colors, spacing } from '../../../infrastructure/theme';
import { getOutcomeNote } from '../outcomeNote';

/** Returns the line in the shape of an item or an other item. */
function convertToItem({ part, quantity, ownedQuantity, priceJpy, name, otherItem }) {
  return part
    ? { slot: part.category, part, quantity, ownedQuantity, priceOverrideJpy: priceJpy }
    : { name, quantity, ownedQuantity, priceJpy, uncheckedCategory: otherItem?.uncheckedCategory };
}

function LineResult({ line, onPress }) {
  const { t } = useTranslation();
  const item = convertToItem(line);
  const note = getOutcomeNote(t, line);
  const tags = [
    line.quantity > 1 && `×${line.quantity}`,
    isOwned(item)
      ? t('pasteList.line.owned', { context: getOwnedContext(t, item) })
      : line.ownedQuantity > 0 && t('pasteList.line.partlyOwned', { count: line.ownedQuantity }),
  ].filter(Boolean);

  return (
    <>
      <View style={styles.result}>
        <ItemSummary
          item={item}
          spokenNotes={tags}
          accessibilityHint={t('pasteList.line.changeHint')}
          onPress={onPress}
          style={[styles.summary, line.isLeftOut && styles.leftOut]}
        >
          {tags.length > 0 && (
            <Text variant="caption" weight="semibold" color={colors.accent}>
              {tags.join(' · ')}
            </Text>
          )}
        </ItemSummary>
        <IconButton
          icon="dots-vertical"
          label={t('builds.actions.open', { name: line.name })}
          size={20}
          color={colors.textMuted}
          onPress={onPress}
        />
      </View>
      {note && <NoteLine {...note} style={styles.note} />}
    </>
  );
}

function OpenLineChoices({ line, lineActions }) {
  const { t } = useTranslation();
  const buttons = [
    { title: t('pasteList.line.search'), icon: 'magnify', onPress: () => lineActions.openSearch(line) },
    { title: t('pasteList.line.enter'), icon: 'pencil-outline', onPress: () => lineActions.openCustomForm(line) },
  ];

  return (
    <View style={styles.choices}>
      {line.candidates.map((part) => (
        <CandidateRow key={part.id} part={part} onChoose={() => lineActions.choosePart(line, part)} />
      ))}
      <View style={styles.buttons}>
        {buttons.map((button) => (
          <Button
            key={button.icon}
            isCompact
            variant="tinted"
            label={`${button.title}: ${line.name}`}
            style={styles.button}
            {...button}
          />
        ))}
      </View>
    </View>
  );
}

/** A pasted line above what Kumiki made of it. */
export function LineCard({ line, lineActions }) {
  return (
    <Card style={[styles.card, line.outcome === 'open' && styles.openCard]}>
      <Text variant="caption" color={colors.textSecondary} numberOfLines={3} style={styles.source}>
        {line.text}
      </Text>
      <LineResult line={line} onPress={() => lineActions.openMenu(line)} />
      {line.outcome === 'open' && <OpenLineChoices line={line} lineActions={lineActions} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  openCard: { borderColor: colors.accent },
  source: { paddingHorizontal: spacing.md, paddingVertical: 6, backgroundColor: colors.input },
  result: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, paddingRight: 0 },
  leftOut: { opacity: 0.6 },
  note: { paddingHorizontal: spacing.md, paddingBottom: 10 },
  choices: { paddingTop: spacing.xs, borderTopWidth: 1, borderTopColor: colors.border },
  buttons: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, paddingTop: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
