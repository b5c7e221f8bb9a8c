import { useWindowDimensions } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { SIDEBAR_WIDTH } from '../../theme/tokens';
import { useIsWideLayout } from '../../theme/useIsWideLayout';

/** Returns the width of the document pane divided by the font scale, which decides what fits in one row. */
export function useScaledPaneWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  const isWideLayout = useIsWideLayout();
  const isSidebarVisible = useAppSelector(state => state.view.isSidebarVisible);
  const sidebarWidth = isWideLayout && isSidebarVisible ? SIDEBAR_WIDTH : 0;
  return (width - sidebarWidth) / fontScale;
}
