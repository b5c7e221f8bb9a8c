import type { FileRow, MatchRow } from '../../search/resultRows';
import { useAppSelector } from '../../store/hooks';
import { useIsWideLayout } from '../../theme/useIsWideLayout';

/** Returns whether the document beside the results was opened from this row. */
export function useIsRowSelected({ key, uri }: FileRow | MatchRow): boolean {
  const isWideLayout = useIsWideLayout();
  return useAppSelector(
    state =>
      isWideLayout &&
      state.search.selectedRowKey === key &&
      state.document.activeUri === uri,
  );
}
