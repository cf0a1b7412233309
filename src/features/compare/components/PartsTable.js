import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DifferencesSwitch } from './DifferencesSwitch';
import { SlotRow } from './SlotRow';
import { Card, ListCard } from '../../../components/ui/Card';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Text } from '../../../components/ui/Text';
import { colors } from '../../../infrastructure/theme';
import { createSlotRows } from '../slotRows';

export function PartsTable({ builds, layout }) {
  const { t } = useTranslation();
  const [isDifferencesOnly, setIsDifferencesOnly] = useState(false);
  const rows = createSlotRows(builds).filter((row) => row.hasDifference || !isDifferencesOnly);

  return (
    <View>
      <View style={{ marginHorizontal: layout.textMargin }}>
        <SectionHeader
          title={t('compare.parts.title')}
          action={<DifferencesSwitch isOn={isDifferencesOnly} onChange={setIsDifferencesOnly} />}
        />
      </View>
      {rows.length > 0 ? (
        <ListCard>
          {rows.map((row) => (
            <SlotRow key={row.titleKey} row={row} layout={layout} />
          ))}
        </ListCard>
      ) : (
        <Card isPadded>
          <Text color={colors.textSecondary}>{t('compare.parts.noDifferences')}</Text>
        </Card>
      )}
    </View>
  );
}
