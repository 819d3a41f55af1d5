export const A4_SIZE_POINTS = { width: 595, height: 842 };

export const PAGE_MARGIN_POINTS = 40;
