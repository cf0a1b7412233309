import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { selectBuildCount } from '../../../../redux/builds/selectors';
import { EmptyCaseDiagram } from '../../../components/builds/diagram/BuildDiagram';
import { useCreateBuild } from '../../../components/builds/useCreateBuild';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Screen, ScreenScrollView } from '../../../components/ui/Screen';
import { TabHeader } from '../../../components/ui/ScreenHeader';
import { useIsNarrowLayout } from '../../../components/ui/useIsNarrowLayout';
import { ROUTES } from '../../../infrastructure/routes';
import { radii } from '../../../infrastructure/theme';
import { BuildList } from '../components/BuildList';
import { BuildListToolbar } from '../components/BuildListToolbar';

export function BuildsScreen({ navigation }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { openNewBuild } = useCreateBuild();
  const hasBuilds = useSelector((state) => selectBuildCount(state) > 0);
  const [sortOrder, setSortOrder] = useState('date');

  const openSuggestion = () => navigation.navigate(ROUTES.suggestion);

  const header = (
    <TabHeader title={t('common.tabs.Builds')}>
      {hasBuilds && (
        <Button isCompact icon="plus" title={t('builds.newBuild')} onPress={openNewBuild} style={styles.headerButton} />
      )}
    </TabHeader>
  );

  if (!hasBuilds) {
    return (
      <Screen header={header}>
        <ScreenScrollView>
          <EmptyState
            illustration={<EmptyCaseDiagram width={isNarrow ? 160 : 210} />}
            title={t('builds.empty.title')}
            message={t('builds.empty.message')}
          >
            <Button icon="plus" title={t('builds.newBuild')} onPress={openNewBuild} />
            <Button variant="secondary" icon="auto-fix" title={t('builds.suggest')} onPress={openSuggestion} />
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <BuildListToolbar sortOrder={sortOrder} onChangeSortOrder={setSortOrder} onSuggest={openSuggestion} />
      <BuildList key={sortOrder} sortOrder={sortOrder} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerButton: { borderRadius: radii.pill },
});
