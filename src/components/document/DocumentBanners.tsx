import Copy from 'lucide-react-native/icons/copy';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { documentActions } from '../../document/documentSlice';
import { openLinkedDocument } from '../../document/openDocument';
import { saveAsCopy } from '../../document/saveAsCopy';
import { saveActiveDocument } from '../../document/saveDocument';
import {
  selectActiveConflict,
  selectActiveDocument,
} from '../../document/selectors';
import { describeFileError } from '../../library/errorMessages';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { space } from '../../theme/tokens';
import { getEntryName, getParentUri } from '../../utils/uri';
import Banner from '../Banner';

interface DocumentBannersProps {
  uri: string;
}

/** Shows the most urgent notice about the active document, if there is one. */
export default function DocumentBanners({
  uri,
}: DocumentBannersProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const documentId = useAppSelector(state => state.document.activeDocumentId);
  const lastError = useAppSelector(
    state => selectActiveDocument(state)?.lastError,
  );
  const isRecovered = useAppSelector(
    state => selectActiveDocument(state)?.isRecovered,
  );
  const conflict = useAppSelector(selectActiveConflict);

  if (documentId && lastError) {
    return (
      <Banner
        tone="error"
        message={`Couldn't save: ${describeFileError(lastError)}`}
        actions={[
          {
            label: 'Save as copy',
            onPress: () => void dispatch(saveAsCopy(getParentUri(uri))),
          },
          {
            label: 'Retry',
            onPress: () => void dispatch(saveActiveDocument()),
          },
        ]}
        style={styles.banner}
      />
    );
  }

  if (conflict) {
    const dismissConflict = (): void =>
      void dispatch(documentActions.conflictDismissed(uri));
    const openCopy = (): void => {
      dismissConflict();
      void dispatch(openLinkedDocument(conflict.copyUri));
    };
    return (
      <Banner
        tone="warning"
        icon={Copy}
        message="Another device changed this file. Your edits were saved as "
        emphasizedText={getEntryName(conflict.copyUri)}
        actions={[
          { label: 'Dismiss', onPress: dismissConflict },
          { label: 'Open my copy', onPress: openCopy },
        ]}
        style={styles.banner}
      />
    );
  }

  if (documentId && isRecovered) {
    return (
      <Banner
        tone="info"
        icon={LifeBuoy}
        message="Your unsaved edits were recovered."
        actions={[
          {
            label: 'Dismiss',
            onPress: () =>
              dispatch(documentActions.recoveryNoticeDismissed({ documentId })),
          },
        ]}
        style={styles.banner}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.md, marginBottom: 10 },
});
