import { TimeoutError } from 'p-timeout';
import { describeFileError } from '../library/errorMessages';
import { getFileErrorCode } from '../services/FileError';
import type { ExportStep, PdfDestination } from './model';

const reasonsByOperation: Record<ExportStep | PdfDestination, string> = {
  render: "the document couldn't be laid out",
  convert: "this device couldn't create the PDF",
  stamp: 'this device created an unreadable PDF',
  share: "the PDF couldn't be shared or saved",
  print: 'the print dialog reported an error',
};

/** Returns the reason in the user's words, to follow a colon, as in "Couldn't export: …". */
export function describeExportFailure(
  operation: ExportStep | PdfDestination,
  error: unknown,
): string {
  if (error instanceof TimeoutError) {
    return 'creating the PDF took too long';
  }
  const code = getFileErrorCode(error);
  return code === 'unknown'
    ? reasonsByOperation[operation]
    : describeFileError(code);
}
