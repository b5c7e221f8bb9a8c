import pTimeout from 'p-timeout';
import type { Remote } from '../bridge/createBridge';
import type { ExportPageApi } from '../bridge/exportApi';
import type { PdfFile } from '../services/PdfService';
import { modalOpened } from '../store/modalSlice';
import type { AsyncAppThunk } from '../store/types';
import { logFailure } from '../utils/logFailure';
import { describeExportFailure } from './exportFailure';
import { readExportSource } from './exportSource';
import type { ExportStep, PdfDestination } from './model';
import { getPageLayout } from './pageLayout';

export const EXPORT_TIMEOUT_MS = 180_000;

interface ExportJob {
  /** Resolves once the export page has loaded. */
  page: Promise<Remote<ExportPageApi>>;
  signal: AbortSignal;
  onStepStart: (step: ExportStep) => void;
}

function runExportSteps({
  page,
  signal,
  onStepStart,
}: ExportJob): AsyncAppThunk<PdfFile> {
  function startStep(step: ExportStep): void {
    signal.throwIfAborted();
    onStepStart(step);
  }

  return async (dispatch, getState, { pdfService }) => {
    const options = getState().exportOptions;
    const layout = getPageLayout(options);

    startStep('render');
    const source = await dispatch(readExportSource());
    const html = await (await page).request('buildHtml', source, options);

    startStep('convert');
    const [convertedBytes, { stampPdf }] = await Promise.all([
      pdfService.createPdf(html, layout),
      // The PDF library is large, so it is evaluated while the engine works, and not at start-up.
      import('./stampPdf'),
    ]);

    startStep('stamp');
    const bytes = await stampPdf(convertedBytes, {
      title: source.title,
      footerHeight: options.pageNumbers ? layout.margins.bottom : null,
    });
    signal.throwIfAborted();
    return { fileName: `${source.title}.pdf`, bytes, layout };
  };
}

/** Makes the PDF of the active document. After an abort, it rejects at the end of the current step. */
export function createPdfFile(job: ExportJob): AsyncAppThunk<PdfFile> {
  return dispatch =>
    pTimeout(dispatch(runExportSteps(job)), {
      milliseconds: EXPORT_TIMEOUT_MS,
    });
}

/**
 * Call it once the export sheet has closed, because an iPad presents the print dialog from
 * the root view, which a modal covers. A failure opens the sheet again.
 */
export function deliverPdf(
  file: PdfFile,
  destination: PdfDestination,
): AsyncAppThunk {
  return async (dispatch, _getState, { pdfService }) => {
    try {
      await (destination === 'print'
        ? pdfService.printPdf(file)
        : pdfService.sharePdf(file));
    } catch (error) {
      logFailure(`deliverPdf destination=${destination}`, error);
      const failureReason = describeExportFailure(destination, error);
      dispatch(modalOpened({ type: 'export', destination, failureReason }));
    }
  };
}
