import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FilePlus from 'lucide-react-native/icons/file-plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { describeFileError } from '../../library/errorMessages';
import { refreshDirectory } from '../../library/listings';
import type { StatusRow } from '../../library/treeRows';
import { useAppDispatch } from '../../store/hooks';
import { modalOpened } from '../../store/modalSlice';
import { radius } from '../../theme/tokens';
import ListRow from '../ListRow';
import Spinner from '../Spinner';
import { SLOW_READ_MS, useHasElapsed } from '../useHasElapsed';
import { getTreeIndent } from './treeIndent';

interface StatusRowViewProps {
  row: StatusRow;
}

export default function StatusRowView({
  row: { status, directoryUri, depth },
}: StatusRowViewProps): ReactElement {
  const dispatch = useAppDispatch();
  const isSlow = useHasElapsed(SLOW_READ_MS);
  const rowProps = {
    titleVariant: 'secondary' as const,
    titleLineCount: 3,
    style: [styles.row, { paddingLeft: getTreeIndent(depth) }],
    onPress: () => void dispatch(refreshDirectory(directoryUri)),
  };

  switch (status) {
    case 'loading':
      return (
        <ListRow
          {...rowProps}
          leading={<Spinner label="Loading" />}
          color="onSurfaceVariant"
          title={isSlow ? 'Still loading…' : 'Loading…'}
          subtitle={
            isSlow ? 'A folder in a cloud drive can take a moment.' : undefined
          }
        />
      );
    case 'empty':
      return (
        <ListRow
          {...rowProps}
          icon={FilePlus}
          color="onSurfaceVariant"
          title="No Markdown files here"
          subtitle="Create the first one"
          subtitleColor="primary"
          onPress={() =>
            dispatch(
              modalOpened({ type: 'createEntry', kind: 'file', directoryUri }),
            )
          }
        />
      );
    default:
      return (
        <ListRow
          {...rowProps}
          icon={CircleAlert}
          color="error"
          title={`Couldn't load: ${describeFileError(status, 'folder')}`}
          subtitle="Try again"
          subtitleColor="primary"
        />
      );
  }
}

const styles = StyleSheet.create({
  row: { marginHorizontal: 6, borderRadius: radius.banner },
});
