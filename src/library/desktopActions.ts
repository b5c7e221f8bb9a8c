import { snackbarShown } from '../store/snackbarSlice';
import type { AsyncAppThunk } from '../store/types';
import type { EntryReference } from './model';
import { reportFailure } from './reportFailure';

export function revealEntry({
  uri,
  name,
  kind,
}: EntryReference): AsyncAppThunk {
  return async (dispatch, _getState, { desktop, files }) => {
    try {
      await desktop?.revealEntry(files.getLocation(uri));
    } catch (error) {
      dispatch(reportFailure(`reveal ${name}`, error, kind));
    }
  };
}

export function copyEntryPath({ uri, kind }: EntryReference): AsyncAppThunk {
  return async (dispatch, _getState, { desktop, files }) => {
    try {
      await desktop?.copyEntryPath(files.getLocation(uri));
      dispatch(snackbarShown({ message: 'Path copied' }));
    } catch (error) {
      dispatch(reportFailure('copy the path', error, kind));
    }
  };
}
