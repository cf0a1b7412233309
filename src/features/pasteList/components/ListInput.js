import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { ScreenScrollView } from '../../../components/ui/Screen';
import { showToast } from '../../../components/ui/showToast';
import { Text } from '../../../components/ui/Text';
import { TextField } from '../../../components/ui/TextField';
import { useServices } from '../../../contexts/ServicesContext';
import { colors, spacing } from '../../../infrastructure/theme';
import { getExceededListLimit, MAX_LIST_CHARACTER_COUNT, MAX_LIST_LINE_COUNT } from '../parsing/listLimits';

const LIMITS = { characters: MAX_LIST_CHARACTER_COUNT, lines: MAX_LIST_LINE_COUNT };

/** @param {null | 'characters' | 'lines' | 'noItem'} props.errorKind */
export function ListInput({ text, errorKind, onChangeText, onSubmit }) {
  const { t } = useTranslation();
  const [initialText] = useState(text);

  function changeText(nextText) {
    // Typing cannot put several lines into an empty field at once.
    const isPasted = text === '' && nextText.trim().includes('\n');
    (isPasted ? onSubmit : onChangeText)(nextText);
  }

  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <Text color={colors.textSecondary}>{t('pasteList.input.introduction')}</Text>
      <TextField
        multiline
        label={t('pasteList.input.label')}
        placeholder={t('pasteList.input.placeholder')}
        hint={t('pasteList.input.privacy')}
        error={errorKind && t(`pasteList.input.errors.${errorKind}`, { limit: LIMITS[errorKind] })}
        autoCapitalize="none"
        returnKeyType="default"
        defaultValue={initialText}
        onChangeText={changeText}
      />
      <Card isPadded style={styles.example}>
        <Text variant="label">{t('pasteList.input.exampleTitle')}</Text>
        <Text selectable variant="explanation" color={colors.textSecondary}>
          {t('pasteList.input.example')}
        </Text>
      </Card>
    </ScreenScrollView>
  );
}

export function InputActions({ text, isBusy, isRefused, onSubmit }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();

  async function pasteClipboard() {
    // iOS answers a refused paste with an empty text too, so one message covers both.
    const clipboardText = await clipboard.readText().catch(() => '');
    if (clipboardText.trim() === '') {
      showToast(t('pasteList.clipboardEmpty.title'), { type: 'error', detail: t('pasteList.clipboardEmpty.detail') });
    } else if (getExceededListLimit(clipboardText) === 'characters') {
      // Laying out such a text in the field would freeze the screen.
      showToast(t('pasteList.input.errors.characters', { limit: LIMITS.characters }), { type: 'error' });
    } else {
      onSubmit(clipboardText);
    }
  }

  if (text.trim() === '') {
    return <Button icon="content-paste" title={t('pasteList.paste')} onPress={pasteClipboard} style={styles.button} />;
  }
  return (
    <>
      <Button variant="secondary" title={t('pasteList.clear')} onPress={() => onSubmit('')} style={styles.button} />
      <Button
        title={t('pasteList.read')}
        isBusy={isBusy}
        disabled={isRefused}
        onPress={() => onSubmit(text)}
        style={styles.mainButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.xs },
  example: { gap: spacing.sm },
  button: { flex: 1 },
  mainButton: { flex: 2 },
});
