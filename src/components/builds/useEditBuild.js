import once from 'lodash/once';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useSavedToast } from './useSavedToast';
import { recordEdit, undoEdit } from '../../../redux/builds/undo';
import { showToast } from '../ui/showToast';

/**
 * Returns `editBuild(buildId, thunk, { message?, detail?, action? })`, which dispatches `thunk` at once and shows
 * `message` when the edit is stored. An edit that discards data always has a toast, with Undo as its action.
 */
export function useEditBuild() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showSavedToast = useSavedToast();

  return useCallback(
    async (buildId, thunk, { message, detail, action } = {}) => {
      const edit = dispatch(recordEdit(buildId, thunk));
      if (!edit) {
        if (message) {
          await showSavedToast(message, { detail, action });
        }
        return;
      }

      function undoAndReport() {
        if (dispatch(undoEdit(edit))) {
          showSavedToast(t('builds.undo.restored', { name: edit.name }));
        } else {
          showToast(t('builds.undo.failed'), { type: 'error', detail: t('builds.undo.failedDetail') });
        }
      }

      const undoAction = { title: t('builds.undo.action'), onPress: once(undoAndReport) };
      const defaultMessage = t(`builds.undo.${edit.kind}`, { name: edit.name });
      if (!(await showSavedToast(message ?? defaultMessage, { detail, action: undoAction }))) {
        showToast(t('builds.undo.unsaved'), { type: 'error', action: undoAction });
      }
    },
    [dispatch, showSavedToast, t],
  );
}
