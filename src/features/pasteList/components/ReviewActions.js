import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_OTHER_ITEM_COUNT } from '../../../../redux/builds/limits';
import { useCreateBuild } from '../../../components/builds/useCreateBuild';
import { Button } from '../../../components/ui/Button';
import { Dialog } from '../../../components/ui/Dialog';

export function ReviewActions({ plan: { items, otherItems, overLimitCount }, onEditText, onCreated }) {
  const { t } = useTranslation();
  const { saveNewBuild } = useCreateBuild();
  const [isConfirming, setIsConfirming] = useState(false);

  function createBuild() {
    setIsConfirming(false);
    onCreated(saveNewBuild({ name: t('pasteList.buildName'), items, otherItems }));
  }

  return (
    <>
      <Button variant="secondary" title={t('pasteList.editText')} onPress={onEditText} style={styles.button} />
      <Button
        title={t('pasteList.create')}
        disabled={items.length + otherItems.length === 0}
        onPress={overLimitCount > 0 ? () => setIsConfirming(true) : createBuild}
        style={styles.button}
      />
      {isConfirming && (
        <Dialog
          title={t('pasteList.overLimit.title', { count: overLimitCount })}
          message={t('pasteList.overLimit.message', { limit: MAX_OTHER_ITEM_COUNT })}
          confirmTitle={t('pasteList.overLimit.confirm')}
          onConfirm={createBuild}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
