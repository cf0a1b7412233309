import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectBuildById } from '../../../../redux/builds/selectors';
import { BuildActionOverlay } from '../../../components/builds/actions/BuildActionOverlay';
import { IconButton } from '../../../components/ui/IconButton';
import { Screen } from '../../../components/ui/Screen';
import { StackHeader } from '../../../components/ui/ScreenHeader';
import { colors } from '../../../infrastructure/theme';
import { EditorBody } from '../components/EditorBody';
import { EditorFooter } from '../components/EditorFooter';

export function EditorScreen({ navigation, route, ShareSheet }) {
  const { buildId } = route.params;
  const { t } = useTranslation();
  const build = useSelector((state) => selectBuildById(state, buildId));
  const [action, setAction] = useState(null);
  const [isSharing, setIsSharing] = useState(false);

  // A deleted build's screen stays mounted until its closing transition ends.
  if (!build) {
    return <Screen header={<StackHeader />} />;
  }

  const header = (
    <StackHeader title={build.name}>
      <IconButton
        icon="pencil-outline"
        label={t('builds.rename.title')}
        color={colors.textSecondary}
        onPress={() => setAction({ type: 'rename', buildId })}
      />
      <IconButton
        icon="dots-horizontal"
        label={t('builds.actions.open', { name: build.name })}
        onPress={() => setAction({ type: 'menu', buildId })}
      />
    </StackHeader>
  );

  return (
    <Screen
      header={header}
      footer={<EditorFooter buildId={buildId} inCompare={build.inCompare} onShare={() => setIsSharing(true)} />}
    >
      <EditorBody key={buildId} buildId={buildId} />
      <BuildActionOverlay action={action} onChangeAction={setAction} onBeforeDelete={() => navigation.goBack()} />
      {isSharing && <ShareSheet buildId={buildId} onClose={() => setIsSharing(false)} />}
    </Screen>
  );
}
