import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FindingRow } from './FindingRow';
import { findItem } from '../../../../../redux/builds/buildItems';
import { resolveAddress } from '../../../../../redux/builds/storedItems';
import {
  getKnownFigureText,
  getSkippedFitTitle,
  getUnknownFigureText,
} from '../../../../components/compatibility/findingTexts';
import { ADVISORY_APPEARANCE } from '../../../../components/compatibility/resultAppearance';
import { Button } from '../../../../components/ui/Button';
import { RichText } from '../../../../components/ui/RichText';
import { Text } from '../../../../components/ui/Text';

/** `action` is `{ title, icon, onPress }`, or null. */
function PartDetails({ name, explanations, action }) {
  return (
    <>
      <View>
        <Text variant="explanation" weight="semibold">
          {name}
        </Text>
        {explanations.filter(Boolean).map((explanation) => (
          <RichText key={explanation}>{explanation}</RichText>
        ))}
      </View>
      {action && <Button isCompact variant="tinted" label={`${action.title}: ${name}`} {...action} />}
    </>
  );
}

/** Names each part that lacks a figure, and the figure that is known. */
export function SkippedFitRow({ skippedFit, items, itemActions }) {
  const { t } = useTranslation();
  const { unknownSlots, otherItem } = skippedFit;
  const knownText = getKnownFigureText(t, skippedFit);

  function renderUnknownPart(slot) {
    const item = findItem(items, { slot, position: 0 });
    const action = {
      title: t('checks.advisories.correctSpecs'),
      icon: 'pencil-outline',
      onPress: () => itemActions.openCustomPartForm(item),
    };
    const explanations = [getUnknownFigureText(t, skippedFit, slot), knownText];
    return <PartDetails key={slot} name={item.part.name} explanations={explanations} action={action} />;
  }

  function renderDetails() {
    if (otherItem) {
      const action = resolveAddress(items, otherItem.uncheckedCategory) && {
        title: t('checks.advisories.findPart'),
        icon: 'magnify',
        onPress: () => itemActions.choosePartForOtherItem(otherItem, items),
      };
      return <PartDetails name={otherItem.name} explanations={[knownText]} action={action} />;
    }
    return unknownSlots.length > 0 ? unknownSlots.map(renderUnknownPart) : <RichText>{knownText}</RichText>;
  }

  return (
    <FindingRow
      appearance={ADVISORY_APPEARANCE.skipped}
      title={getSkippedFitTitle(t, skippedFit)}
      resultText={t('checks.advisories.severities.skipped')}
    >
      {renderDetails()}
    </FindingRow>
  );
}
