/** Distances in dp. `lg` is the screen margin and the card padding. */
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { sm: 14, md: 16, card: 20, dialog: 28, pill: 999 } as const;

/** The vertical gap between cards, in dp. */
export const CARD_GAP = 10;

/** The minimum width and height of a control, in dp. */
export const MIN_TARGET_SIZE = 48;
