import { useEffect, useRef, useState } from 'react';
import { describeExportFailure } from '../../export/exportFailure';
import { createPdfFile, deliverPdf } from '../../export/exportPdf';
import type { ExportStep, PdfDestination } from '../../export/model';
import { useAppDispatch } from '../../store/hooks';
import { logFailure } from '../../utils/logFailure';
import { useEnclosingModal } from '../modal/useModalTransition';
import type { ExportPage } from './useExportPage';

export type ExportStatus =
  | { type: 'idle' }
  | { type: 'running'; step: ExportStep }
  | { type: 'failed'; destination: PdfDestination; reason: string };

interface ExportJobControls {
  status: ExportStatus;
  startExport: (destination: PdfDestination) => void;
  cancelExport: () => void;
}

/** Runs one export at a time, and closes the sheet when it is done. Closing the sheet cancels it. */
export function useExportJob(
  page: ExportPage,
  initialStatus: ExportStatus,
): ExportJobControls {
  const dispatch = useAppDispatch();
  const { dismissModal } = useEnclosingModal();
  const [status, setStatus] = useState(initialStatus);
  const activeController = useRef<AbortController>(null);

  useEffect(() => () => activeController.current?.abort(), []);

  async function runExport(destination: PdfDestination): Promise<void> {
    const controller = new AbortController();
    activeController.current?.abort();
    activeController.current = controller;
    let currentStep: ExportStep = 'render';
    try {
      const file = await dispatch(
        createPdfFile({
          page: page.waitForConnection(),
          signal: controller.signal,
          onStepStart: step => {
            currentStep = step;
            setStatus({ type: 'running', step });
          },
        }),
      );
      dismissModal(() => void dispatch(deliverPdf(file, destination)));
    } catch (error) {
      if (controller.signal.aborted) {
        return;
      }
      // A step that timed out is still running.
      controller.abort();
      logFailure(`createPdfFile step=${currentStep}`, error);
      const reason = describeExportFailure(currentStep, error);
      setStatus({ type: 'failed', destination, reason });
      if (currentStep === 'render') {
        page.reloadPage();
      }
    }
  }

  return {
    status,
    startExport: destination => void runExport(destination),
    cancelExport: () => {
      activeController.current?.abort();
      setStatus({ type: 'idle' });
    },
  };
}
