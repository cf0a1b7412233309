import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { setPart } from '../../../../redux/builds/thunks';
import { useEditBuild } from '../../../components/builds/useEditBuild';
import { useServices } from '../../../contexts/ServicesContext';
import { ROUTES } from '../../../infrastructure/routes';

/** Returns a function that puts a part at `position` of its slot in the build, and goes back to the editor. */
export function usePickPart({ buildId, position, otherItemId }) {
  const editBuild = useEditBuild();
  const navigation = useNavigation();
  const { haptics } = useServices();

  return useCallback(
    (part) => {
      haptics.signalSelection();
      editBuild(buildId, setPart({ buildId, part, position, otherItemId }));
      navigation.popTo(ROUTES.editor, { buildId });
    },
    [buildId, position, otherItemId, editBuild, haptics, navigation],
  );
}
