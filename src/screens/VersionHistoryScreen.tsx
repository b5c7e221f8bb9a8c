import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Save from 'lucide-react-native/icons/save';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import DetailScreen from '../components/DetailScreen';
import EmptyState from '../components/EmptyState';
import SnapshotList from '../components/history/SnapshotList';
import LinkRow from '../components/LinkRow';
import LoadedContent from '../components/LoadedContent';
import { useThunkResult } from '../components/useThunkResult';
import {
  RETENTION_DAY_COUNT,
  type FileSnapshot,
  type SnapshotCause,
} from '../history/model';
import { listVersions } from '../history/versions';
import type { ScreenProps } from '../navigation/routes';
import { formatTimeOfDay } from '../utils/format';

const causeDescriptions: Record<
  SnapshotCause,
  { subtitle: string; icon: LucideIcon }
> = {
  firstEdit: { subtitle: 'Before you started editing', icon: FileText },
  earlierSave: { subtitle: 'While you were editing', icon: Pencil },
  lastSave: { subtitle: 'Last saved on this device', icon: Save },
  reload: { subtitle: 'Before a change from elsewhere', icon: RefreshCw },
  restore: { subtitle: 'Before you restored a version', icon: RotateCcwClock },
  delete: { subtitle: 'Before the file was deleted', icon: Trash },
};

export default function VersionHistoryScreen({
  navigation,
}: ScreenProps<'VersionHistory'>): ReactElement {
  const result = useThunkResult(listVersions());

  function renderVersions(snapshots: FileSnapshot[]): ReactElement {
    if (snapshots.length === 0) {
      return (
        <EmptyState
          icon={RotateCcwClock}
          title="No earlier versions"
          message={`Once you edit this file, its versions stay on this device for ${RETENTION_DAY_COUNT} days.`}
        />
      );
    }
    return (
      <SnapshotList
        snapshots={snapshots}
        renderRow={snapshot => (
          <LinkRow
            {...causeDescriptions[snapshot.cause]}
            title={formatTimeOfDay(snapshot.createdAt)}
            titleVariant="bodyStrong"
            onPress={() => navigation.navigate('Version', { snapshot })}
          />
        )}
      />
    );
  }

  return (
    <DetailScreen title="Version history">
      <LoadedContent
        result={result}
        subject="the history"
        renderValue={renderVersions}
      />
    </DetailScreen>
  );
}
