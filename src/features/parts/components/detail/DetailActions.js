import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddToBuildSheet } from './AddToBuildSheet';
import { Button } from '../../../../components/ui/Button';
import { TextButton } from '../../../../components/ui/TextButton';
import { ROUTES } from '../../../../infrastructure/routes';
import { usePickPart } from '../../hooks/usePickPart';

export function AddToBuildButton({ part }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        icon="plus"
        title={t('parts.addToBuild.title')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      />
      {isSheetOpen && <AddToBuildSheet part={part} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export function ChoosePartButton({ part, buildId, position, otherItemId }) {
  const { t } = useTranslation();
  const pickPart = usePickPart({ buildId, position, otherItemId });

  return <Button icon="check" title={t('parts.detail.choose')} onPress={() => pickPart(part)} style={styles.button} />;
}

function useOpenSpecForm(buildId, { slot, position }) {
  const navigation = useNavigation();
  return () => navigation.navigate(ROUTES.customPart, { buildId, slot, position, isEditing: true });
}

export function EditCustomPartButton({ buildId, item }) {
  const { t } = useTranslation();
  const openSpecForm = useOpenSpecForm(buildId, item);

  return <Button icon="pencil" title={t('parts.detail.editCustom')} onPress={openSpecForm} style={styles.button} />;
}

export function CorrectSpecsButton({ buildId, item }) {
  const { t } = useTranslation();
  const openSpecForm = useOpenSpecForm(buildId, item);

  return <TextButton icon="pencil-outline" title={t('parts.detail.correctSpecs')} onPress={openSpecForm} />;
}

export function ReplacePartButton({ buildId, item: { slot, position }, isSecondary = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      icon="swap-horizontal"
      variant={isSecondary ? 'secondary' : 'primary'}
      title={t(isSecondary ? 'parts.detail.replaceShort' : 'parts.detail.replace')}
      onPress={() => navigation.navigate(ROUTES.partPicker, { buildId, slot, position })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
