/** All lengths are in points. */
export interface PageLayout {
  width: number;
  height: number;
  margins: { top: number; right: number; bottom: number; left: number };
}

export interface PdfFile {
  /** Includes the ".pdf" extension. */
  fileName: string;
  bytes: Uint8Array;
  layout: PageLayout;
}

export interface PdfService {
  /** `html` is a self-contained, script-free document without an `@page` rule. */
  createPdf: (html: string, layout: PageLayout) => Promise<Uint8Array>;
  /** Opens the share sheet, or the desktop's save dialog. Dismissing it is no error. */
  sharePdf: (file: PdfFile) => Promise<void>;
  /** Opens the system print dialog. Dismissing it is no error. */
  printPdf: (file: PdfFile) => Promise<void>;
}
