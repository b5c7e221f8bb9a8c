import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import DocumentSurface from '../components/DocumentSurface';
import EmptyState from '../components/EmptyState';
import LibraryPane from '../components/library/LibraryPane';
import RecentFiles from '../components/library/RecentFiles';
import Screen from '../components/Screen';
import SurfaceFooter from '../components/SurfaceFooter';
import { useHasSidebar } from '../navigation/useHasSidebar';
import { space } from '../theme/tokens';

export default function LibraryScreen(): ReactElement {
  const hasSidebar = useHasSidebar();
  if (!hasSidebar) {
    return (
      <Screen>
        <LibraryPane />
      </Screen>
    );
  }

  return (
    <Screen>
      <View style={styles.recentFiles}>
        <RecentFiles />
      </View>
      <View style={styles.content}>
        <DocumentSurface>
          <EmptyState
            icon={FileText}
            title="No file selected"
            message="Choose a file in the sidebar, or create a new one."
          />
        </DocumentSurface>
        <SurfaceFooter />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The sidebar already has a gutter on this side.
  recentFiles: { marginLeft: -space.lg },
  content: { flex: 1, paddingTop: space.lg, paddingRight: space.lg },
});
