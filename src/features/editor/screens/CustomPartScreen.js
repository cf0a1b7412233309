import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { findItem } from '../../../../redux/builds/buildItems';
import { selectBuildItems } from '../../../../redux/builds/selectors';
import { setCustomPart } from '../../../../redux/builds/thunks';
import { Button } from '../../../components/ui/Button';
import { Screen, ScreenScrollView } from '../../../components/ui/Screen';
import { StackHeader } from '../../../components/ui/ScreenHeader';
import { showToast } from '../../../components/ui/showToast';
import { Text } from '../../../components/ui/Text';
import { ROUTES } from '../../../infrastructure/routes';
import { colors, spacing } from '../../../infrastructure/theme';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { FormTextField } from '../components/customPart/FormTextField';
import { SpecFields } from '../components/customPart/SpecFields';
import { createCustomPart, createFormValues, validateName } from '../customPartValues';
import { validatePriceText } from '../validatePriceText';

export function CustomPartScreen({ navigation, route }) {
  const { buildId, slot, position, isEditing = false, initialName } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const items = useSelector((state) => selectBuildItems(state, buildId));
  const editedPart = isEditing ? findItem(items, { slot, position })?.part : null;
  const { control, handleSubmit, formState } = useForm({
    defaultValues: createFormValues(slot, editedPart, initialName),
  });
  const { isDirty, isSubmitSuccessful } = formState;

  // Leaves one render after the save, when DiscardGuard no longer blocks it.
  useEffect(() => {
    if (isSubmitSuccessful && isEditing) {
      navigation.goBack();
    } else if (isSubmitSuccessful) {
      navigation.popTo(ROUTES.editor, { buildId });
    }
  }, [isSubmitSuccessful, isEditing, navigation, buildId]);

  function savePart(values) {
    dispatch(
      setCustomPart({ buildId, position, customPart: { ...createCustomPart(slot, values), id: editedPart?.id } }),
    );
  }

  const reportInvalidForm = () => showToast(t('customPart.errors.invalidForm'), { type: 'error' });

  return (
    <Screen
      header={<StackHeader hasCloseIcon title={t(isEditing ? 'customPart.editTitle' : 'customPart.addTitle')} />}
      footer={
        <Button
          title={t(isEditing ? 'common.save' : 'customPart.add')}
          onPress={handleSubmit(savePart, reportInvalidForm)}
          style={styles.saveButton}
        />
      }
    >
      <ScreenScrollView keyboardDismissMode="none" contentContainerStyle={styles.form}>
        <Text variant="explanation" color={colors.textSecondary}>
          {t('customPart.introduction')}
        </Text>
        <FormTextField
          control={control}
          name="name"
          label={t('customPart.nameLabel', { category: t(`common.categories.${slot}`) })}
          validateValue={(text) => validateName(t, text)}
        />
        <FormTextField
          control={control}
          name="price"
          label={t('editor.price.label')}
          hint={t('customPart.priceHint')}
          prefix="¥"
          inputMode="numeric"
          validateValue={(text) => validatePriceText(t, text)}
        />
        <SpecFields control={control} category={slot} />
      </ScreenScrollView>
      <DiscardGuard hasUnsavedChanges={isDirty && !isSubmitSuccessful} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: 20, paddingTop: spacing.xs },
  saveButton: { flex: 1 },
});
