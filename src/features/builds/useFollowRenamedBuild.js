import { useEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';

import { selectSavedBuildsById } from '../../../redux/builds/selectors';

/** Scrolls the list of `buildIds` to a card that a rename, in the list or in the editor, has moved. */
export function useFollowRenamedBuild(listRef, buildIds) {
  const isMotionReduced = useReducedMotion();
  const buildsById = useSelector(selectSavedBuildsById);
  const previousRef = useRef({ buildsById, buildIds });

  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { buildsById, buildIds };

    const isRenamed = (id) =>
      previous.buildsById.has(id) && previous.buildsById.get(id).name !== buildsById.get(id).name;
    const index = buildIds.findIndex(isRenamed);
    if (index >= 0 && previous.buildIds[index] !== buildIds[index]) {
      listRef.current.scrollToIndex({ index, viewPosition: 0.5, animated: !isMotionReduced });
    }
  }, [buildsById, buildIds, isMotionReduced, listRef]);
}
