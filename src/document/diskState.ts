import { serializeContent } from '../text/textCodec';
import { encodeUtf8, isEncodingOf } from '../text/utf8';
import type { TextBuffer } from './model';

/**
 * - `upToDate`: the file already holds the buffer.
 * - `replaceable`: it holds the base, or what is left of the app's own interrupted write.
 * - `external`: another program changed it.
 */
type DiskState = 'upToDate' | 'replaceable' | 'external';

function isInterruptedWrite(
  diskBytes: Uint8Array,
  attemptedContent: string,
): boolean {
  const attemptedBytes = encodeUtf8(attemptedContent);
  // Blocks that were allocated but not flushed before a system crash read as NUL.
  return (
    diskBytes.length <= attemptedBytes.length &&
    diskBytes.every(
      (byte, index) => byte === attemptedBytes[index] || byte === 0,
    )
  );
}

/** Returns whether the app's own interrupted write left the file with neither the base nor the attempted content. */
export function isDamagedByWrite(
  diskBytes: Uint8Array,
  { base, attemptedContent }: TextBuffer,
): boolean {
  return (
    attemptedContent !== null &&
    isInterruptedWrite(diskBytes, attemptedContent) &&
    !isEncodingOf(diskBytes, attemptedContent) &&
    !isEncodingOf(diskBytes, serializeContent(base))
  );
}

/** Compares content only: providers report null, coarse or preserved modification times. */
export function getDiskState(
  diskBytes: Uint8Array,
  buffer: TextBuffer,
): DiskState {
  if (isEncodingOf(diskBytes, serializeContent(buffer))) {
    return 'upToDate';
  }
  const isReplaceable =
    isEncodingOf(diskBytes, serializeContent(buffer.base)) ||
    (buffer.attemptedContent !== null &&
      isInterruptedWrite(diskBytes, buffer.attemptedContent));
  return isReplaceable ? 'replaceable' : 'external';
}
