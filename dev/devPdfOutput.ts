import type { PdfFile, PdfService } from '../src/services/PdfService';

function createPdfUrl({ bytes }: PdfFile): string {
  return URL.createObjectURL(
    new Blob([bytes.slice()], { type: 'application/pdf' }),
  );
}

/** Stands in for the share sheet with a download, and for the system print dialog with the browser's. */
export const devPdfOutput: Omit<PdfService, 'createPdf'> = {
  sharePdf: file => {
    Object.assign(document.createElement('a'), {
      href: createPdfUrl(file),
      download: file.fileName,
    }).click();
    return Promise.resolve();
  },
  printPdf: file => {
    const frame = Object.assign(document.createElement('iframe'), {
      id: 'print-frame',
      src: createPdfUrl(file),
      hidden: true,
    });
    frame.addEventListener('load', () => frame.contentWindow?.print());
    document.getElementById(frame.id)?.remove();
    document.body.append(frame);
    return Promise.resolve();
  },
};
