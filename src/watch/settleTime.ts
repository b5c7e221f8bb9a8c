import { isLoadError, type LoadError } from '../document/model';
import type { FormattedText } from '../text/textCodec';

/** For a file that is almost certainly in the middle of being written. */
export const INCOMPLETE_SETTLE_TIME_MS = 1500;

/** For a file that is much shorter, which an ordinary edit can also cause. */
const SHORTER_SETTLE_TIME_MS = 40;
const SHORTER_LENGTH_RATIO = 0.9;

/** Returns how long to wait for more writes before `file` replaces `base` on screen. */
export function getSettleTimeMs(
  file: FormattedText | LoadError,
  base: FormattedText,
): number {
  if (isLoadError(file) || file.text === '') {
    return INCOMPLETE_SETTLE_TIME_MS;
  }
  if (file.text.length >= base.text.length) {
    return 0;
  }
  const isCutWithinLine = base.text.endsWith('\n') && !file.text.endsWith('\n');
  if (isCutWithinLine) {
    return INCOMPLETE_SETTLE_TIME_MS;
  }
  return file.text.length < base.text.length * SHORTER_LENGTH_RATIO
    ? SHORTER_SETTLE_TIME_MS
    : 0;
}
