import { isHdd } from '../buildParts';

const MIN_RETAINED_PERCENT = 75;

/** False when either figure is unknown. */
function retainsFigure(currentFigure, figure) {
  return currentFigure !== null && figure !== null && figure * 100 >= currentFigure * MIN_RETAINED_PERCENT;
}

function retainsSpec(currentPart, part, specName) {
  return retainsFigure(currentPart.specs[specName], part.specs[specName]);
}

/**
 * Returns whether `part` is known to keep most of the speed or capacity of `currentPart`. For the other categories, the
 * rules already reject a part that is too weak.
 */
export function isComparableReplacement(currentPart, part) {
  switch (part.category) {
    case 'cpu':
      return retainsFigure(currentPart.perfScore, part.perfScore) && retainsSpec(currentPart, part, 'multiCoreScore');
    case 'gpu':
      return retainsFigure(currentPart.perfScore, part.perfScore) && retainsSpec(currentPart, part, 'vramGb');
    case 'memory':
      return retainsSpec(currentPart, part, 'capacityGb');
    case 'storage':
      return retainsSpec(currentPart, part, 'capacityGb') && (isHdd(currentPart) || !isHdd(part));
    default:
      return true;
  }
}
