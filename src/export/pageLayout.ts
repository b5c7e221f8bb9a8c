import type { PageLayout } from '../services/PdfService';
import type { ExportOptions } from './model';

const POINTS_PER_MILLIMETER = 72 / 25.4;

/** In millimeters. B5 is the ISO size. */
const paperSizes = {
  A4: { width: 210, height: 297 },
  B5: { width: 176, height: 250 },
  Letter: { width: 215.9, height: 279.4 },
};

/** In millimeters. The smallest bottom margin that keeps a page number clear of the text. */
const MIN_FOOTER_HEIGHT = 10;
/** In points. */
export const PAGE_NUMBER_FONT_SIZE = 9;

/** In millimeters. It is larger than the chosen one if the page numbers need the space. */
export function getBottomMargin({
  margins,
  pageNumbers,
}: ExportOptions): number {
  return Math.max(margins.bottom, pageNumbers ? MIN_FOOTER_HEIGHT : 0);
}

export function getPageLayout(options: ExportOptions): PageLayout {
  const { width, height } = paperSizes[options.paper];
  const { top, right, left } = options.margins;
  return {
    width: width * POINTS_PER_MILLIMETER,
    height: height * POINTS_PER_MILLIMETER,
    margins: {
      top: top * POINTS_PER_MILLIMETER,
      right: right * POINTS_PER_MILLIMETER,
      bottom: getBottomMargin(options) * POINTS_PER_MILLIMETER,
      left: left * POINTS_PER_MILLIMETER,
    },
  };
}
