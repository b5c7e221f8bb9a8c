import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PdfDestination } from '../../export/model';
import { space } from '../../theme/tokens';
import Banner from '../Banner';
import Button from '../Button';
import ExportProgress from './ExportProgress';
import type { ExportStatus } from './useExportJob';

const actions = [
  { destination: 'print', label: 'Print', icon: Printer },
  { destination: 'share', label: 'Export', icon: Share },
] as const;

interface ExportActionsProps {
  status: ExportStatus;
  primaryDestination: PdfDestination;
  canStart: boolean;
  onStart: (destination: PdfDestination) => void;
  onCancel: () => void;
}

/** The sheet's buttons, below the reason for a failure. A running export replaces them. */
export default function ExportActions({
  status,
  primaryDestination,
  canStart,
  onStart,
  onCancel,
}: ExportActionsProps): ReactElement {
  if (status.type === 'running') {
    return <ExportProgress step={status.step} onCancel={onCancel} />;
  }
  return (
    <>
      {status.type === 'failed' && (
        <Banner
          tone="error"
          message={`Couldn't ${status.destination === 'print' ? 'print' : 'export'}: ${status.reason}`}
          actions={[
            {
              label: 'Retry',
              disabled: !canStart,
              onPress: () => onStart(status.destination),
            },
          ]}
          style={styles.banner}
        />
      )}
      <View style={styles.buttons}>
        {actions.map(({ destination, label, icon }) => (
          <Button
            key={destination}
            label={label}
            icon={icon}
            variant={destination === primaryDestination ? 'filled' : 'tonal'}
            disabled={!canStart}
            onPress={() => onStart(destination)}
            style={styles.button}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: space.md },
  buttons: { flexDirection: 'row', gap: 10 },
  button: { flex: 1, paddingHorizontal: space.sm },
});
