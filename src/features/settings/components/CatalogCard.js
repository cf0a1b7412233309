import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { SyncResult } from './SyncResult';
import { selectCatalog, selectIsSyncPending, selectSync } from '../../../../redux/catalog/selectors';
import { updateCatalog } from '../../../../redux/updateCatalog';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Stat } from '../../../components/ui/Stat';
import { formatDate, formatInteger } from '../../../infrastructure/formatters';
import { spacing } from '../../../infrastructure/theme';

export function CatalogCard() {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const { version, parts, isComplete, syncedAt } = useSelector(selectCatalog);
  const sync = useSelector(selectSync);
  // The result of the sync at launch is not shown, because it may be hours old.
  const [hasRequestedUpdate, setHasRequestedUpdate] = useState(false);
  const isSyncing = useSelector(selectIsSyncPending);

  function requestUpdate() {
    dispatch(updateCatalog());
    setHasRequestedUpdate(true);
  }

  return (
    <Card isPadded style={styles.card}>
      <View style={styles.stats}>
        <Stat title={t('settings.catalog.version')} value={version} />
        <Stat title={t('settings.catalog.partCount')} value={isComplete ? formatInteger(parts.length) : '…'} />
        <Stat
          title={t('settings.catalog.lastUpdate')}
          value={syncedAt ? formatDate(syncedAt, i18n.language, 'dateTime') : t('settings.catalog.neverUpdated')}
        />
      </View>
      <Button
        variant="tinted"
        icon="refresh"
        title={t(isSyncing ? 'settings.catalog.updating' : 'settings.catalog.update')}
        isBusy={isSyncing}
        onPress={requestUpdate}
      />
      {hasRequestedUpdate && !isSyncing && <SyncResult sync={sync} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  stats: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
});
