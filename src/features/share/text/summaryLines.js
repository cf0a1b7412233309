import { hasUserPrice } from '../../../../redux/builds/itemPrice';
import { getTotalText } from '../../../components/builds/priceTexts';
import { getStatusText } from '../../../components/builds/statusText';

/** Returns the translation `context` of a total: whether it consists of reference prices. */
export function getTotalContext({ items, otherItems }) {
  return [...items, ...otherItems].some(hasUserPrice) ? 'adjusted' : 'reference';
}

export function getTotalLine(t, build) {
  return t('share.text.total', { total: getTotalText(t, build.evaluation), context: getTotalContext(build) });
}

export function getStatusLine(t, evaluation) {
  return t('share.text.status', { status: getStatusText(t, evaluation) });
}
