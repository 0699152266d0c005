export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };
export const GUTTER = SPACING.lg;
export const RADII = { button: 12, card: 16, feature: 20, sheet: 24, pill: 999 };
export const MIN_TOUCH_TARGET = 48;
