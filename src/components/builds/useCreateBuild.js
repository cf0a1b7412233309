import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { MAX_BUILD_COUNT } from '../../../redux/builds/limits';
import { createBuild, createDraftBuild, duplicateBuild } from '../../../redux/builds/thunks';
import { ROUTES } from '../../infrastructure/routes';
import { showToast } from '../ui/showToast';

/** The ways to add a build. Each returns the new id, or shows a toast and returns null at MAX_BUILD_COUNT. */
export function useCreateBuild() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const baseName = t('builds.defaultName');

  function dispatchCreation(thunk) {
    const buildId = dispatch(thunk);
    if (buildId === null) {
      showToast(t('builds.limit.title', { limit: MAX_BUILD_COUNT }), {
        type: 'error',
        detail: t('builds.limit.detail'),
      });
    }
    return buildId;
  }

  function openNewBuild() {
    const buildId = dispatchCreation(createDraftBuild({ baseName }));
    if (buildId !== null) {
      navigation.navigate(ROUTES.editor, { buildId });
    }
    return buildId;
  }

  return {
    openNewBuild,
    saveNewBuild: (contents) => dispatchCreation(createBuild({ ...contents, baseName })),
    saveDuplicate: (buildId) => dispatchCreation(duplicateBuild({ buildId, nameSuffix: t('builds.duplicateSuffix') })),
  };
}
