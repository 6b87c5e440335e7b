export const PAPER_SIZES = ['4x6', 'letter'];
