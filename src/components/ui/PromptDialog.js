import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';
import { TextField } from './TextField';

/** A dialog with one text field. `validateText` returns an error message, or null to let `onSubmit` have the text. */
export function PromptDialog({ title, message, defaultValue, validateText, onSubmit, onClose, ...fieldProps }) {
  const { t } = useTranslation();
  const [text, setText] = useState(defaultValue);
  const [isErrorShown, setIsErrorShown] = useState(false);
  const error = validateText(text);

  function submitText() {
    if (error) {
      setIsErrorShown(true);
      return;
    }
    onSubmit(text);
    onClose();
  }

  return (
    <Dialog title={title} message={message} confirmTitle={t('common.save')} onConfirm={submitText} onClose={onClose}>
      <TextField
        autoFocus
        selectTextOnFocus
        defaultValue={defaultValue}
        error={isErrorShown ? error : null}
        onChangeText={setText}
        onSubmitEditing={submitText}
        {...fieldProps}
      />
    </Dialog>
  );
}
