import { useTranslation } from 'react-i18next';

import { getBuildParts, hasCoreParts } from '../../../../../redux/compatibility/buildParts';
import { TextButton } from '../../../../components/ui/TextButton';

/** "Fill the rest" while the build lacks a part that it needs, and "Upgrade" once it is complete. */
export function NextStepButton({ items, evaluation, itemActions }) {
  const { t } = useTranslation();
  const isComplete =
    hasCoreParts(getBuildParts(items)) && !evaluation.advisories.some(({ severity }) => severity === 'missing');

  return isComplete ? (
    <TextButton
      icon="arrow-up-bold-circle-outline"
      title={t('editor.slots.upgrade')}
      onPress={itemActions.openUpgrade}
    />
  ) : (
    <TextButton icon="auto-fix" title={t('editor.slots.fill')} onPress={itemActions.openFillBuild} />
  );
}
