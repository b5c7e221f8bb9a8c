import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../theme/tokens';

/** Returns the style that lets the end of a list scroll clear of the home bar. */
export function useBottomPadding(extraPadding = space.lg): {
  paddingBottom: number;
} {
  return { paddingBottom: useSafeAreaInsets().bottom + extraPadding };
}
