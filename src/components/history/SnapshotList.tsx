import { FlashList } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import type { FileSnapshot } from '../../history/model';
import { formatDay } from '../../utils/format';
import Card from '../Card';
import SectionLabel from '../SectionLabel';
import { useBottomPadding } from '../useBottomPadding';

interface SnapshotListProps {
  /** Newest first. */
  snapshots: FileSnapshot[];
  renderRow: (snapshot: FileSnapshot) => ReactElement;
}

/** Groups snapshots into one card per day. */
export default function SnapshotList({
  snapshots,
  renderRow,
}: SnapshotListProps): ReactElement {
  const bottomPadding = useBottomPadding();
  return (
    <FlashList
      data={snapshots}
      keyExtractor={snapshot => snapshot.fileName}
      contentContainerStyle={bottomPadding}
      renderItem={({ item, index }) => {
        const isFirstOfDay = !isSameDay(
          item.createdAt,
          snapshots[index - 1]?.createdAt ?? 0,
        );
        const isLastOfDay = !isSameDay(
          item.createdAt,
          snapshots[index + 1]?.createdAt ?? 0,
        );
        return (
          <>
            {isFirstOfDay && <SectionLabel text={formatDay(item.createdAt)} />}
            <Card hasTop={isFirstOfDay} hasBottom={isLastOfDay}>
              {renderRow(item)}
            </Card>
          </>
        );
      }}
    />
  );
}
