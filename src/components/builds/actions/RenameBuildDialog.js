import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { validateBuildName } from '../../../../redux/builds/buildName';
import { MAX_BUILD_NAME_LENGTH } from '../../../../redux/builds/limits';
import { renameBuild } from '../../../../redux/builds/thunks';
import { PromptDialog } from '../../ui/PromptDialog';

export function RenameBuildDialog({ build, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  function validateName(name) {
    const errorCode = validateBuildName(name);
    return errorCode && t(`builds.rename.errors.${errorCode}`, { limit: MAX_BUILD_NAME_LENGTH });
  }

  return (
    <PromptDialog
      title={t('builds.rename.title')}
      label={t('builds.rename.label')}
      defaultValue={build.name}
      validateText={validateName}
      onSubmit={(name) => dispatch(renameBuild({ buildId: build.id, name }))}
      onClose={onClose}
    />
  );
}
