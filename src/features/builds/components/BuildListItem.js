import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useSelector } from 'react-redux';

import { BuildCard } from './BuildCard';
import { selectBuildById } from '../../../../redux/builds/selectors';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { colors, getTint, radii, spacing } from '../../../infrastructure/theme';

/** Hidden from screen readers, which reach Delete through the card's menu. */
function SwipeDeleteButton({ onPress }) {
  const { t } = useTranslation();

  return (
    <View aria-hidden>
      <Touchable as={Pressable} label={t('common.delete')} onPress={onPress} style={styles.deleteButton}>
        <Icon name="trash-can-outline" size={24} color={colors.fail} />
        <Text variant="label" color={colors.fail}>
          {t('common.delete')}
        </Text>
      </Touchable>
    </View>
  );
}

export const BuildListItem = memo(function BuildListItem({ buildId, today, onOpen, onStartAction }) {
  const build = useSelector((state) => selectBuildById(state, buildId));
  const swipeableRef = useRef(null);

  // FlashList recycles this component, and with it an open swipe, for other builds.
  useEffect(() => {
    swipeableRef.current?.reset();
  }, [buildId]);

  function requestDeletion() {
    swipeableRef.current.close();
    onStartAction({ type: 'delete', buildId });
  }

  if (!build) {
    return null;
  }
  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={() => <SwipeDeleteButton onPress={requestDeletion} />}
      containerStyle={styles.swipeable}
      childrenContainerStyle={styles.cardContainer}
    >
      <BuildCard
        build={build}
        today={today}
        onOpen={() => onOpen(buildId)}
        onOpenMenu={() => onStartAction({ type: 'menu', buildId })}
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  swipeable: { marginBottom: spacing.md },
  cardContainer: { paddingHorizontal: spacing.lg },
  deleteButton: {
    flex: 1,
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginRight: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: getTint(colors.fail),
  },
});
