import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ListTree from 'lucide-react-native/icons/list-tree';
import PanelLeft from 'lucide-react-native/icons/panel-left';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { navigateBack } from '../../document/openDocument';
import {
  selectHasPreviousFile,
  selectIsDocumentReady,
} from '../../document/selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { modalOpened } from '../../store/modalSlice';
import { space } from '../../theme/tokens';
import { useIsWideLayout } from '../../theme/useIsWideLayout';
import { viewActions } from '../../view/viewSlice';
import IconButton from '../IconButton';
import MenuButton from '../modal/MenuButton';
import DocumentTitle from './DocumentTitle';
import SaveButton from './SaveButton';
import { useScaledPaneWidth } from './useScaledPaneWidth';
import ViewControls from './ViewControls';

const MIN_SINGLE_ROW_WIDTH = 660;
const MIN_TEXT_LABEL_WIDTH = 820;
// With a hardware keyboard attached, the system reports its shortcut bar as a low keyboard.
const MIN_SOFT_KEYBOARD_HEIGHT = 120;

interface DocumentHeaderProps {
  uri: string;
}

export default function DocumentHeader({
  uri,
}: DocumentHeaderProps): ReactElement {
  const dispatch = useAppDispatch();
  const isWideLayout = useIsWideLayout();
  const scaledWidth = useScaledPaneWidth();
  const isSoftKeyboardVisible = useKeyboardState(
    keyboard => keyboard.height >= MIN_SOFT_KEYBOARD_HEIGHT,
  );
  const isReady = useAppSelector(selectIsDocumentReady);
  const isAutosaveOn = useAppSelector(state => state.settings.autosave);
  const isFindOpen = useAppSelector(state => state.view.isFindOpen);
  const isSidebarVisible = useAppSelector(state => state.view.isSidebarVisible);
  const hasPreviousFile = useAppSelector(selectHasPreviousFile);

  const isSingleRow = scaledWidth >= MIN_SINGLE_ROW_WIDTH;

  return (
    <View>
      <View style={[styles.titleRow, isWideLayout && styles.wideTitleRow]}>
        {isWideLayout && (
          <IconButton
            icon={PanelLeft}
            label={isSidebarVisible ? 'Hide sidebar' : 'Show sidebar'}
            onPress={() =>
              dispatch(viewActions.sidebarVisibilityChanged(!isSidebarVisible))
            }
          />
        )}
        {(!isWideLayout || hasPreviousFile) && (
          <IconButton
            icon={ArrowLeft}
            label="Back"
            onPress={() => void dispatch(navigateBack())}
          />
        )}
        <DocumentTitle uri={uri} />
        {isReady && (
          <>
            {!isAutosaveOn && <SaveButton />}
            {isSingleRow && (
              <View style={styles.inlineControls}>
                <ViewControls
                  hasTextLabels={scaledWidth >= MIN_TEXT_LABEL_WIDTH}
                />
              </View>
            )}
            <IconButton
              icon={ListTree}
              label="Headings"
              onPress={() => dispatch(modalOpened({ type: 'headings' }))}
            />
            <IconButton
              icon={Search}
              label="Find"
              onPress={() =>
                dispatch(viewActions.findVisibilityChanged(!isFindOpen))
              }
            />
          </>
        )}
        <MenuButton
          icon={EllipsisVertical}
          label="More options"
          createRequest={anchor => ({ type: 'documentMenu', uri, anchor })}
        />
      </View>
      {isReady && !isSingleRow && !isFindOpen && !isSoftKeyboardVisible && (
        <View
          style={[styles.controlRow, isWideLayout && styles.wideControlRow]}
        >
          <ViewControls hasTextLabels={false} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: space.xs,
  },
  wideTitleRow: { minHeight: 64, paddingHorizontal: 0 },
  inlineControls: { flexDirection: 'row', gap: 10, marginHorizontal: space.sm },
  controlRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: -2,
    paddingHorizontal: 14,
    paddingBottom: 6,
  },
  wideControlRow: { paddingHorizontal: 0 },
});
