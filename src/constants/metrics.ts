export const SPACE = { xs: 6, sm: 10, md: 14, lg: 20, xl: 24, xxl: 32 };

export const RADIUS = { button: 8, notice: 12, card: 16, pill: 999 };

/** The least width and height of anything that can be tapped. */
export const TARGET = 48;
