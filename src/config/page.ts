export const A4_SIZE_POINTS = { width: 595, height: 842 };

export const PAGE_MARGIN_POINTS = 40;

/**
 * The area for an image below a page's heading, in CSS pixels. Chromium prints a CSS pixel as 0.75
 * points and WebKit as 0.8, so the page within its margins is at least 643 × 952.
 */
export const PAGE_IMAGE_AREA_PIXELS = { width: 600, height: 800 };
