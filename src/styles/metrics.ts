export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { sm: 8, md: 12, lg: 20, round: 999 } as const;
export const MIN_TOUCH_SIZE = 48;
/** On a tablet, content is centred at this width. */
export const MAX_CONTENT_WIDTH = 720;
