import { Linking } from 'react-native';
import type { LinkReference } from '../bridge/pageApi';
import { openLinkedDocument } from '../document/openDocument';
import { selectActiveUri } from '../document/selectors';
import {
  completeFileName,
  findNameError,
  isMarkdownName,
} from '../library/entryNames';
import { describeFileError } from '../library/errorMessages';
import { ensureDirectory } from '../library/fileCreation';
import { refreshDirectory } from '../library/listings';
import { reportFailure } from '../library/reportFailure';
import { getFileErrorCode } from '../services/FileError';
import { modalOpened } from '../store/modalSlice';
import { snackbarShown } from '../store/snackbarSlice';
import type { AppThunk, AsyncAppThunk } from '../store/types';
import { getEntryName, getParentUri, splitUri } from '../utils/uri';
import type { FileIndex } from './fileIndex';
import { findLinkedFile } from './findLinkedFile';
import {
  isOpenableUrl,
  parseLocalTarget,
  resolvePath,
  type LocalTarget,
} from './linkTarget';

// A note's title can contain a dot too, as in "Version 1.2" or "St. Ives".
const OTHER_FILE_EXTENSION = /\.[a-z][a-z\d]{1,3}$/i;

function listNotePaths(path: string): string[] {
  return isMarkdownName(path)
    ? [path]
    : [`${path}.md`, `${path}.markdown`, path];
}

async function findLinkedNote(
  fileIndex: FileIndex,
  documentUri: string,
  syntax: LinkReference['syntax'],
  paths: string[],
): Promise<string | null> {
  const notePaths = paths.flatMap(listNotePaths);
  const uri = await findLinkedFile(fileIndex, documentUri, syntax, notePaths);
  // A file system can accept any letter case, but recovery records and history are keyed by the listed name.
  return uri && fileIndex.getListedUri(uri);
}

function offerMissingNote(documentUri: string, path: string): AppThunk {
  return dispatch => {
    const uri = resolvePath(getParentUri(documentUri), completeFileName(path));
    if (!uri) {
      dispatch(snackbarShown({ message: `${path} is outside this folder` }));
      return;
    }
    const isNote = isMarkdownName(path) || !OTHER_FILE_EXTENSION.test(path);
    const hasValidNames = splitUri(uri)
      .path.split('/')
      .every(name => !findNameError(name, []));
    dispatch(
      isNote && hasValidNames
        ? modalOpened({ type: 'missingNote', uri })
        : snackbarShown({ message: `Couldn't find ${path}` }),
    );
  };
}

function openLocalTarget(
  syntax: LinkReference['syntax'],
  { paths, anchor }: LocalTarget,
): AsyncAppThunk {
  return async (dispatch, getState, { fileIndex }) => {
    const documentUri = selectActiveUri(getState());
    if (!documentUri) {
      return;
    }
    const path = paths.find(isMarkdownName) ?? paths[0];
    const uri = path
      ? await findLinkedNote(fileIndex, documentUri, syntax, paths)
      : documentUri;
    if (selectActiveUri(getState()) !== documentUri) {
      return;
    }

    if (uri && isMarkdownName(uri)) {
      await dispatch(
        openLinkedDocument(uri, anchor ? { type: 'heading', anchor } : null),
      );
    } else if (uri) {
      dispatch(
        snackbarShown({
          message: `${getEntryName(uri)} isn't a Markdown file, so Birchmark can't open it`,
        }),
      );
    } else if (path) {
      dispatch(offerMissingNote(documentUri, path));
    }
  };
}

/** Follows a link in the active document. */
export function openLink(reference: LinkReference): AsyncAppThunk {
  return async dispatch => {
    const target = parseLocalTarget(reference);
    try {
      if (target) {
        await dispatch(openLocalTarget(reference.syntax, target));
      } else if (isOpenableUrl(reference)) {
        await Linking.openURL(reference.target);
      } else {
        dispatch(
          snackbarShown({
            message: 'Birchmark opens only web, email and note links',
          }),
        );
      }
    } catch (error) {
      const reason = target
        ? describeFileError(getFileErrorCode(error))
        : 'no app on this device handles it';
      dispatch(snackbarShown({ message: `Couldn't open the link: ${reason}` }));
    }
  };
}

export function createLinkedNote(uri: string): AsyncAppThunk {
  return async (dispatch, _getState, { files }) => {
    try {
      await ensureDirectory(files, getParentUri(uri));
      await files.createFile(uri);
    } catch (error) {
      dispatch(reportFailure(`create ${getEntryName(uri)}`, error, 'folder'));
      return;
    }
    void dispatch(refreshDirectory(splitUri(uri).folderId));
    await dispatch(openLinkedDocument(uri, { type: 'caret' }));
  };
}
