import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectBuildCount, selectUnreadableBuilds } from '../../../../redux/builds/selectors';
import { Dialog } from '../../../components/ui/Dialog';

/** Says that a backup will lack the builds that the app cannot open. */
export function PartialExportDialog({ onConfirm, onClose }) {
  const { t } = useTranslation();
  const buildCount = useSelector(selectBuildCount);
  const unreadableCount = useSelector(selectUnreadableBuilds).length;

  if (buildCount === 0) {
    return (
      <Dialog
        title={t('settings.backup.exportFailed')}
        message={t('settings.backup.noReadableBuilds')}
        onClose={onClose}
      />
    );
  }
  // The count is unknown when the list of stored builds could not be read.
  const titleKey = unreadableCount > 0 ? 'settings.backup.omittedTitle' : 'settings.backup.maybeOmittedTitle';
  return (
    <Dialog
      title={t(titleKey, { count: unreadableCount })}
      message={t('settings.backup.omittedMessage', { count: buildCount })}
      confirmTitle={t('settings.backup.exportAnyway')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
