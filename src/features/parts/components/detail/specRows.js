import isNil from 'lodash/isNil';

import { SPEC_TABLE } from '../../../../components/parts/specTable';
import { formatSpecValue } from '../../../../components/parts/specValue';

function getSpecLabel(t, { category, specs }, specName) {
  if (specName === 'rating' && specs.rating?.startsWith('Cybenetics')) {
    return t('specs.cybeneticsRating');
  }
  return t(`specs.labels.${category}.${specName}`);
}

function formatSpecText(t, { category, specs }, specName) {
  if (isNil(specs[specName])) {
    return null;
  }
  const valueText = formatSpecValue(t, category, specName, specs[specName]);
  return specName === 'maxTdpW' && specs.isTdpEstimated ? valueText + t('compatibility.estimateNote') : valueText;
}

/** Returns `{ label, text }` for every known spec of `part`, then its color and part number. */
export function getSpecRows(t, part) {
  const specRows = Object.keys(SPEC_TABLE[part.category]).map((specName) => ({
    label: getSpecLabel(t, part, specName),
    text: formatSpecText(t, part, specName),
  }));
  return [
    ...specRows,
    { label: t('parts.fields.color'), text: part.color && t(`parts.colors.${part.color}`) },
    { label: t('parts.fields.model'), text: part.model },
  ].filter(({ text }) => text);
}
