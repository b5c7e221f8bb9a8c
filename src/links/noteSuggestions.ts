import type { NoteSuggestion } from '../bridge/editorApi';
import { selectActiveUri } from '../document/selectors';
import {
  getNameKey,
  isMarkdownName,
  removeMarkdownExtension,
} from '../library/entryNames';
import { selectDirectoryLabel } from '../library/selectors';
import type { AsyncAppThunk } from '../store/types';
import { getParentUri, splitUri } from '../utils/uri';

/** Lists the other notes in the active document's root. A name that is not unique gets its path. */
export function listNoteSuggestions(): AsyncAppThunk<NoteSuggestion[]> {
  return async (_dispatch, getState, { fileIndex }) => {
    const documentUri = selectActiveUri(getState());
    const files = documentUri
      ? await fileIndex.listFiles(splitUri(documentUri).folderId)
      : [];
    const notes = files.filter(file => isMarkdownName(file.name));

    const countsByNameKey = new Map<string, number>();
    for (const nameKey of notes.map(note => getNameKey(note.name))) {
      countsByNameKey.set(nameKey, (countsByNameKey.get(nameKey) ?? 0) + 1);
    }

    return notes
      .filter(({ uri }) => uri !== documentUri)
      .map(({ name, uri }) => {
        const { path } = splitUri(uri);
        const unambiguousPath = path === name ? `/${path}` : path;
        return {
          target: removeMarkdownExtension(
            countsByNameKey.get(getNameKey(name)) === 1
              ? name
              : unambiguousPath,
          ),
          location: selectDirectoryLabel(getState(), getParentUri(uri)),
        };
      });
  };
}
