import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Notice } from './Notice';
import { SaveFailureNotice } from './SaveFailureNotice';
import { SyncFailureNotice } from './SyncFailureNotice';
import { unreadableNoticeDismissed } from '../../../redux/builds/buildsSlice';
import { loadBuilds } from '../../../redux/builds/persistence';
import {
  selectHasLoadFailure,
  selectHasSaveFailure,
  selectIsUnreadableNoticeDismissed,
  selectUnreadableBuildCounts,
} from '../../../redux/builds/selectors';
import { selectIsSyncNoticeVisible } from '../../../redux/catalog/selectors';

/** The storage and sync problems that concern every screen, most serious first. */
export function AppNotices() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hasSaveFailure = useSelector(selectHasSaveFailure);
  const hasLoadFailure = useSelector(selectHasLoadFailure);
  const unreadableCounts = useSelector(selectUnreadableBuildCounts);
  const isUnreadableNoticeDismissed = useSelector(selectIsUnreadableNoticeDismissed);
  const isSyncNoticeVisible = useSelector(selectIsSyncNoticeVisible);

  const unreadableMessages = Object.entries(unreadableCounts)
    .filter(([, count]) => count > 0)
    .map(([failureKind, count]) => t(`settings.notices.unreadable.${failureKind}`, { count }));

  return (
    <>
      {hasSaveFailure && <SaveFailureNotice />}
      {hasLoadFailure && (
        <Notice
          tone="error"
          icon="alert-circle"
          message={t('settings.notices.loadFailed')}
          onRetry={() => dispatch(loadBuilds())}
        />
      )}
      {unreadableMessages.length > 0 && !isUnreadableNoticeDismissed && (
        <Notice
          tone="warning"
          icon="alert"
          message={unreadableMessages.join('\n')}
          onDismiss={() => dispatch(unreadableNoticeDismissed())}
        />
      )}
      {isSyncNoticeVisible && <SyncFailureNotice />}
    </>
  );
}
