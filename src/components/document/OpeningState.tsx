import type { ReactElement } from 'react';
import LoadingState from '../LoadingState';
import { SLOW_READ_MS, useHasElapsed } from '../useHasElapsed';

export default function OpeningState(): ReactElement {
  const isSlow = useHasElapsed(SLOW_READ_MS);
  return (
    <LoadingState
      title={isSlow ? 'Still opening…' : 'Opening…'}
      message={
        isSlow
          ? 'A file in a cloud drive may have to download first.'
          : 'Reading the file from its folder.'
      }
    />
  );
}
