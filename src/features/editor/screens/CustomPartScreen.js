import { useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'react-redux';

import { setCustomPart } from '../../../../redux/builds/thunks';
import { useEditBuild } from '../../../components/builds/useEditBuild';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { Button } from '../../../components/ui/Button';
import { Screen, ScreenScrollView } from '../../../components/ui/Screen';
import { StackHeader } from '../../../components/ui/ScreenHeader';
import { showToast } from '../../../components/ui/showToast';
import { Text } from '../../../components/ui/Text';
import { ROUTES } from '../../../infrastructure/routes';
import { colors, spacing } from '../../../infrastructure/theme';
import { FormTextField } from '../components/customPart/FormTextField';
import { PriceField } from '../components/customPart/PriceField';
import { SpecFields } from '../components/customPart/SpecFields';
import { getCustomPartTarget } from '../customPartTarget';
import { createCustomPart, createFormValues, validateName } from '../customPartValues';

export function CustomPartScreen({ navigation, route }) {
  const { buildId, slot, position, otherItemId, pasteLineKey } = route.params;
  const { t } = useTranslation();
  const store = useStore();
  const editBuild = useEditBuild();
  // Read once, so that neither saving nor a catalog update rearranges the form.
  const [{ mode, editedPart, initialValues, quantity, neededSpecNames }] = useState(() =>
    getCustomPartTarget(store.getState(), route.params),
  );
  const form = useForm({ defaultValues: createFormValues(slot, initialValues) });
  const { isDirty } = form.formState;
  const [submittedPart, setSubmittedPart] = useState(null);

  // Leaves one render after the submission, when DiscardGuard no longer blocks it.
  useEffect(() => {
    if (!submittedPart) {
      return;
    }
    if (mode === 'paste') {
      navigation.popTo(
        ROUTES.pasteList,
        { customChoice: { lineKey: pasteLineKey, part: submittedPart } },
        { merge: true },
      );
    } else if (mode === 'edit') {
      navigation.goBack();
    } else {
      navigation.popTo(ROUTES.editor, { buildId });
    }
  }, [submittedPart, mode, navigation, buildId, pasteLineKey]);

  function submitPart(values) {
    const customPart = createCustomPart(slot, values, editedPart);
    // A catalog part that is saved unchanged stays a catalog part.
    if (mode === 'add' || (editedPart && isDirty)) {
      const message = editedPart && t('customPart.saved', { name: customPart.name });
      editBuild(buildId, setCustomPart({ buildId, position, customPart, otherItemId }), { message });
    }
    setSubmittedPart(customPart);
  }

  const reportInvalidForm = () => showToast(t('customPart.errors.invalidForm'), { type: 'error' });

  return (
    <Screen
      header={<StackHeader hasCloseIcon title={t(`customPart.modes.${mode}.title`)} />}
      footer={
        <Button
          title={t(`customPart.modes.${mode}.submit`)}
          onPress={form.handleSubmit(submitPart, reportInvalidForm)}
          style={styles.saveButton}
        />
      }
    >
      <ScreenScrollView
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="none"
        contentContainerStyle={styles.form}
      >
        <Text variant="explanation" color={colors.textSecondary}>
          {t(`customPart.modes.${mode}.introduction`)}
        </Text>
        <FormProvider {...form}>
          <FormTextField
            name="name"
            label={t('customPart.nameLabel', { category: t(`common.categories.${slot}`) })}
            validateValue={(text) => validateName(t, text)}
          />
          <PriceField category={slot} quantity={quantity} isEditing={Boolean(editedPart)} />
          <SpecFields category={slot} neededSpecNames={neededSpecNames} />
        </FormProvider>
      </ScreenScrollView>
      <DiscardGuard hasUnsavedChanges={isDirty && !submittedPart} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: 20, paddingTop: spacing.xs },
  saveButton: { flex: 1 },
});
