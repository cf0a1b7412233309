import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { fitBuildName } from '../../../../redux/builds/buildName';
import { MAX_COMPARED_BUILD_COUNT } from '../../../../redux/builds/limits';
import { selectComparedBuildIds } from '../../../../redux/builds/selectors';
import { toggleCompare } from '../../../../redux/builds/thunks';
import { useCreateBuild } from '../../../components/builds/useCreateBuild';
import { useSavedToast } from '../../../components/builds/useSavedToast';
import { useViewCompareAction } from '../../../components/builds/useViewCompareAction';
import { ROUTES } from '../../../infrastructure/routes';

function convertToOwned({ name, quantity, uncheckedCategory }) {
  return { name, quantity, uncheckedCategory, priceJpy: 0 };
}

/**
 * Returns a function that saves an upgrade as a copy of `build`, opens it, and puts both in Compare if there is room.
 */
export function useSaveUpgrade(build, otherItems) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const comparedBuildCount = useSelector(selectComparedBuildIds).length;
  const { saveNewBuild } = useCreateBuild();
  const showSavedToast = useSavedToast();
  const viewCompareAction = useViewCompareAction();

  function compareWithOriginal(copyId) {
    const buildIds = build.inCompare ? [copyId] : [build.id, copyId];
    if (comparedBuildCount + buildIds.length > MAX_COMPARED_BUILD_COUNT) {
      return { detail: t('suggestions.upgrade.compareFull') };
    }
    buildIds.forEach((buildId) => dispatch(toggleCompare(buildId)));
    return { detail: t('suggestions.upgrade.compared'), action: viewCompareAction };
  }

  return function saveUpgrade({ items }) {
    const name = fitBuildName(build.name, t('suggestions.upgrade.nameSuffix'));
    const copyId = saveNewBuild({ name, items, otherItems: otherItems.map(convertToOwned) });
    if (copyId !== null) {
      showSavedToast(t('suggestions.upgrade.saved'), compareWithOriginal(copyId));
      navigation.replace(ROUTES.editor, { buildId: copyId });
    }
  };
}
