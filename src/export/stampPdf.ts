import {
  colorString,
  ParseSpeeds,
  PDFDocument,
  StandardFonts,
} from '@cantoo/pdf-lib';
import { lightPalette } from '../theme/palette';
import { PAGE_NUMBER_FONT_SIZE } from './pageLayout';

/** The library yields with a timer after this many objects, and a timer takes a frame on a phone. */
const OBJECTS_PER_TICK = ParseSpeeds.Fast;
/** The height of Helvetica's digits, in em. */
const DIGIT_HEIGHT = 0.7;

interface PdfStamp {
  title: string;
  /** The bottom margin in points, or null for no page numbers. */
  footerHeight: number | null;
}

function drawPageNumbers(pdf: PDFDocument, footerHeight: number): void {
  const font = pdf.embedStandardFont(StandardFonts.Helvetica);
  const size = PAGE_NUMBER_FONT_SIZE;
  const color = colorString(lightPalette.onSurfaceVariant).rgb;
  pdf.getPages().forEach((page, pageIndex) => {
    const label = String(pageIndex + 1);
    page.drawText(label, {
      x: (page.getWidth() - font.widthOfTextAtSize(label, size)) / 2,
      y: (footerHeight - DIGIT_HEIGHT * size) / 2,
      font,
      size,
      color,
    });
  });
}

/** Adds what the phone's PDF engines cannot: the title, and page numbers in the bottom margin. */
export async function stampPdf(
  bytes: Uint8Array,
  { title, footerHeight }: PdfStamp,
): Promise<Uint8Array> {
  const pdf = await PDFDocument.load(bytes, {
    parseSpeed: OBJECTS_PER_TICK,
    updateMetadata: false,
  });
  pdf.setTitle(title, { showInWindowTitleBar: true });
  pdf.setCreator('Birchmark');
  if (footerHeight !== null) {
    drawPageNumbers(pdf, footerHeight);
  }
  // Object streams would have to be compressed, in JavaScript.
  return pdf.save({
    useObjectStreams: false,
    objectsPerTick: OBJECTS_PER_TICK,
  });
}
