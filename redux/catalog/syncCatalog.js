import { mergeCatalogChanges } from './catalogChanges';
import { catalogChanged, syncFailed, syncStarted, syncSucceeded } from './catalogSlice';
import { saveCatalog } from './persistence';
import { selectCatalog } from './selectors';

/** Returns the number of parts that `changes` added, updated or removed. */
function applyChanges(changes) {
  return (dispatch, getState) => {
    const currentCatalog = selectCatalog(getState());
    if (changes.version === currentCatalog.version) {
      return 0;
    }
    const { catalog, changedPartCount } = mergeCatalogChanges(currentCatalog, changes);
    dispatch(catalogChanged(catalog));
    return changedPartCount;
  };
}

/** Does nothing while another sync runs. A failure is recorded in the state, not thrown. */
export function syncCatalog() {
  return async (dispatch, getState, { catalogClient, clock }) => {
    const { version, cursor, sync } = selectCatalog(getState());
    if (sync.status === 'syncing') {
      return;
    }
    dispatch(syncStarted());

    let changes;
    try {
      changes = await catalogClient.fetchCatalogChanges(cursor);
    } catch (error) {
      dispatch(syncFailed(error.kind ?? 'network'));
      return;
    }
    if (changes.version < version) {
      dispatch(syncFailed('olderVersion'));
      return;
    }

    const changedPartCount = dispatch(applyChanges(changes));
    const syncedAt = clock.getNow().toISOString();
    await dispatch(saveCatalog(syncedAt));
    dispatch(syncSucceeded({ syncedAt, changedPartCount }));
  };
}
