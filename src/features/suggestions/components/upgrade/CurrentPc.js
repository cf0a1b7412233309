import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { shortenGpuChipset } from '../../../../../redux/catalog/derivedSpecs';
import { getBuildParts } from '../../../../../redux/compatibility/buildParts';
import { BuildDiagram } from '../../../../components/builds/diagram/BuildDiagram';
import { Text } from '../../../../components/ui/Text';
import { colors, spacing } from '../../../../infrastructure/theme';

const DIAGRAM_WIDTH = 56;
const NO_SLOT_RESULTS = {};

export function CurrentPc({ name, items }) {
  const { t } = useTranslation();
  const { cpu, gpu } = getBuildParts(items);
  const gpuName = gpu ? shortenGpuChipset(gpu.specs.chipset ?? gpu.name) : t('suggestions.upgrade.noGpu');

  return (
    <View accessible style={styles.row}>
      <BuildDiagram items={items} slotResults={NO_SLOT_RESULTS} width={DIAGRAM_WIDTH} />
      <View style={styles.texts}>
        <Text variant="name" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="detail" color={colors.textSecondary} numberOfLines={2}>
          {`${cpu.name} · ${gpuName}`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingBottom: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
