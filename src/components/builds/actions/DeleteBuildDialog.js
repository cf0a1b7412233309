import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { deleteBuild } from '../../../../redux/builds/thunks';
import { Dialog } from '../../ui/Dialog';
import { useSavedToast } from '../useSavedToast';

export function DeleteBuildDialog({ build, onBeforeDelete, onClose }) {
  const { t } = useTranslation();
  const showSavedToast = useSavedToast();
  const dispatch = useDispatch();

  function deleteAndClose() {
    onClose();
    onBeforeDelete?.();
    dispatch(deleteBuild(build.id));
    showSavedToast(t('builds.actions.deleted'));
  }

  return (
    <Dialog
      isDestructive
      title={t('builds.delete.title', { name: build.name })}
      message={t('builds.delete.message')}
      confirmTitle={t('common.delete')}
      onConfirm={deleteAndClose}
      onClose={onClose}
    />
  );
}
