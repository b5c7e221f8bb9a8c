import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import DocumentSurface from '../components/DocumentSurface';
import EmptyState from '../components/EmptyState';
import LibraryPane from '../components/library/LibraryPane';
import Screen from '../components/Screen';
import SidebarLayout from '../components/SidebarLayout';
import SurfaceFooter from '../components/SurfaceFooter';
import { space } from '../theme/tokens';
import { useIsWideLayout } from '../theme/useIsWideLayout';

export default function LibraryScreen(): ReactElement {
  const isWideLayout = useIsWideLayout();
  return (
    <Screen>
      {isWideLayout ? (
        <SidebarLayout>
          <View style={styles.topMargin} />
          <DocumentSurface>
            <EmptyState
              icon={FileText}
              title="No file selected"
              message="Choose a file in the sidebar, or create a new one."
            />
          </DocumentSurface>
          <SurfaceFooter />
        </SidebarLayout>
      ) : (
        <LibraryPane />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ topMargin: { height: space.lg } });
