import { useSelector } from 'react-redux';

import { BuildMenuSheet } from './BuildMenuSheet';
import { DeleteBuildDialog } from './DeleteBuildDialog';
import { RenameBuildDialog } from './RenameBuildDialog';
import { selectBuildById } from '../../../../redux/builds/selectors';

/** Shows the sheet or dialog of `action`, which is null or `{ type: 'menu' | 'rename' | 'delete', buildId }`. */
export function BuildActionOverlay({ action, onChangeAction, onBeforeDelete }) {
  const build = useSelector((state) => action && selectBuildById(state, action.buildId));
  if (!build) {
    return null;
  }

  const closeOverlay = () => onChangeAction(null);
  if (action.type === 'rename') {
    return <RenameBuildDialog build={build} onClose={closeOverlay} />;
  }
  if (action.type === 'delete') {
    return <DeleteBuildDialog build={build} onBeforeDelete={onBeforeDelete} onClose={closeOverlay} />;
  }
  return (
    <BuildMenuSheet
      build={build}
      onRename={() => onChangeAction({ ...action, type: 'rename' })}
      onDelete={() => onChangeAction({ ...action, type: 'delete' })}
      onClose={closeOverlay}
    />
  );
}
