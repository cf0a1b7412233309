import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FilterSheet } from './FilterSheet';
import { IconButton } from '../../../../components/ui/IconButton';
import { colors, radii, sizes } from '../../../../infrastructure/theme';

export function FilterButton({ listing, isActive }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="tune-variant"
        label={t('parts.filters.title')}
        size={20}
        color={isActive ? colors.onAccent : colors.text}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.button, isActive && styles.active]}
      />
      {isSheetOpen && <FilterSheet listing={listing} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.control, height: 'auto', borderRadius: radii.control, backgroundColor: colors.input },
  active: { backgroundColor: colors.accent },
});
