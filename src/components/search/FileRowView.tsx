import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { selectDirectoryLabel } from '../../library/selectors';
import { openSearchResult } from '../../search/openSearch';
import type { FileRow } from '../../search/resultRows';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { space } from '../../theme/tokens';
import { getEntryName, getParentUri } from '../../utils/uri';
import ListRow from '../ListRow';
import HighlightedText from './HighlightedText';
import { useIsRowSelected } from './useIsRowSelected';

interface FileRowViewProps {
  row: FileRow;
  query: string;
}

export default function FileRowView({
  row,
  query,
}: FileRowViewProps): ReactElement {
  const dispatch = useAppDispatch();
  const isSelected = useIsRowSelected(row);
  const location = useAppSelector(state =>
    selectDirectoryLabel(state, getParentUri(row.uri)),
  );
  const name = getEntryName(row.uri);
  const isNameMatch = row.range === null;

  return (
    <ListRow
      icon={FileText}
      title={isNameMatch ? <HighlightedText text={name} query={query} /> : name}
      titleVariant="bodyStrong"
      // The match can be at the end of a long name.
      titleLineCount={isNameMatch ? 4 : 1}
      subtitle={location}
      isSelected={isSelected}
      onPress={() => void dispatch(openSearchResult(row))}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    marginHorizontal: space.xs,
    paddingHorizontal: space.md,
  },
});
