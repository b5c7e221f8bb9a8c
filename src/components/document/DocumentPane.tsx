import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppSelector } from '../../store/hooks';
import type { Palette } from '../../theme/palette';
import { space } from '../../theme/tokens';
import { useIsWideLayout } from '../../theme/useIsWideLayout';
import { useStyles } from '../../theme/usePalette';
import FindBar from '../find/FindBar';
import FormattingToolbar from '../toolbar/FormattingToolbar';
import DocumentBanners from './DocumentBanners';
import DocumentBody from './DocumentBody';
import DocumentFooter from './DocumentFooter';
import DocumentHeader from './DocumentHeader';

// A phone's keyboard in landscape leaves less, and the header and counts would leave no room for text.
const MIN_FULL_PANE_HEIGHT = 260;

interface DocumentPaneProps {
  uri: string;
}

export default function DocumentPane({ uri }: DocumentPaneProps): ReactElement {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height);
  const paneHeight = useWindowDimensions().height - keyboardHeight;
  const isCompact = isKeyboardVisible && paneHeight < MIN_FULL_PANE_HEIGHT;
  const isSidebarVisible = useAppSelector(state => state.view.isSidebarVisible);
  const isFindOpen = useAppSelector(state => state.view.isFindOpen);

  return (
    <View
      style={[
        styles.pane,
        isWideLayout && styles.widePane,
        isSidebarVisible && styles.besideSidebar,
      ]}
    >
      {!isCompact && <DocumentHeader uri={uri} />}
      {isFindOpen && <FindBar />}
      <DocumentBanners uri={uri} />
      <DocumentBody uri={uri} />
      <View
        style={[
          !isWideLayout && styles.phoneFooter,
          { paddingBottom: isKeyboardVisible ? 0 : insets.bottom },
        ]}
      >
        {!isCompact && <DocumentFooter />}
        <FormattingToolbar />
      </View>
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    pane: { flex: 1 },
    widePane: { paddingLeft: space.lg, paddingRight: space.lg },
    besideSidebar: { paddingLeft: 0 },
    phoneFooter: {
      borderTopWidth: 1,
      borderTopColor: palette.outlineVariant,
      backgroundColor: palette.surface,
    },
  });
