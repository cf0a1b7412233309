import { SPEC_TABLE } from '../../../../components/parts/specTable';
import { formatSpecValue } from '../../../../components/parts/specValue';

function formatSpecText(t, { category, specs }, specName) {
  if (specs[specName] === null) {
    return null;
  }
  const valueText = formatSpecValue(t, category, specName, specs[specName]);
  return specName === 'maxTdpW' && specs.isTdpEstimated ? valueText + t('compatibility.estimateNote') : valueText;
}

/** Returns `{ label, text }` for every known spec of `part`, then its color and part number. */
export function getSpecRows(t, part) {
  const specRows = Object.keys(SPEC_TABLE[part.category]).map((specName) => ({
    label: t(`specs.labels.${part.category}.${specName}`),
    text: formatSpecText(t, part, specName),
  }));
  return [
    ...specRows,
    { label: t('parts.fields.color'), text: part.color && t(`parts.colors.${part.color}`) },
    { label: t('parts.fields.model'), text: part.model },
  ].filter(({ text }) => text);
}
