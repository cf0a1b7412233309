import {
  getDiscontinuedSuffix,
  getLabelPrefix,
  getNameWithMaker,
  getOwnedSuffix,
  getQuantitySuffix,
  getUncheckedSuffix,
} from './lineTexts';
import { getStatusLine, getTotalLine } from './summaryLines';
import { getItemPriceJpy, hasEnteredPrice, isOwned } from '../../../../redux/builds/itemPrice';
import { CHECK_NAMES } from '../../../../redux/compatibility/checks/checkNames';
import { getCheckProblems } from '../../../../redux/compatibility/checks/checkResult';
import { getPriceText } from '../../../components/builds/priceTexts';
import {
  getAdvisoryTitle,
  getPlainExplanation,
  getSkippedFitTitle,
} from '../../../components/compatibility/findingTexts';

function getPriceSuffix(t, line) {
  if (isOwned(line)) {
    return '';
  }
  const priceJpy = getItemPriceJpy(line);
  const replacesReferencePrice = line.part && (line.isCustom || line.isBought || hasEnteredPrice(line));
  const note = priceJpy !== null && replacesReferencePrice ? t('share.text.enteredSuffix') : '';
  return t('share.text.priceSeparator') + getPriceText(t, priceJpy) + note;
}

function getItemLine(t, line) {
  return [
    getLabelPrefix(t, line),
    getNameWithMaker(line),
    getDiscontinuedSuffix(t, line),
    getUncheckedSuffix(t, line),
    getQuantitySuffix(line),
    getOwnedSuffix(t, line),
    getPriceSuffix(t, line),
  ].join('');
}

function getExplanationLine(t, finding) {
  return `→ ${getPlainExplanation(t, finding)}`;
}

function getCheckLines(t, checkName, check) {
  return [
    t('share.text.check', {
      check: t(`compatibility.checks.${checkName}.title`),
      result: t(`compatibility.results.${check.result}`),
    }),
    ...getCheckProblems(check).map((problem) => getExplanationLine(t, problem)),
  ];
}

function getAdvisoryLines(t, advisory) {
  return [t('share.text.advisory', { title: getAdvisoryTitle(t, advisory) }), getExplanationLine(t, advisory)];
}

function getSkippedFitLines(t, skippedFit) {
  const titleLine = t('share.text.skippedFit', { title: getSkippedFitTitle(t, skippedFit) });
  return skippedFit.otherItem ? [titleLine, `→ ${skippedFit.otherItem.name}`] : [titleLine];
}

/** Returns the build's name, items, totals, check results and advisories as plain text, which parsePartList reads back. */
export function createFullText(t, build) {
  const { name, items, otherItems, evaluation } = build;
  const { estimatedPowerW, checks, advisories, skippedFits } = evaluation;
  const paragraphs = [
    [name],
    [...items, ...otherItems].map((line) => getItemLine(t, line)),
    [getTotalLine(t, build), t('share.text.power', { powerW: estimatedPowerW })],
    [
      getStatusLine(t, evaluation),
      ...CHECK_NAMES.flatMap((checkName) => getCheckLines(t, checkName, checks[checkName])),
    ],
  ];
  const beforeBuyingLines = [
    ...advisories.flatMap((advisory) => getAdvisoryLines(t, advisory)),
    ...skippedFits.flatMap((skippedFit) => getSkippedFitLines(t, skippedFit)),
  ];
  if (beforeBuyingLines.length > 0) {
    paragraphs.push([t('share.text.advisoriesHeading'), ...beforeBuyingLines]);
  }
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}
