import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { BuildOption } from './BuildOption';
import { selectSavedBuilds } from '../../../../../redux/builds/selectors';
import { setPart } from '../../../../../redux/builds/thunks';
import { useCreateBuild } from '../../../../components/builds/useCreateBuild';
import { useEditBuild } from '../../../../components/builds/useEditBuild';
import { useSavedToast } from '../../../../components/builds/useSavedToast';
import { Button } from '../../../../components/ui/Button';
import { Sheet } from '../../../../components/ui/Sheet';
import { VirtualList } from '../../../../components/ui/VirtualList';
import { useServices } from '../../../../contexts/ServicesContext';
import { ROUTES } from '../../../../infrastructure/routes';
import { spacing } from '../../../../infrastructure/theme';

// A virtualized list needs a full-height sheet, which a few builds would leave mostly empty.
const MIN_VIRTUALIZED_BUILD_COUNT = 6;

export function AddToBuildSheet({ part, onClose }) {
  const { t } = useTranslation();
  const editBuild = useEditBuild();
  const showSavedToast = useSavedToast();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { saveNewBuild } = useCreateBuild();
  const builds = useSelector(selectSavedBuilds);
  const isVirtualized = builds.length >= MIN_VIRTUALIZED_BUILD_COUNT;

  function createOpenAction(buildId) {
    return {
      title: t('parts.addToBuild.openBuild'),
      onPress: () => navigation.navigate(ROUTES.editor, { buildId }, { pop: true }),
    };
  }

  function addToBuild({ id: buildId, name }) {
    haptics.signalSelection();
    onClose();
    editBuild(buildId, setPart({ buildId, part }), {
      message: t('parts.addToBuild.added', { name }),
      action: createOpenAction(buildId),
    });
  }

  function addToNewBuild() {
    const buildId = saveNewBuild({ parts: [part] });
    if (buildId !== null) {
      haptics.signalSelection();
      onClose();
      showSavedToast(t('parts.addToBuild.addedToNewBuild'), { action: createOpenAction(buildId) });
    }
  }

  return (
    <Sheet
      title={t('parts.addToBuild.title')}
      subtitle={builds.length > 0 ? part.name : t('parts.addToBuild.noBuilds')}
      hasOwnList={isVirtualized}
      footer={
        <Button
          variant={builds.length > 0 ? 'tinted' : 'primary'}
          icon="plus"
          title={t('builds.newBuild')}
          onPress={addToNewBuild}
          style={styles.newBuild}
        />
      }
      onClose={onClose}
    >
      {isVirtualized ? (
        <VirtualList
          data={builds}
          keyExtractor={(build) => build.id}
          renderItem={({ item }) => <BuildOption build={item} part={part} onSelect={addToBuild} />}
          contentContainerStyle={styles.list}
        />
      ) : (
        builds.map((build) => <BuildOption key={build.id} build={build} part={part} onSelect={addToBuild} />)
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  newBuild: { flex: 1 },
});
