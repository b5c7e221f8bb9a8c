import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ExportHostApi } from '../../bridge/exportApi';
import { selectActiveText } from '../../document/selectors';
import { readExportSource } from '../../export/exportSource';
import { readImage } from '../../links/readImage';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { Palette } from '../../theme/palette';
import { radius } from '../../theme/tokens';
import { useStyles } from '../../theme/usePalette';
import { logFailure } from '../../utils/logFailure';
import PageView from '../PageView';
import type { ExportPage } from './useExportPage';

/** Without `inert`, the desktop's iframe would take the sheet's initial focus, and with it the Escape key. */
const hiddenProps = { 'aria-hidden': true, inert: true };

interface PageThumbnailProps {
  page: ExportPage;
  style: StyleProp<ViewStyle>;
}

export default function PageThumbnail({
  page: { connection, reloadCount, setConnection },
  style,
}: PageThumbnailProps): ReactElement {
  const styles = useStyles(buildStyles);
  const dispatch = useAppDispatch();
  const options = useAppSelector(state => state.exportOptions);
  // The file can be reloaded while the sheet is open.
  const text = useAppSelector(selectActiveText);
  const host: ExportHostApi = {
    readImage: reference => dispatch(readImage(reference)),
  };

  useEffect(
    () => connection?.notify('setOptions', options),
    [connection, options],
  );

  useEffect(() => {
    if (connection) {
      dispatch(readExportSource()).then(
        source => connection.notify('showThumbnail', source),
        (error: unknown) => logFailure('readExportSource', error),
      );
    }
  }, [dispatch, connection, text]);

  return (
    <View {...hiddenProps} style={[styles.frame, style]}>
      <PageView
        key={reloadCount}
        pageName="export"
        title="First page"
        host={host}
        onConnectionChange={setConnection}
      />
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    frame: {
      overflow: 'hidden',
      borderRadius: radius.field,
      backgroundColor: palette.background,
      // A drag that starts on the page scrolls the sheet.
      pointerEvents: 'none',
    },
  });
