import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/**
 * In the DOM, the navigator gives a screen under a card `display: none`. That resets its scroll
 * positions and makes its lists mount every row, so screens are stacked as transparent there.
 */
export const SCREEN_PRESENTATION = Platform.select({
  native: 'card',
  default: 'transparentModal',
} as const);

// Only the DOM reads `inert` and `visibility`.
const coveredProps = { inert: true, style: { flex: 1, visibility: 'hidden' } };

interface CoverableScreenProps {
  children: ReactNode;
}

/** Hides a covered screen and keeps its layout. */
export default function CoverableScreen({
  children,
}: CoverableScreenProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    <View style={styles.screen} {...(!isFocused && coveredProps)}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
