import { selectUnsavedUris } from '../../document/selectors';
import { selectFolders } from '../../library/selectors';
import { useAppSelector } from '../../store/hooks';

export function useIsLibraryEmpty(): boolean {
  return useAppSelector(
    state =>
      selectFolders(state).length === 0 &&
      selectUnsavedUris(state).length === 0,
  );
}
