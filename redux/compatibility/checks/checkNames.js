import { CHECK_DESCRIBERS } from './describeChecks';

export const CHECK_NAMES = Object.keys(CHECK_DESCRIBERS);
