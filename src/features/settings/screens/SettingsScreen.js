import { useTranslation } from 'react-i18next';

import { Screen, ScreenScrollView } from '../../../components/ui/Screen';
import { TabHeader } from '../../../components/ui/ScreenHeader';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { AboutCard } from '../components/AboutCard';
import { BackupCard } from '../components/BackupCard';
import { CatalogCard } from '../components/CatalogCard';
import { LanguageControl } from '../components/LanguageControl';

export function SettingsScreen() {
  const { t } = useTranslation();

  return (
    <Screen header={<TabHeader title={t('common.tabs.Settings')} />}>
      <ScreenScrollView>
        <SectionHeader title={t('settings.catalog.title')} />
        <CatalogCard />
        <SectionHeader title={t('settings.language')} />
        <LanguageControl />
        <SectionHeader title={t('settings.backup.title')} />
        <BackupCard />
        <SectionHeader title={t('settings.about.title')} />
        <AboutCard />
      </ScreenScrollView>
    </Screen>
  );
}
