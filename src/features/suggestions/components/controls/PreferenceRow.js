import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '../../../../components/ui/Chip';
import { ChipRow } from '../../../../components/ui/ChipRow';
import { OptionSheet } from '../../../../components/ui/OptionSheet';
import { spacing } from '../../../../infrastructure/theme';
import { GPU_SERIES_BY_MAKER } from '../../search/preferences';

const ANY_MAKER = 'any';

function GpuMakerChip({ gpuMaker, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('suggestions.preferences.names.gpuMaker');
  const getMakerTitle = (maker) => t(`suggestions.preferences.gpuMakers.${maker}`);

  return (
    <>
      <Chip
        role="button"
        title={gpuMaker ? GPU_SERIES_BY_MAKER[gpuMaker] : t('suggestions.preferences.gpuMakerChip')}
        label={`${title}: ${getMakerTitle(gpuMaker ?? ANY_MAKER)}`}
        trailingIcon="chevron-down"
        isSelected={gpuMaker !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={[ANY_MAKER, ...Object.keys(GPU_SERIES_BY_MAKER)].map((value) => ({
            value,
            title: getMakerTitle(value),
          }))}
          value={gpuMaker ?? ANY_MAKER}
          onChange={(value) => onChange(value === ANY_MAKER ? null : value)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** A chip for each preference in `names`. `children` are further chips. */
export function PreferenceRow({ names, preferences, onChange, children }) {
  const { t } = useTranslation();

  return (
    <ChipRow style={styles.row}>
      {names.map((name) =>
        name === 'gpuMaker' ? (
          <GpuMakerChip
            key={name}
            gpuMaker={preferences.gpuMaker}
            onChange={(gpuMaker) => onChange({ ...preferences, gpuMaker })}
          />
        ) : (
          <Chip
            key={name}
            title={t(`suggestions.preferences.names.${name}`)}
            accessibilityHint={t(`suggestions.preferences.hints.${name}`)}
            isSelected={preferences[name]}
            onPress={() => onChange({ ...preferences, [name]: !preferences[name] })}
          />
        ),
      )}
      {children}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.sm, marginHorizontal: -spacing.lg },
});
