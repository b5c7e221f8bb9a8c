import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import CoverableView from '../components/CoverableView';
import LibraryPane from '../components/library/LibraryPane';
import Screen from '../components/Screen';
import SearchSidebar from '../components/search/SearchSidebar';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { SIDEBAR_WIDTH, space } from '../theme/tokens';
import { selectLayout } from '../view/selectors';
import { viewActions } from '../view/viewSlice';
import { useHasSidebar } from './useHasSidebar';

// Below this, the sidebar leaves each pane of the split layout less width than a phone has.
const MIN_THREE_COLUMN_WIDTH = 1000;

interface SidebarLayoutProps {
  routeName: string | undefined;
  children: ReactNode;
}

/** Puts one sidebar beside the whole stack, so that it keeps its scroll position when a file opens. */
export default function SidebarLayout({
  routeName,
  children,
}: SidebarLayoutProps): ReactElement {
  const dispatch = useAppDispatch();
  const { width } = useWindowDimensions();
  const hasSidebar = useHasSidebar();
  const isExpanded = useAppSelector(state => state.view.isSidebarVisible);
  const isSearchOpen = useAppSelector(state => state.search.isOpen);
  const isShown =
    routeName === 'Library' || (routeName === 'Document' && isExpanded);
  const isSplit = useAppSelector(state => selectLayout(state) === 'split');
  const isTooNarrow = hasSidebar && isSplit && width < MIN_THREE_COLUMN_WIDTH;

  useEffect(() => {
    if (isTooNarrow) {
      dispatch(viewActions.sidebarVisibilityChanged(false));
    }
  }, [isTooNarrow, dispatch]);

  // Each column has its own provider, so that it gets only the insets that it touches.
  return (
    <View style={styles.fill}>
      {hasSidebar && (
        <CoverableView isCovered={!isShown} style={styles.sidebar}>
          <SafeAreaProvider>
            <Screen>
              <View style={styles.sidebarContent}>
                {isSearchOpen ? isShown && <SearchSidebar /> : <LibraryPane />}
              </View>
            </Screen>
          </SafeAreaProvider>
        </CoverableView>
      )}
      <SafeAreaProvider style={hasSidebar && isShown && styles.besideSidebar}>
        {children}
      </SafeAreaProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sidebar: { position: 'absolute', top: 0, bottom: 0, width: SIDEBAR_WIDTH },
  sidebarContent: { flex: 1, paddingTop: space.xs },
  besideSidebar: { marginLeft: SIDEBAR_WIDTH },
});
