import Copy from 'lucide-react-native/icons/copy';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { useState } from 'react';
import { getOriginalStem } from '../../document/copyNames';
import { documentActions } from '../../document/documentSlice';
import { openLinkedDocument } from '../../document/openDocument';
import { saveAsCopy } from '../../document/saveAsCopy';
import { saveActiveDocument } from '../../document/saveDocument';
import {
  selectActiveConflict,
  selectActiveDocument,
} from '../../document/selectors';
import { dismissOverwriteNotice } from '../../history/overwriteDetection';
import { describeFileError } from '../../library/errorMessages';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { getEntryName, getParentUri } from '../../utils/uri';
import type { BannerProps } from '../Banner';
import type { ButtonAction } from '../Button';

/** Returns Dismiss, and a second button that also dismisses the notice. */
function createDismissingActions(
  dismissNotice: () => unknown,
  label: string,
  runAction: () => unknown,
): ButtonAction[] {
  return [
    { label: 'Dismiss', onPress: dismissNotice },
    {
      label,
      onPress: () => {
        dismissNotice();
        runAction();
      },
    },
  ];
}

/** Returns the most urgent notice about the active document, whose URI is `uri`. */
export function useDocumentNotice(uri: string): BannerProps | null {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const documentId = useAppSelector(state => state.document.activeDocumentId);
  const lastError = useAppSelector(
    state => selectActiveDocument(state)?.lastError,
  );
  const isRecovered = useAppSelector(
    state => selectActiveDocument(state)?.isRecovered,
  );
  const isOverwritten = useAppSelector(state => state.overwriteNotice !== null);
  const conflict = useAppSelector(selectActiveConflict);
  const [dismissedCopyUri, setDismissedCopyUri] = useState<string | null>(null);

  if (lastError) {
    return {
      tone: 'error',
      message: `Couldn't save: ${describeFileError(lastError)}`,
      actions: [
        {
          label: 'Save as copy',
          onPress: () => void dispatch(saveAsCopy(getParentUri(uri))),
        },
        { label: 'Retry', onPress: () => void dispatch(saveActiveDocument()) },
      ],
    };
  }
  if (conflict) {
    return {
      tone: 'warning',
      icon: Copy,
      message: 'Another device changed this file. Your edits were saved as ',
      emphasizedText: getEntryName(conflict.copyUri),
      actions: createDismissingActions(
        () => dispatch(documentActions.conflictDismissed(uri)),
        'Open my copy',
        () => dispatch(openLinkedDocument(conflict.copyUri)),
      ),
    };
  }
  if (!documentId) {
    return null;
  }
  if (isOverwritten) {
    return {
      tone: 'warning',
      icon: RotateCcwClock,
      message:
        'This file was changed elsewhere, and some lines that you saved on this device are gone.',
      actions: createDismissingActions(
        () => dispatch(dismissOverwriteNotice()),
        'Version history',
        () => navigation.navigate('VersionHistory'),
      ),
    };
  }
  if (isRecovered) {
    return {
      tone: 'info',
      icon: LifeBuoy,
      message: 'Your unsaved edits were recovered.',
      actions: [
        {
          label: 'Dismiss',
          onPress: () =>
            dispatch(documentActions.recoveryNoticeDismissed({ documentId })),
        },
      ],
    };
  }
  if (getOriginalStem(getEntryName(uri)) !== null && uri !== dismissedCopyUri) {
    return {
      tone: 'info',
      icon: Copy,
      message: 'This is your copy from a conflict.',
      actions: createDismissingActions(
        () => setDismissedCopyUri(uri),
        'Compare with original',
        () => navigation.navigate('ConflictComparison', { copyUri: uri }),
      ),
    };
  }
  return null;
}
