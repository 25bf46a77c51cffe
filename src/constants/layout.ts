export const SCREEN_MARGIN = 20;
export const MIN_TOUCH_SIZE = 48;

export const RADII = { row: 20, card: 24, sheet: 28, pill: 999 };
