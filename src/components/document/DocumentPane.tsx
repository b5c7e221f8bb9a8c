import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { selectIsDocumentReady } from '../../document/selectors';
import { useAppSelector } from '../../store/hooks';
import type { Palette } from '../../theme/palette';
import { radius } from '../../theme/tokens';
import { useStyles } from '../../theme/usePalette';
import DocumentBanners from './DocumentBanners';
import DocumentFooter from './DocumentFooter';
import DocumentHeader from './DocumentHeader';
import EditorPage from './EditorPage';
import LoadErrorState from './LoadErrorState';
import OpeningState from './OpeningState';

interface DocumentPaneProps {
  uri: string;
}

export default function DocumentPane({ uri }: DocumentPaneProps): ReactElement {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const isReady = useAppSelector(selectIsDocumentReady);
  const loadError = useAppSelector(state => state.document.loadError);

  return (
    <View style={styles.pane}>
      <DocumentHeader uri={uri} />
      <DocumentBanners uri={uri} />
      <View style={styles.surface}>
        <EditorPage />
        {!isReady && (
          <View style={styles.cover}>
            {loadError ? (
              <LoadErrorState uri={uri} error={loadError} />
            ) : (
              <OpeningState />
            )}
          </View>
        )}
      </View>
      <View
        style={[
          styles.footer,
          { paddingBottom: isKeyboardVisible ? 0 : insets.bottom },
        ]}
      >
        <DocumentFooter />
      </View>
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    pane: { flex: 1 },
    surface: {
      flex: 1,
      overflow: 'hidden',
      borderTopLeftRadius: radius.document,
      borderTopRightRadius: radius.document,
      backgroundColor: palette.surface,
    },
    cover: { ...StyleSheet.absoluteFill, backgroundColor: palette.surface },
    footer: {
      borderTopWidth: 1,
      borderTopColor: palette.outlineVariant,
      backgroundColor: palette.surface,
    },
  });
