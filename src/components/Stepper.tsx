import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../theme/tokens';
import AppText from './AppText';
import ControlTrack from './ControlTrack';
import IconButton from './IconButton';

interface StepperProps {
  /** Completes the buttons' names, as in "Increase font size". */
  label: string;
  value: number;
  range: { min: number; max: number };
  unit?: string;
  onChange: (value: number) => void;
}

export default function Stepper({
  label,
  value,
  range,
  unit,
  onChange,
}: StepperProps): ReactElement {
  return (
    <View style={styles.stepper}>
      <ControlTrack />
      <IconButton
        icon={Minus}
        label={`Decrease ${label}`}
        disabled={value <= range.min}
        onPress={() => onChange(value - 1)}
        style={styles.button}
      />
      <AppText variant="bodyStrong" aria-live="polite" style={styles.value}>
        {unit ? `${value} ${unit}` : value}
      </AppText>
      <IconButton
        icon={Plus}
        label={`Increase ${label}`}
        disabled={value >= range.max}
        onPress={() => onChange(value + 1)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  button: { borderRadius: radius.full },
  value: { fontVariant: ['tabular-nums'] },
});
