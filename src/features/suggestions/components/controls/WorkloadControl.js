import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SegmentedControl } from '../../../../components/ui/SegmentedControl';
import { Text } from '../../../../components/ui/Text';
import { colors, spacing } from '../../../../infrastructure/theme';
import { WORKLOADS } from '../../search/suggestionRules';

export function WorkloadControl({ workloadName, onChange }) {
  const { t } = useTranslation();
  const options = Object.keys(WORKLOADS).map((value) => ({ value, title: t(`suggestions.workloads.${value}.title`) }));

  return (
    <>
      <SegmentedControl label={t('suggestions.workload')} options={options} value={workloadName} onChange={onChange} />
      <Text variant="caption" color={colors.textMuted} style={styles.description}>
        {t(`suggestions.workloads.${workloadName}.description`)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  description: { marginTop: spacing.sm, textAlign: 'center' },
});
