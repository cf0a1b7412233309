import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getItemPriceJpy, isOwned } from '../../../../redux/builds/itemPrice';
import { getLineName } from '../../../../redux/builds/lineIdentity';
import { setBought } from '../../../../redux/builds/lineThunks';
import { getLineCaption } from '../../../components/builds/lineCaption';
import { getPriceText } from '../../../components/builds/priceTexts';
import { useEditBuild } from '../../../components/builds/useEditBuild';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useServices } from '../../../contexts/ServicesContext';
import { colors, radii, sizes, spacing } from '../../../infrastructure/theme';
import { getQuantityText } from '../lineTexts';

const TICK_SIZE = 44;

function LineDescription({ line }) {
  const { t } = useTranslation();
  const quantityText = getQuantityText(t, line);

  return (
    <View style={styles.texts}>
      <Text variant="caption" color={colors.textMuted}>
        {getLineCaption(t, line) ?? t('shopping.otherItem')}
      </Text>
      <Text variant="name" color={line.isBought ? colors.textSecondary : colors.text}>
        {getLineName(line)}
      </Text>
      {line.part?.model && (
        <Text variant="detail" color={colors.textSecondary}>
          {t('shopping.partNumber', { model: line.part.model })}
        </Text>
      )}
      {quantityText && (
        <Text variant="label" color={colors.accent}>
          {quantityText}
        </Text>
      )}
    </View>
  );
}

/** The whole description is the target, so that a thumb of either hand reaches it. */
function BoughtToggle({ buildId, line }) {
  const editBuild = useEditBuild();
  const { haptics } = useServices();

  function toggleBought() {
    haptics.signalSelection();
    editBuild(buildId, setBought({ buildId, line, isBought: !line.isBought }));
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={line.isBought}
      isRepeatable={false}
      onPress={toggleBought}
      style={styles.summary}
    >
      <View style={[styles.tick, line.isBought && styles.tickedTick]}>
        {line.isBought && <Icon name="check-bold" size={26} color={colors.onAccent} />}
      </View>
      <LineDescription line={line} />
    </Touchable>
  );
}

function OwnedSummary({ line }) {
  return (
    <View accessible style={styles.summary}>
      <View style={[styles.tick, styles.ownedTick]}>
        <Icon name="package-variant-closed-check" size={24} color={colors.textMuted} />
      </View>
      <LineDescription line={line} />
    </View>
  );
}

export const ShoppingRow = memo(function ShoppingRow({ buildId, line, onEditPrice, onEditNote }) {
  const { t } = useTranslation();
  const priceJpy = getItemPriceJpy(line);
  const priceText = getPriceText(t, priceJpy);
  const getActionLabel = (title, value) =>
    [title, getLineName(line), value].filter(Boolean).join(t('common.listSeparator'));

  return (
    <View>
      {isOwned(line) ? <OwnedSummary line={line} /> : <BoughtToggle buildId={buildId} line={line} />}
      <View style={styles.actions}>
        <Touchable
          label={getActionLabel(t('shopping.note.title'), line.shopNote)}
          onPress={() => onEditNote(line)}
          style={[styles.action, styles.note]}
        >
          <Icon name="storefront-outline" size={16} color={colors.textMuted} />
          <Text variant="detail" color={line.shopNote ? colors.text : colors.textMuted} style={styles.texts}>
            {line.shopNote || t('shopping.note.add')}
          </Text>
        </Touchable>
        <Touchable
          label={getActionLabel(t('shopping.editPrice'), priceText)}
          onPress={() => onEditPrice(line)}
          style={styles.action}
        >
          <Text variant={priceJpy === null ? 'label' : 'price'} color={priceJpy === null ? colors.accent : colors.text}>
            {priceText}
          </Text>
          <Icon name="pencil-outline" size={16} color={colors.accent} />
        </Touchable>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
  },
  tick: {
    width: TICK_SIZE,
    height: TICK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  tickedTick: { borderColor: colors.accent, backgroundColor: colors.accent },
  ownedTick: { borderColor: colors.input, backgroundColor: colors.input },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', marginLeft: TICK_SIZE + 2 * spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingRight: spacing.md,
  },
  note: { flex: 1, paddingVertical: spacing.xs },
});
