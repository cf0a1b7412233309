import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../../components/ui/IconButton';
import { Text } from '../../../../components/ui/Text';
import { useAnnouncement } from '../../../../components/ui/useAnnouncement';
import { colors, radii } from '../../../../infrastructure/theme';

/**
 * @param {'memory' | 'gpu' | 'other'} props.unit selects the spoken texts under `editor.quantity`
 * @param {Function} [props.onTouch] receives the stepper's view when a finger touches a button, before `onChange`
 */
export function QuantityStepper({ unit, quantity, maxQuantity, onTouch, onChange }) {
  const { t } = useTranslation();
  const spokenQuantity = t(`editor.quantity.${unit}.value`, { count: quantity });
  useAnnouncement(spokenQuantity);
  const viewRef = useRef(null);

  function reportTouch() {
    onTouch?.(viewRef.current);
    return false;
  }

  return (
    <View ref={viewRef} onStartShouldSetResponderCapture={reportTouch} style={styles.stepper}>
      <IconButton
        isRepeatable
        icon="minus"
        label={t(`editor.quantity.${unit}.decrease`)}
        size={18}
        color={colors.accent}
        disabled={quantity === 1}
        onPress={() => onChange(quantity - 1)}
      />
      <Text variant="name" aria-label={spokenQuantity} style={styles.quantity}>
        {quantity}
      </Text>
      <IconButton
        isRepeatable
        icon="plus"
        label={t(`editor.quantity.${unit}.increase`)}
        size={18}
        color={colors.accent}
        disabled={quantity === maxQuantity}
        onPress={() => onChange(quantity + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.control,
  },
  quantity: { minWidth: 20, textAlign: 'center' },
});
