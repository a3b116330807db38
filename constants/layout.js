export const TOUCH_TARGET_SIZE = 44;
export const SCREEN_PADDING = 16;
export const COMPACT_SCREEN_HEIGHT = 700;
export const NARROW_SCREEN_WIDTH = 375;
export const RADII = { large: 30, medium: 24, small: 18 };
