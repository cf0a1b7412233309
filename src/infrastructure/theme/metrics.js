export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { thumbnail: 12, control: 14, card: 16, sheet: 24, pill: 999 };

export const sizes = { touchTarget: 44, control: 48 };

export const MOTION_DURATION_MS = 200;
export const DOUBLE_TAP_TIMEOUT_MS = 400;
