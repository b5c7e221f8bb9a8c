import type { LucideIcon } from 'lucide-react-native';
import Binary from 'lucide-react-native/icons/binary';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileX from 'lucide-react-native/icons/file-x';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { MAX_DOCUMENT_BYTE_COUNT, type LoadError } from '../../document/model';
import { openDocument } from '../../document/openDocument';
import { describeFileError } from '../../library/errorMessages';
import { useAppDispatch } from '../../store/hooks';
import { modalOpened } from '../../store/modalSlice';
import { formatMegabytes } from '../../utils/format';
import EmptyState from '../EmptyState';

interface LoadErrorStateProps {
  uri: string;
  error: LoadError;
}

function describeLoadError({ code, byteCount }: LoadError): {
  icon: LucideIcon;
  title: string;
  message: string;
} {
  switch (code) {
    case 'notFound':
      return {
        icon: FileX,
        title: 'This file is missing',
        message: 'It was deleted, moved or renamed outside Birchmark.',
      };
    case 'notUtf8':
      return {
        icon: Binary,
        title: 'This file is not UTF-8 text',
        message:
          'Birchmark left it untouched. Save it as UTF-8 in another app, then try again.',
      };
    case 'sizeLimitExceeded': {
      const size =
        byteCount === undefined ? '' : `It is ${formatMegabytes(byteCount)}. `;
      return {
        icon: Weight,
        title: 'This file is too large',
        message: `${size}Birchmark opens files of up to ${formatMegabytes(MAX_DOCUMENT_BYTE_COUNT)}.`,
      };
    }
    case 'recoveryUnreadable':
      return {
        icon: CircleAlert,
        title: "Couldn't restore your edits",
        message:
          "This file has unsaved edits that Birchmark can't read right now.",
      };
    default:
      return {
        icon: CircleAlert,
        title: "Couldn't open this file",
        message: `It can't be read because ${describeFileError(code)}.`,
      };
  }
}

export default function LoadErrorState({
  uri,
  error,
}: LoadErrorStateProps): ReactElement {
  const dispatch = useAppDispatch();
  const discardAction = {
    label: 'Discard edits',
    onPress: () => dispatch(modalOpened({ type: 'discardEdits', uri })),
  };
  return (
    <EmptyState
      {...describeLoadError(error)}
      isError
      action={{
        label: 'Try again',
        onPress: () => void dispatch(openDocument(uri)),
      }}
      secondaryAction={
        error.code === 'recoveryUnreadable' ? discardAction : undefined
      }
    />
  );
}
