import type { ReactElement } from 'react';
import EmptyState from './EmptyState';
import Spinner from './Spinner';
import { PROGRESS_DELAY_MS, useHasElapsed } from './useHasElapsed';

interface LoadingStateProps {
  title: string;
  message: string;
}

export default function LoadingState({
  title,
  message,
}: LoadingStateProps): ReactElement | null {
  const isShown = useHasElapsed(PROGRESS_DELAY_MS);
  return isShown ? (
    <EmptyState
      illustration={<Spinner label={title} size="large" />}
      title={title}
      message={message}
    />
  ) : null;
}
