import { CHECKS } from './checks';

export const CHECK_NAMES = Object.keys(CHECKS);
