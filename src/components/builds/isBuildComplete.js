import { getBuildParts, hasCoreParts } from '../../../redux/compatibility/buildParts';

/** True when the build has every part that it needs, whether or not they fit. */
export function isBuildComplete(items, evaluation) {
  return hasCoreParts(getBuildParts(items)) && evaluation.advisories.every(({ severity }) => severity !== 'missing');
}
