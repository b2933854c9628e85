export const PAGE_PADDING = 20;
export const TAB_BAR_HEIGHT = 64;
export const TAB_BAR_MARGIN = 14;
