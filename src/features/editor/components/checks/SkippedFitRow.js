import { Fragment } from 'react';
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

function PartExplanation({ name, explanation }) {
  return (
    <View>
      <Text variant="explanation" weight="semibold">
        {name}
      </Text>
      <RichText>{explanation}</RichText>
    </View>
  );
}

/** Names each part that lacks a figure, and the figure that is known. */
export function SkippedFitRow({ skippedFit, items, itemActions }) {
  const { t } = useTranslation();
  const { unknownSlots, otherItem } = skippedFit;
  const unknownItems = unknownSlots.map((slot) => findItem(items, { slot, position: 0 }));
  const knownText = getKnownFigureText(t, skippedFit);

  return (
    <FindingRow
      appearance={ADVISORY_APPEARANCE.skipped}
      title={getSkippedFitTitle(t, skippedFit)}
      resultText={t('checks.advisories.severities.skipped')}
    >
      {otherItem && <PartExplanation name={otherItem.name} explanation={knownText} />}
      {otherItem && resolveAddress(items, otherItem.uncheckedCategory) && (
        <Button
          isCompact
          variant="tinted"
          icon="magnify"
          title={t('checks.advisories.findPart')}
          label={`${t('checks.advisories.findPart')}: ${otherItem.name}`}
          onPress={() => itemActions.choosePartForOtherItem(otherItem, items)}
        />
      )}
      {!otherItem && unknownItems.length === 0 && <RichText>{knownText}</RichText>}
      {unknownItems.map((item) => (
        <Fragment key={item.slot}>
          <PartExplanation
            name={item.part.name}
            explanation={[getUnknownFigureText(t, skippedFit, item.slot), knownText]
              .filter(Boolean)
              .join(t('compatibility.sentenceSeparator'))}
          />
          <Button
            isCompact
            variant="tinted"
            icon="pencil-outline"
            title={t('checks.advisories.correctSpecs')}
            label={`${t('checks.advisories.correctSpecs')}: ${item.part.name}`}
            onPress={() => itemActions.openCustomPartForm(item)}
          />
        </Fragment>
      ))}
    </FindingRow>
  );
}
