import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  BASE_POWER_W,
  DRIVE_POWER_W,
  MODULE_POWER_W,
  PSU_WATTAGE_STEP_W,
  SUFFICIENT_PSU_PERCENT,
} from '../../../../redux/compatibility/power';
import { ListCard } from '../../../components/ui/Card';
import { Logo } from '../../../components/ui/Logo';
import { Screen, ScreenScrollView } from '../../../components/ui/Screen';
import { StackHeader } from '../../../components/ui/ScreenHeader';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Text } from '../../../components/ui/Text';
import { useServices } from '../../../contexts/ServicesContext';
import { colors, spacing } from '../../../infrastructure/theme';
import { AboutEntry } from '../components/AboutEntry';
import { PriceFeedCredit } from '../components/PriceFeedCredit';

const ENTRIES_BY_SECTION = {
  data: [
    { name: 'privacy', icon: 'shield-check-outline' },
    { name: 'storage', icon: 'cellphone' },
    { name: 'network', icon: 'cloud-download-outline' },
  ],
  estimates: [
    { name: 'power', icon: 'flash-outline' },
    { name: 'score', icon: 'speedometer' },
    { name: 'prices', icon: 'currency-jpy' },
    { name: 'coolers', icon: 'fan' },
  ],
  credits: [
    { name: 'specSources' },
    { name: 'priceSources' },
    { name: 'scoreSources' },
    { name: 'fonts' },
    { name: 'icons' },
  ],
};

const POWER_PARAMS = {
  baseW: BASE_POWER_W,
  driveW: DRIVE_POWER_W,
  moduleW: MODULE_POWER_W,
  psuFactor: SUFFICIENT_PSU_PERCENT / 100,
  psuStepW: PSU_WATTAGE_STEP_W,
};

export function AboutScreen() {
  const { t } = useTranslation();
  const { device } = useServices();

  return (
    <Screen header={<StackHeader title={t('settings.about.title')} />}>
      <ScreenScrollView>
        <View style={styles.identity}>
          <Logo size={72} />
          <Text variant="sheetTitle">{t('settings.about.appName')}</Text>
          <Text variant="detail" color={colors.textMuted}>
            {t('settings.about.version', { version: device.appVersion })}
          </Text>
        </View>
        {Object.entries(ENTRIES_BY_SECTION).map(([sectionName, entries]) => (
          <Fragment key={sectionName}>
            <SectionHeader title={t(`settings.about.sections.${sectionName}`)} />
            <ListCard>
              {entries.map(({ name, icon }) => (
                <AboutEntry
                  key={name}
                  icon={icon}
                  title={t(`settings.about.entries.${name}.title`)}
                  text={t(`settings.about.entries.${name}.text`, POWER_PARAMS)}
                />
              ))}
            </ListCard>
          </Fragment>
        ))}
        <PriceFeedCredit />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
});
