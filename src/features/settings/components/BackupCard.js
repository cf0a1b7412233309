import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ActionRow } from '../../../components/ui/ActionRow';
import { ListCard } from '../../../components/ui/Card';
import { Dialog } from '../../../components/ui/Dialog';
import { Icon } from '../../../components/ui/Icon';
import { colors } from '../../../infrastructure/theme';
import { useBackupExport } from '../useBackupExport';
import { useBackupRestore } from '../useBackupRestore';
import { PartialExportDialog } from './PartialExportDialog';
import { RestorePlanDialog } from './RestorePlanDialog';

function BackupRow({ isBusy, onPress, ...rowProps }) {
  const trailing = isBusy ? (
    <ActivityIndicator aria-hidden color={colors.accent} />
  ) : (
    <Icon name="chevron-right" color={colors.textMuted} />
  );
  return <ActionRow aria-busy={isBusy} trailing={trailing} onPress={isBusy ? undefined : onPress} {...rowProps} />;
}

export function BackupCard() {
  const { t } = useTranslation();
  const { exportStatus, requestExport, shareBackup, cancelExport } = useBackupExport();
  const { restore, pickBackup, confirmRestore, closeDialog } = useBackupRestore();

  return (
    <>
      <ListCard>
        <BackupRow
          icon="tray-arrow-up"
          title={t('settings.backup.export')}
          isBusy={exportStatus === 'busy'}
          onPress={requestExport}
        />
        <BackupRow
          icon="tray-arrow-down"
          title={t('settings.backup.restore')}
          isBusy={restore.status === 'busy'}
          onPress={pickBackup}
        />
      </ListCard>
      {exportStatus === 'confirming' && <PartialExportDialog onConfirm={shareBackup} onClose={cancelExport} />}
      {restore.status === 'planned' && (
        <RestorePlanDialog plan={restore.plan} onConfirm={confirmRestore} onClose={closeDialog} />
      )}
      {restore.status === 'rejected' && (
        <Dialog
          title={t('settings.backup.rejectedTitle')}
          message={t(`settings.backup.rejections.${restore.kind}`, restore.messageParams)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
