import { useTranslation } from 'react-i18next';

import { isBuildComplete } from '../../../../components/builds/isBuildComplete';
import { TextButton } from '../../../../components/ui/TextButton';

/** "Fill the rest" while the build lacks a part that it needs, and "Upgrade" once it is complete. */
export function NextStepButton({ items, evaluation, itemActions }) {
  const { t } = useTranslation();

  return isBuildComplete(items, evaluation) ? (
    <TextButton
      icon="arrow-up-bold-circle-outline"
      title={t('editor.slots.upgrade')}
      onPress={itemActions.openUpgrade}
    />
  ) : (
    <TextButton icon="auto-fix" title={t('editor.slots.fill')} onPress={itemActions.openFillBuild} />
  );
}
