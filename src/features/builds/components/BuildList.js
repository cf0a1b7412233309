import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { LayoutAnimation } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { shallowEqual, useSelector } from 'react-redux';

import { BuildListItem } from './BuildListItem';
import { BuildActionOverlay } from '../../../components/builds/actions/BuildActionOverlay';
import { VirtualList } from '../../../components/ui/VirtualList';
import { ROUTES } from '../../../infrastructure/routes';
import { selectSortedBuildIds } from '../sortBuilds';

export function BuildList({ sortOrder }) {
  const navigation = useNavigation();
  const isMotionReduced = useReducedMotion();
  const buildIds = useSelector((state) => selectSortedBuildIds(state, sortOrder), shallowEqual);
  const [action, setAction] = useState(null);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const openBuild = useCallback((buildId) => navigation.navigate(ROUTES.editor, { buildId }), [navigation]);

  function animateRemoval() {
    if (!isMotionReduced) {
      listRef.current.prepareForLayoutAnimationRender();
      LayoutAnimation.configureNext(LayoutAnimation.Presets.easeInEaseOut);
    }
  }

  return (
    <>
      <VirtualList
        ref={listRef}
        data={buildIds}
        keyExtractor={(buildId) => buildId}
        renderItem={({ item: buildId }) => (
          <BuildListItem buildId={buildId} onOpen={openBuild} onStartAction={setAction} />
        )}
      />
      <BuildActionOverlay action={action} onChangeAction={setAction} onBeforeDelete={animateRemoval} />
    </>
  );
}
