import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FileSnapshot } from '../../history/model';
import { selectDirectoryLabel } from '../../library/selectors';
import { useAppSelector } from '../../store/hooks';
import { space } from '../../theme/tokens';
import { formatTimeOfDay } from '../../utils/format';
import { getEntryName, getParentUri } from '../../utils/uri';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import Button from '../Button';

interface DeletedFileRowProps {
  snapshot: FileSnapshot;
  isRestoring: boolean;
  onRestore: () => void;
}

export default function DeletedFileRow({
  snapshot: { uri, createdAt },
  isRestoring,
  onRestore,
}: DeletedFileRowProps): ReactElement {
  const directoryLabel = useAppSelector(state =>
    selectDirectoryLabel(state, getParentUri(uri)),
  );
  return (
    <View style={styles.row}>
      <AppIcon icon={FileText} size={20} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {getEntryName(uri)}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
          {`${directoryLabel} · ${formatTimeOfDay(createdAt)}`}
        </AppText>
      </View>
      <Button label="Restore" disabled={isRestoring} onPress={onRestore} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  texts: { flex: 1 },
});
