import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findPresetKey, PRESET_ICONS, SLOT_ICONS } from './itemIcons';
import { colors, radii } from '../../infrastructure/theme';
import { Icon } from '../ui/Icon';

/** The size of a small PartThumbnail. */
export function OtherItemThumbnail({ otherItem }) {
  const { t } = useTranslation();
  const icon = SLOT_ICONS[otherItem.uncheckedCategory] ?? PRESET_ICONS[findPresetKey(t, otherItem.name)];

  return (
    <View style={styles.thumbnail}>
      <Icon name={icon ?? 'package-variant-closed'} size={24} color={colors.textMuted} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 56,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.input,
  },
});
