import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/usePalette';

interface PageCoverProps {
  children: ReactNode;
}

/** Shows a state over a page that has to stay mounted. */
export default function PageCover({ children }: PageCoverProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: palette.surface }]}
    >
      {children}
    </View>
  );
}
