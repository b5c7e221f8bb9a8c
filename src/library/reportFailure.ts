import type { UnknownAction } from '@reduxjs/toolkit';
import { getFileErrorCode } from '../services/FileError';
import { snackbarShown } from '../store/snackbarSlice';
import { describeFileError } from './errorMessages';
import type { EntryKind } from './model';

/** Returns the action that shows "Couldn't <operation>: <reason>". */
export function reportFailure(
  operation: string,
  error: unknown,
  kind: EntryKind,
): UnknownAction {
  return snackbarShown({
    message: `Couldn't ${operation}: ${describeFileError(getFileErrorCode(error), kind)}`,
  });
}
