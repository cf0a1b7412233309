import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DifferencesSwitch } from './DifferencesSwitch';
import { SlotRow } from './SlotRow';
import { Card, ListCard } from '../../../components/ui/Card';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Text } from '../../../components/ui/Text';
import { colors, spacing } from '../../../infrastructure/theme';
import { compareSlots } from '../compareSlots';

export function PartsTable({ builds, layout }) {
  const { t } = useTranslation();
  const [isDifferencesOnly, setIsDifferencesOnly] = useState(false);
  const rows = compareSlots(builds).filter((row) => row.hasDifference || !isDifferencesOnly);
  // Text outside the cards keeps the regular screen margin in the dense layout too.
  const textMarginStyle = { marginHorizontal: spacing.lg - layout.screenMargin };

  return (
    <View>
      <View style={textMarginStyle}>
        <SectionHeader
          title={t('compare.parts.title')}
          action={<DifferencesSwitch isOn={isDifferencesOnly} onChange={setIsDifferencesOnly} />}
        />
      </View>
      {rows.length > 0 ? (
        <ListCard>
          {rows.map((row) => (
            <SlotRow key={row.slot} row={row} layout={layout} />
          ))}
        </ListCard>
      ) : (
        <Card isPadded>
          <Text color={colors.textSecondary}>{t('compare.parts.noDifferences')}</Text>
        </Card>
      )}
      <Text variant="caption" color={colors.textMuted} style={[styles.footnote, textMarginStyle]}>
        {t('compare.parts.scoreNote')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { marginTop: spacing.md },
});
