import { PAGE_IMAGE_AREA_PIXELS } from '@/config/page';
import type { ImageSize } from '@/lib/services/file-types';

/** Adjacent columns share at least this much, so that a line of text is whole in one of them. */
const COLUMN_OVERLAP_PIXELS = 24;

/** A narrower image is split into columns. This is about the width of a phone's screen. */
const MIN_UNSPLIT_WIDTH_PIXELS = 260;

const MAX_COLUMN_COUNT = 4;

/** The size of each column in CSS pixels. */
type ImageLayout = ImageSize & { columnCount: number };

function fitColumns(image: ImageSize, columnCount: number): ImageLayout {
  const heightPerWidth = image.height / image.width;
  const overlap = COLUMN_OVERLAP_PIXELS * (columnCount - 1);
  const width = Math.floor(
    Math.min(
      PAGE_IMAGE_AREA_PIXELS.width / columnCount,
      (PAGE_IMAGE_AREA_PIXELS.height * columnCount - overlap) / heightPerWidth,
    ),
  );

  return {
    columnCount,
    width,
    height: Math.ceil((width * heightPerWidth + overlap) / columnCount),
  };
}

/** Fits an image to one page. A long screenshot is split into columns so that it stays legible. */
export function getImageLayout(image: ImageSize): ImageLayout {
  const unsplitLayout = fitColumns(image, 1);
  if (unsplitLayout.width >= MIN_UNSPLIT_WIDTH_PIXELS) {
    return unsplitLayout;
  }

  const layouts = Array.from({ length: MAX_COLUMN_COUNT }, (_, index) =>
    fitColumns(image, index + 1),
  );
  return layouts.reduce((widest, layout) => (layout.width > widest.width ? layout : widest));
}
