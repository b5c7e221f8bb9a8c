import type { FileErrorCode } from '../services/FileError';
import type { NameError } from './entryNames';

const fileErrorReasons: Record<FileErrorCode, string> = {
  permissionDenied: 'access to the folder was lost',
  notFound: 'the file was deleted or moved',
  alreadyExists: 'that name is already taken',
  readOnly: 'the file is read-only',
  diskFull: 'there is no space left on this device',
  sizeLimitExceeded: 'the file is too large',
  timeout: 'the folder is taking too long to respond',
  unknown: 'the storage reported an error',
};

const directoryErrorReasons: Record<FileErrorCode, string> = {
  ...fileErrorReasons,
  notFound: 'the folder was deleted or moved',
  readOnly: 'the folder is read-only',
};

/** Returns the reason in the user's words, to follow a colon, as in "Couldn't save: …". */
export function describeFileError(
  code: FileErrorCode,
  kind: 'file' | 'folder' = 'file',
): string {
  return (kind === 'file' ? fileErrorReasons : directoryErrorReasons)[code];
}

const nameErrorMessages: Record<NameError, string> = {
  empty: 'Enter a name.',
  forbiddenCharacter: 'A name can\'t contain "/" or ":".',
  leadingDot: "A name can't start with a dot.",
  reserved: 'Birchmark hides folders with this name. Choose another.',
  tooLong: 'This name is too long.',
  taken: 'This name is already taken in this folder.',
};

export function describeNameError(error: NameError): string {
  return nameErrorMessages[error];
}
