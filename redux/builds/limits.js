export const MAX_BUILD_COUNT = 2000;
export const MAX_COMPARED_BUILD_COUNT = 4;
export const MAX_DRIVE_COUNT = 4;
export const MAX_MEMORY_QUANTITY = 8;
export const MAX_PRICE_JPY = 9_999_999;

/** Counted in code points. */
export const MAX_BUILD_NAME_LENGTH = 40;
