import { colors } from '../../../infrastructure/theme';

/**
 * Returns the stroke props of a part: a thick line in the color of its slot's `result`, or a thin one in `edgeColor`.
 * @param {'fail' | 'warn' | undefined} result
 */
export function getOutlineProps(result, edgeColor) {
  return result ? { stroke: colors[result], strokeWidth: 7 } : { stroke: edgeColor, strokeWidth: 2.5 };
}
