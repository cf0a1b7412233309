import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { selectBuildCount } from '../../../../redux/builds/selectors';
import { selectBuildSortOrder } from '../../../../redux/settings/selectors';
import { buildSortOrderChanged } from '../../../../redux/settings/settingsSlice';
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
  const dispatch = useDispatch();
  const isNarrow = useIsNarrowLayout();
  const { openNewBuild } = useCreateBuild();
  const hasBuilds = useSelector((state) => selectBuildCount(state) > 0);
  const sortOrder = useSelector(selectBuildSortOrder);

  const openSuggestion = () => navigation.navigate(ROUTES.suggestion);
  const openPasteList = () => navigation.navigate(ROUTES.pasteList);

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
            illustration={<EmptyCaseDiagram width={isNarrow ? 120 : 210} />}
            title={t('builds.empty.title')}
            message={t('builds.empty.message')}
          >
            <Button icon="plus" title={t('builds.newBuild')} onPress={openNewBuild} />
            <Button variant="secondary" icon="auto-fix" title={t('builds.suggest')} onPress={openSuggestion} />
            <Button variant="secondary" icon="content-paste" title={t('builds.paste')} onPress={openPasteList} />
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <BuildListToolbar
        sortOrder={sortOrder}
        onChangeSortOrder={(value) => dispatch(buildSortOrderChanged(value))}
        onSuggest={openSuggestion}
        onPaste={openPasteList}
      />
      <BuildList key={sortOrder} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerButton: { borderRadius: radii.pill },
});
