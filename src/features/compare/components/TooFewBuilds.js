import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectSavedBuilds } from '../../../../redux/builds/selectors';
import { BuildDiagram, EmptyCaseDiagram } from '../../../components/builds/diagram/BuildDiagram';
import { useCreateBuild } from '../../../components/builds/useCreateBuild';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ScreenScrollView } from '../../../components/ui/Screen';
import { ROUTES } from '../../../infrastructure/routes';
import { spacing } from '../../../infrastructure/theme';
import { selectEvaluatedBuild } from '../selectors';

const DIAGRAM_WIDTH = 116;

function selectFirstBuild(state) {
  const [build] = selectSavedBuilds(state);
  return build && selectEvaluatedBuild(state, build.id);
}

/** The empty state for zero or one saved build. */
export function TooFewBuilds() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openNewBuild, saveDuplicate } = useCreateBuild();
  const build = useSelector(selectFirstBuild);
  const stateName = build ? 'oneBuild' : 'noBuilds';
  const openDuplicate = () => navigation.navigate(ROUTES.editor, { buildId: saveDuplicate(build.id) });

  const illustration = (
    <View style={styles.diagrams}>
      {build ? <BuildDiagram items={build.items} width={DIAGRAM_WIDTH} /> : <EmptyCaseDiagram width={DIAGRAM_WIDTH} />}
      <EmptyCaseDiagram width={DIAGRAM_WIDTH} />
    </View>
  );

  return (
    <ScreenScrollView>
      <EmptyState
        illustration={illustration}
        title={t(`compare.empty.${stateName}.title`)}
        message={t(`compare.empty.${stateName}.message`)}
      >
        {build && <Button title={t('compare.empty.duplicate')} icon="content-copy" onPress={openDuplicate} />}
        <Button
          title={t('builds.newBuild')}
          icon="plus"
          variant={build ? 'secondary' : 'primary'}
          onPress={openNewBuild}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  diagrams: { flexDirection: 'row', gap: spacing.lg },
});
