import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import DetailScreen from '../components/DetailScreen';
import EmptyState from '../components/EmptyState';
import DeletedFileRow from '../components/history/DeletedFileRow';
import SnapshotList from '../components/history/SnapshotList';
import LoadedContent from '../components/LoadedContent';
import { useThunkResult } from '../components/useThunkResult';
import { listDeletedFiles, restoreDeletedFile } from '../history/deletedFiles';
import { RETENTION_DAY_COUNT, type FileSnapshot } from '../history/model';
import { useAppDispatch } from '../store/hooks';

export default function RecentlyDeletedScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const result = useThunkResult(listDeletedFiles());
  const [restoringSnapshot, setRestoringSnapshot] =
    useState<FileSnapshot | null>(null);

  async function restoreFile(snapshot: FileSnapshot): Promise<void> {
    setRestoringSnapshot(snapshot);
    await dispatch(restoreDeletedFile(snapshot));
    setRestoringSnapshot(null);
    result.reloadValue();
  }

  function renderFiles(snapshots: FileSnapshot[]): ReactElement {
    if (snapshots.length === 0) {
      return (
        <EmptyState
          icon={Trash}
          title="No deleted files"
          message={`Markdown files that you delete stay here for ${RETENTION_DAY_COUNT} days.`}
        />
      );
    }
    return (
      <SnapshotList
        snapshots={snapshots}
        renderRow={snapshot => (
          <DeletedFileRow
            snapshot={snapshot}
            isRestoring={snapshot === restoringSnapshot}
            onRestore={() => void restoreFile(snapshot)}
          />
        )}
      />
    );
  }

  return (
    <DetailScreen title="Recently deleted">
      <LoadedContent
        result={result}
        subject="deleted files"
        renderValue={renderFiles}
      />
    </DetailScreen>
  );
}
