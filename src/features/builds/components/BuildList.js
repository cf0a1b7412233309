import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { BuildListItem } from './BuildListItem';
import { BuildActionOverlay } from '../../../components/builds/actions/BuildActionOverlay';
import { useToday } from '../../../components/builds/useToday';
import { VirtualList } from '../../../components/ui/VirtualList';
import { ROUTES } from '../../../infrastructure/routes';
import { selectSortedBuildIds } from '../sortBuilds';
import { useFollowRenamedBuild } from '../useFollowRenamedBuild';

export function BuildList() {
  const navigation = useNavigation();
  const today = useToday();
  const buildIds = useSelector(selectSortedBuildIds, shallowEqual);
  const [action, setAction] = useState(null);
  const listRef = useRef(null);
  useScrollToTop(listRef);
  useFollowRenamedBuild(listRef, buildIds);

  const openBuild = useCallback((buildId) => navigation.navigate(ROUTES.editor, { buildId }), [navigation]);

  return (
    <>
      <VirtualList
        ref={listRef}
        data={buildIds}
        extraData={today}
        keyExtractor={(buildId) => buildId}
        renderItem={({ item: buildId }) => (
          <BuildListItem buildId={buildId} today={today} onOpen={openBuild} onStartAction={setAction} />
        )}
      />
      <BuildActionOverlay action={action} onChangeAction={setAction} />
    </>
  );
}
