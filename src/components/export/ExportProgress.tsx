import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EXPORT_STEPS, type ExportStep } from '../../export/model';
import { space } from '../../theme/tokens';
import AppText from '../AppText';
import Button from '../Button';
import Spinner from '../Spinner';
import { useAnnouncement } from '../useAnnouncement';

const stepTitles: Record<ExportStep, string> = {
  render: 'Preparing…',
  convert: 'Creating pages…',
  stamp: 'Finishing…',
};

interface ExportProgressProps {
  step: ExportStep;
  onCancel: () => void;
}

export default function ExportProgress({
  step,
  onCancel,
}: ExportProgressProps): ReactElement {
  useAnnouncement(stepTitles[step]);
  return (
    <View style={styles.row}>
      <Spinner label="Creating the PDF" />
      <View aria-live="polite" style={styles.text}>
        <AppText variant="bodyStrong">{stepTitles[step]}</AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          {`Step ${EXPORT_STEPS.indexOf(step) + 1} of ${EXPORT_STEPS.length}`}
        </AppText>
      </View>
      <Button label="Cancel" variant="tonal" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
});
