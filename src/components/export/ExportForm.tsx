import type { ReactElement } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { PdfDestination } from '../../export/model';
import { space } from '../../theme/tokens';
import ExportActions from './ExportActions';
import OptionFields from './OptionFields';
import PageThumbnail from './PageThumbnail';
import { useExportJob } from './useExportJob';
import { useExportPage } from './useExportPage';
import { useMarginTexts } from './useMarginTexts';

/** A window that is lower than this gets a smaller thumbnail, to leave room for the options. */
const MIN_TALL_WINDOW_HEIGHT = 720;

export interface ExportFormProps {
  /** What the user chose in the menu. */
  destination: PdfDestination;
  /** Why the PDF did not reach `destination`, when the sheet opens again to say so. */
  failureReason?: string;
}

export default function ExportForm({
  destination,
  failureReason,
}: ExportFormProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const isTallWindow = height >= MIN_TALL_WINDOW_HEIGHT;
  const isSideBySide = !isTallWindow && width > height;
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  // The keyboard leaves a low window no room for more than the fields being edited.
  const showsMarginsOnly = isKeyboardVisible && !isTallWindow;
  const marginTexts = useMarginTexts();
  const page = useExportPage();
  const { status, startExport, cancelExport } = useExportJob(
    page,
    failureReason
      ? { type: 'failed', destination, reason: failureReason }
      : { type: 'idle' },
  );

  return (
    <>
      <ScrollView
        contentContainerStyle={[styles.content, isSideBySide && styles.row]}
        bounces={false}
        keyboardShouldPersistTaps="handled"
      >
        <PageThumbnail
          page={page}
          style={[
            styles.thumbnail,
            !isTallWindow && styles.smallThumbnail,
            isSideBySide && styles.sideThumbnail,
            isKeyboardVisible && styles.collapsedThumbnail,
          ]}
        />
        <View style={isSideBySide && styles.sideFields}>
          <OptionFields
            marginTexts={marginTexts}
            isDisabled={status.type === 'running'}
            showsMarginsOnly={showsMarginsOnly}
          />
        </View>
      </ScrollView>
      {!showsMarginsOnly && (
        <View style={styles.footer}>
          <ExportActions
            status={status}
            primaryDestination={destination}
            canStart={marginTexts.areValid}
            onStart={chosenDestination => {
              Keyboard.dismiss();
              startExport(chosenDestination);
            }}
            onCancel={cancelExport}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.xxl },
  row: { flexDirection: 'row', gap: space.md },
  sideFields: { flex: 1 },
  thumbnail: { height: 216, marginBottom: 10 },
  smallThumbnail: { height: 112 },
  sideThumbnail: { width: '27%', height: 148, marginTop: space.xs },
  // The page stays mounted, so that it keeps the rendered document.
  collapsedThumbnail: { height: 0, marginBottom: 0 },
  footer: { padding: space.xxl, paddingTop: space.sm },
});
