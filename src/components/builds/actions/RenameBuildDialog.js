import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { MAX_BUILD_NAME_LENGTH } from '../../../../redux/builds/limits';
import { renameBuild } from '../../../../redux/builds/thunks';
import { PromptDialog } from '../../ui/PromptDialog';
import { validateNameText } from '../validateNameText';

export function RenameBuildDialog({ build, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return (
    <PromptDialog
      title={t('builds.rename.title')}
      label={t('builds.rename.label')}
      defaultValue={build.name}
      validateText={(name) => validateNameText(t, name, MAX_BUILD_NAME_LENGTH)}
      onSubmit={(name) => dispatch(renameBuild({ buildId: build.id, name }))}
      onClose={onClose}
    />
  );
}
