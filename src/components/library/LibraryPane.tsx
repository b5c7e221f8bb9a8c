import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { addFolder } from '../../library/roots';
import { selectAccessibleFolders } from '../../library/selectors';
import { useAppNavigation } from '../../navigation/routes';
import { openSearch } from '../../search/openSearch';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { modalOpened } from '../../store/modalSlice';
import { space } from '../../theme/tokens';
import { useIsWideLayout } from '../../theme/useIsWideLayout';
import AppLogo from '../AppLogo';
import Button from '../Button';
import EmptyState from '../EmptyState';
import IconButton from '../IconButton';
import MenuButton from '../modal/MenuButton';
import ScreenHeader from '../ScreenHeader';
import SearchPill from '../search/SearchPill';
import SectionLabel from '../SectionLabel';
import FolderTree from './FolderTree';
import RecentFiles from './RecentFiles';
import UnsavedFiles from './UnsavedFiles';
import { useIsLibraryEmpty } from './useIsLibraryEmpty';

/** The Library: a whole screen on a phone, and the sidebar in the wide layout. */
export default function LibraryPane(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isEmpty = useIsLibraryEmpty();
  const isWideLayout = useIsWideLayout();
  const canCreateFile = useAppSelector(
    state => selectAccessibleFolders(state).length > 0,
  );

  return (
    <View style={styles.pane}>
      <ScreenHeader title="Birchmark">
        {isEmpty ? (
          <IconButton
            icon={Search}
            label="Search all folders"
            onPress={() => void dispatch(openSearch())}
          />
        ) : (
          <MenuButton
            icon={ArrowDownUp}
            label="Sort"
            createRequest={anchor => ({ type: 'sortMenu', anchor })}
          />
        )}
        <IconButton
          icon={Settings}
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </ScreenHeader>
      {isEmpty ? (
        <EmptyState
          illustration={<AppLogo size={96} />}
          title="Your notes, your folders"
          titleVariant="screenTitle"
          message="Files stay in the folder you choose, as plain Markdown that any app can open."
          action={{
            label: 'Add a folder',
            icon: FolderPlus,
            onPress: () => void dispatch(addFolder()),
          }}
        />
      ) : (
        <FolderTree
          header={
            <>
              <SearchPill />
              <UnsavedFiles />
              {!isWideLayout && <RecentFiles />}
              <SectionLabel text="Folders" />
            </>
          }
        />
      )}
      {canCreateFile && (
        <Button
          label="New file"
          icon={Plus}
          variant="floating"
          onPress={() =>
            dispatch(modalOpened({ type: 'createEntry', kind: 'file' }))
          }
          style={[styles.floatingButton, { bottom: insets.bottom + space.lg }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  floatingButton: { position: 'absolute', right: space.lg },
});
