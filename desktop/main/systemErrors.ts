import { FileError, type FileErrorCode } from '../../src/services/FileError';

const codesBySystemCode: Record<string, FileErrorCode> = {
  EACCES: 'permissionDenied',
  EPERM: 'permissionDenied',
  ENOENT: 'notFound',
  ENOTDIR: 'notFound',
  EISDIR: 'notFound',
  ELOOP: 'notFound',
  EEXIST: 'alreadyExists',
  EROFS: 'readOnly',
  ENOSPC: 'diskFull',
  EDQUOT: 'diskFull',
  ETIMEDOUT: 'timeout',
};

/** Returns the `FileError` for an error from `node:fs`. A `FileError` passes through. */
export function convertSystemError(
  error: unknown,
  operation: string,
  relativePath: string,
): FileError {
  if (error instanceof FileError) {
    return error;
  }
  const { code = '' } = error as NodeJS.ErrnoException;
  return new FileError(
    codesBySystemCode[code] ?? 'unknown',
    operation,
    relativePath,
    error,
  );
}
