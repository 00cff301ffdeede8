export const RADII = { cell: 8, icon: 12, control: 16, card: 20, sheet: 24, pill: 999 };
export const GUTTER = 16;
export const CARD_PADDING = 16;
export const MIN_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 800;

/** Centres a column of limited width on tablets and in desktop browsers. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' } as const;
