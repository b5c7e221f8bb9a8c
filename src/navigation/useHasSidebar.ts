import { useIsLibraryEmpty } from '../components/library/useIsLibraryEmpty';
import { selectActiveUri } from '../document/selectors';
import { useAppSelector } from '../store/hooks';
import { useIsWideLayout } from '../theme/useIsWideLayout';

/** The first-launch screen takes the whole window, also in the wide layout. */
export function useHasSidebar(): boolean {
  const isWideLayout = useIsWideLayout();
  const isLibraryEmpty = useIsLibraryEmpty();
  const hasOtherContent = useAppSelector(
    state => state.search.isOpen || selectActiveUri(state) !== null,
  );
  return isWideLayout && (!isLibraryEmpty || hasOtherContent);
}
