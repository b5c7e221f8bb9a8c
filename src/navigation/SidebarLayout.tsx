import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../store/hooks';
import { SIDEBAR_WIDTH, space } from '../theme/tokens';
import { useIsWideLayout } from '../theme/useIsWideLayout';
import LibraryPane from './library/LibraryPane';
import SearchSidebar from './search/SearchSidebar';

interface SidebarLayoutProps {
  children: ReactNode;
}

/** Puts the Library beside `children` in the wide layout. A change of layout does not remount them. */
export default function SidebarLayout({
  children,
}: SidebarLayoutProps): ReactElement {
  const isWideLayout = useIsWideLayout();
  const hasSidebar =
    useAppSelector(state => state.view.isSidebarVisible) && isWideLayout;
  const isSearchOpen = useAppSelector(state => state.search.isOpen);
  return (
    <View style={styles.row}>
      {hasSidebar && (
        <View style={styles.sidebar}>
          {isSearchOpen ? <SearchSidebar /> : <LibraryPane />}
        </View>
      )}
      <View
        style={[
          styles.content,
          isWideLayout && styles.wideContent,
          hasSidebar && styles.besideSidebar,
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  sidebar: { width: SIDEBAR_WIDTH, paddingTop: space.xs },
  content: { flex: 1 },
  wideContent: { paddingLeft: space.lg, paddingRight: space.lg },
  besideSidebar: { paddingLeft: 0 },
});
