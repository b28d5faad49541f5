export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { sm: 8, md: 12, lg: 20, round: 999 } as const;
export const MIN_TOUCH_SIZE = 48;
/** For a tap gesture, which by default ignores a press that a button would accept. */
export const MAX_TAP_DURATION_MS = 60_000;
/** On a tablet, content is centred at this width. */
export const MAX_CONTENT_WIDTH = 720;
export const HEADER_HEIGHT = 56;
export const TAB_BAR_HEIGHT = 68;
export const RAIL_WIDTH = 80;
/** From this window width, the tabs are a side rail and a screen can have two panes. */
export const MIN_WIDE_WINDOW_WIDTH = 700;
/** A lower window is a phone in landscape. */
export const MIN_TALL_WINDOW_HEIGHT = 480;
