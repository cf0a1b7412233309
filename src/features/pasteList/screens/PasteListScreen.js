import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { DiscardGuard } from '../../../components/DiscardGuard';
import { Screen } from '../../../components/ui/Screen';
import { StackHeader } from '../../../components/ui/ScreenHeader';
import { ROUTES } from '../../../infrastructure/routes';
import { InputActions, ListInput } from '../components/ListInput';
import { ListReview } from '../components/ListReview';
import { ReviewActions } from '../components/ReviewActions';
import { getExceededListLimit } from '../parsing/listLimits';
import { planBuild } from '../planBuild';
import { usePastedLines } from '../usePastedLines';

export function PasteListScreen({ navigation, route }) {
  const customChoice = route.params?.customChoice;
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [submittedText, setSubmittedText] = useState(null);
  const [submitCount, setSubmitCount] = useState(0);
  const [createdBuildId, setCreatedBuildId] = useState(null);
  const exceededLimit = getExceededListLimit(text);
  const isSubmitted = text !== '' && submittedText === text && exceededLimit === null;
  const { lines, changeLine } = usePastedLines(isSubmitted ? text : '');
  const plan = useMemo(() => lines && planBuild(lines), [lines]);
  const hasNoItem = isSubmitted && lines?.length === 0;
  const isReviewing = isSubmitted && lines?.length > 0;

  useEffect(() => {
    if (customChoice) {
      const { lineKey, part } = customChoice;
      changeLine(lineKey, { part, priceJpy: part.priceJpy, isCustom: true, isLeftOut: false });
    }
  }, [customChoice, changeLine]);

  // Leaves one render after the save, when DiscardGuard no longer blocks it.
  useEffect(() => {
    if (createdBuildId) {
      navigation.replace(ROUTES.editor, { buildId: createdBuildId });
    }
  }, [createdBuildId, navigation]);

  function submitText(nextText) {
    Keyboard.dismiss();
    setText(nextText);
    setSubmittedText(nextText);
    setSubmitCount(submitCount + 1);
  }

  const footer = isReviewing ? (
    <ReviewActions plan={plan} onEditText={() => setSubmittedText(null)} onCreated={setCreatedBuildId} />
  ) : (
    <InputActions text={text} isBusy={isSubmitted && !lines} isRefused={exceededLimit !== null} onSubmit={submitText} />
  );

  return (
    <Screen header={<StackHeader hasCloseIcon title={t('pasteList.title')} />} footer={footer}>
      {isReviewing ? (
        <ListReview plan={plan} onChangeLine={changeLine} />
      ) : (
        <ListInput
          // The field is uncontrolled, so text from the clipboard needs a new one.
          key={submitCount}
          text={text}
          errorKind={exceededLimit ?? (hasNoItem ? 'noItem' : null)}
          onChangeText={setText}
          onSubmit={submitText}
        />
      )}
      <DiscardGuard hasUnsavedChanges={text.trim() !== '' && !createdBuildId} />
    </Screen>
  );
}
