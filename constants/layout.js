export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { small: 8, field: 10, button: 12, card: 16, sheet: 20, pill: 999 };

export const CARD_SHADOW = '0 1px 2px rgba(15, 23, 42, 0.06), 0 2px 8px rgba(15, 23, 42, 0.06)';

export const MIN_TOUCH_SIZE = 44;

/** Centers a column of readable width on tablets. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' };

/** The padded column of cards in a screen or a list. */
export const CARD_COLUMN = { ...CONTENT_COLUMN, flexGrow: 1, padding: SPACING.lg, gap: SPACING.lg };
