import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import CoverableView from '../components/CoverableView';

/**
 * In the DOM, the navigator gives a screen under a card `display: none`. That resets its scroll
 * positions and makes its lists mount every row, so screens are stacked as transparent there.
 */
export const SCREEN_PRESENTATION = Platform.select({
  native: 'card',
  default: 'transparentModal',
} as const);

interface StackedScreenProps {
  children: ReactNode;
}

export default function StackedScreen({
  children,
}: StackedScreenProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    <CoverableView isCovered={!isFocused} style={styles.screen}>
      {children}
    </CoverableView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
