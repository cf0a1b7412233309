import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { findPresetKey, PRESET_ICONS } from '../../../../components/builds/itemIcons';
import { Chip } from '../../../../components/ui/Chip';
import { ChipRow } from '../../../../components/ui/ChipRow';
import { spacing } from '../../../../infrastructure/theme';

/** Offers each preset that `otherItems` lacks. */
export function PresetChips({ otherItems, onAdd }) {
  const { t } = useTranslation();
  const usedKeys = new Set(otherItems.map(({ name }) => findPresetKey(t, name)));
  const offeredKeys = Object.keys(PRESET_ICONS).filter((key) => !usedKeys.has(key));

  return (
    <ChipRow style={styles.row}>
      {offeredKeys.map((key) => {
        const name = t(`editor.otherItems.presets.${key}`);
        return (
          <Chip
            key={key}
            role="button"
            icon={PRESET_ICONS[key]}
            title={name}
            label={t('editor.otherItems.addPreset', { name })}
            onPress={() => onAdd({ name })}
          />
        );
      })}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.lg },
});
