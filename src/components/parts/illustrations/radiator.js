import clamp from 'lodash/clamp';

const DEFAULT_RADIATOR_SIZE_MM = 240;
const FAN_SIZE_MM = 120;
const MAX_FAN_COUNT = 3;

/** Returns how many fans to draw on a radiator. `radiatorSizeMm` is null when it is unknown. */
export function getRadiatorFanCount(radiatorSizeMm) {
  return clamp(Math.floor((radiatorSizeMm ?? DEFAULT_RADIATOR_SIZE_MM) / FAN_SIZE_MM), 1, MAX_FAN_COUNT);
}
