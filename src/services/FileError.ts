export const FILE_ERROR_CODES = [
  'permissionDenied',
  'notFound',
  'alreadyExists',
  'readOnly',
  'diskFull',
  'sizeLimitExceeded',
  'timeout',
  'unknown',
] as const;

export type FileErrorCode = (typeof FILE_ERROR_CODES)[number];

export class FileError extends Error {
  readonly code: FileErrorCode;

  constructor(
    code: FileErrorCode,
    operation: string,
    path: string,
    cause?: unknown,
  ) {
    super(`${operation} failed: path=${path}, code=${code}`, { cause });
    this.name = 'FileError';
    this.code = code;
  }
}

export function getFileErrorCode(error: unknown): FileErrorCode {
  return error instanceof FileError ? error.code : 'unknown';
}
