import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { setPart } from '../../../../redux/builds/thunks';
import { useServices } from '../../../contexts/ServicesContext';
import { ROUTES } from '../../../infrastructure/routes';

/** Returns a function that puts a part at `position` of its slot in the build, and goes back to the editor. */
export function usePickPart({ buildId, position }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { haptics } = useServices();

  return useCallback(
    (part) => {
      haptics.signalSelection();
      dispatch(setPart({ buildId, part, position }));
      navigation.popTo(ROUTES.editor, { buildId });
    },
    [buildId, position, dispatch, haptics, navigation],
  );
}
