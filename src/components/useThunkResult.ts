import { useEffect, useState } from 'react';
import { useAppDispatch } from '../store/hooks';
import type { AsyncAppThunk } from '../store/types';
import { logFailure } from '../utils/logFailure';

type LoadState<Value> =
  | { status: 'loading' }
  | { status: 'failed' }
  | { status: 'loaded'; value: Value };

export type ThunkResult<Value> = LoadState<Value> & { reloadValue: () => void };

/** Runs the thunk of the first render on mount, and again on each `reloadValue`. */
export function useThunkResult<Value>(
  initialThunk: AsyncAppThunk<Value>,
): ThunkResult<Value> {
  const dispatch = useAppDispatch();
  const [request, setRequest] = useState({ thunk: initialThunk });
  const [state, setState] = useState<LoadState<Value>>({ status: 'loading' });

  useEffect(() => {
    dispatch(request.thunk).then(
      value => setState({ status: 'loaded', value }),
      (error: unknown) => {
        logFailure('useThunkResult', error);
        setState({ status: 'failed' });
      },
    );
  }, [dispatch, request]);

  return { ...state, reloadValue: () => setRequest({ ...request }) };
}
