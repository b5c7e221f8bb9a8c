import type { PageHostApi } from '../bridge/pageApi';
import { openLink } from '../links/openLink';
import { readImage } from '../links/readImage';
import { runShortcut } from '../shortcuts/runShortcut';
import type { AppDispatch } from '../store/types';
import { receiveScroll, type PaneName } from './scrollSync';

export function createPageHost(
  dispatch: AppDispatch,
  source: PaneName,
): PageHostApi {
  return {
    readImage: reference => dispatch(readImage(reference)),
    openLink: reference => void dispatch(openLink(reference)),
    reportScroll: (documentId, scrollLine, isUserScroll) =>
      dispatch(receiveScroll({ source, documentId, scrollLine, isUserScroll })),
    reportShortcut: name => dispatch(runShortcut(name)),
  };
}
