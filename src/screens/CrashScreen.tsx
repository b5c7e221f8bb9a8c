import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';

export default function CrashScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        isError
        title="Something went wrong"
        message="Birchmark had to close this screen. What you typed has been kept."
        action={{
          label: 'Back to your folders',
          onPress: () => resetErrorBoundary(),
        }}
      />
    </Screen>
  );
}
