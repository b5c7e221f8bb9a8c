import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import EmptyState from './EmptyState';
import LoadingState from './LoadingState';
import type { ThunkResult } from './useThunkResult';

interface LoadedContentProps<Value> {
  result: ThunkResult<Value>;
  /** Completes "Loading …" and "Couldn't load …". */
  subject: string;
  renderValue: (value: Value) => ReactElement;
}

export default function LoadedContent<Value>({
  result,
  subject,
  renderValue,
}: LoadedContentProps<Value>): ReactElement {
  switch (result.status) {
    case 'loading':
      return (
        <LoadingState
          title={`Loading ${subject}…`}
          message="This should only take a moment."
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon={CircleAlert}
          isError
          title={`Couldn't load ${subject}`}
          message="The storage reported an error. Your files have not been changed."
          action={{ label: 'Try again', onPress: result.reloadValue }}
        />
      );
    case 'loaded':
      return renderValue(result.value);
  }
}
