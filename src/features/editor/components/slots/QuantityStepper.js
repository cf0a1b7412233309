import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_MEMORY_QUANTITY } from '../../../../../redux/builds/limits';
import { IconButton } from '../../../../components/ui/IconButton';
import { Text } from '../../../../components/ui/Text';
import { colors, radii } from '../../../../infrastructure/theme';

export function QuantityStepper({ quantity, onChange, style }) {
  const { t } = useTranslation();

  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon="minus"
        label={t('editor.quantity.decrease')}
        size={18}
        color={colors.accent}
        disabled={quantity === 1}
        onPress={() => onChange(quantity - 1)}
      />
      <Text
        variant="name"
        aria-label={t('editor.quantity.value', { count: quantity })}
        aria-live="polite"
        style={styles.quantity}
      >
        {quantity}
      </Text>
      <IconButton
        icon="plus"
        label={t('editor.quantity.increase')}
        size={18}
        color={colors.accent}
        disabled={quantity === MAX_MEMORY_QUANTITY}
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
  quantity: { minWidth: 16, textAlign: 'center' },
});
