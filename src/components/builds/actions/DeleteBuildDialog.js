import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { deleteBuild } from '../../../../redux/builds/thunks';
import { Dialog } from '../../ui/Dialog';
import { showToast } from '../../ui/showToast';

export function DeleteBuildDialog({ build, onBeforeDelete, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  function deleteAndClose() {
    onClose();
    onBeforeDelete();
    dispatch(deleteBuild(build.id));
    showToast(t('builds.actions.deleted'));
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
