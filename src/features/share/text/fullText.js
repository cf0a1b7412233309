import { getQuantitySuffix, getSlotPrefix, getStatusLine, getTotalLine } from './sharedLines';
import { getItemPriceJpy, hasUserPrice, isOwned } from '../../../../redux/builds/itemPrice';
import { CHECK_NAMES } from '../../../../redux/compatibility/checks/checkNames';
import { getCheckProblems } from '../../../../redux/compatibility/checks/checkResult';
import { getAdvisoryTitle, getPlainExplanation } from '../../../components/compatibility/findingTexts';
import { formatYen } from '../../../infrastructure/formatters';

function getPriceSuffix(t, item) {
  if (isOwned(item)) {
    return t('share.text.ownedSuffix');
  }
  const priceJpy = getItemPriceJpy(item);
  const priceText = hasUserPrice(item) ? t('share.text.enteredPrice', { price: priceJpy }) : formatYen(priceJpy);
  return t('share.text.priceSeparator') + priceText;
}

// Names are concatenated, because i18next would interpret `{{` and `$t(` inside them.
function getItemLine(t, item) {
  const { maker, name } = item.part;
  return [
    getSlotPrefix(t, item),
    maker ? `${maker} ${name}` : name,
    item.isDiscontinued ? t('share.text.discontinuedSuffix') : '',
    getQuantitySuffix(item),
    getPriceSuffix(t, item),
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

/** Returns the build's name, parts, totals, check results and advisories as plain text. */
export function createFullText(t, { name, items, evaluation }) {
  const { estimatedPowerW, checks, advisories } = evaluation;
  const paragraphs = [
    [name],
    items.map((item) => getItemLine(t, item)),
    [getTotalLine(t, items, evaluation), t('share.text.power', { powerW: estimatedPowerW })],
    [
      getStatusLine(t, evaluation),
      ...CHECK_NAMES.flatMap((checkName) => getCheckLines(t, checkName, checks[checkName])),
    ],
  ];
  if (advisories.length > 0) {
    paragraphs.push([
      t('share.text.advisoriesHeading'),
      ...advisories.flatMap((advisory) => getAdvisoryLines(t, advisory)),
    ]);
  }
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}
