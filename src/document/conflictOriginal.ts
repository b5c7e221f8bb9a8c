import { isMarkdownName, removeMarkdownExtension } from '../library/entryNames';
import type { AsyncAppThunk } from '../store/types';
import type { FormattedText } from '../text/textCodec';
import { getEntryName, getParentUri } from '../utils/uri';
import { getOriginalStem } from './copyNames';
import type { LoadError } from './model';
import { readDocumentFile } from './readDocumentFile';

/** Reads the file that the conflict copy at `copyUri` was made from. */
export function readConflictOriginal(
  copyUri: string,
): AsyncAppThunk<FormattedText | LoadError> {
  return async (_dispatch, _getState, { files }) => {
    const stem = getOriginalStem(getEntryName(copyUri));
    const siblings = await files.listDirectory(getParentUri(copyUri));
    const original = siblings.find(
      ({ name }) =>
        isMarkdownName(name) && removeMarkdownExtension(name) === stem,
    );
    return original
      ? readDocumentFile(files, original.uri)
      : { code: 'notFound' };
  };
}
