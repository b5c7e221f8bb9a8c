import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import Button from '../Button';
import { useEnclosingModal } from './useModalTransition';

interface DialogAction {
  label: string;
  isDestructive?: boolean;
  /** Called after the dialog has closed. */
  onSelect: () => void;
}

interface DialogActionsProps {
  actions?: DialogAction[];
  /** Buttons that do not close the dialog by themselves. */
  children?: ReactNode;
}

/** The button row of a dialog. It always starts with Cancel. */
export default function DialogActions({
  actions = [],
  children,
}: DialogActionsProps): ReactElement {
  const { dismissModal } = useEnclosingModal();
  return (
    <View style={styles.row}>
      <Button label="Cancel" onPress={() => dismissModal()} />
      {actions.map(({ label, isDestructive, onSelect }) => (
        <Button
          key={label}
          label={label}
          variant={isDestructive ? 'destructive' : 'filled'}
          onPress={() => dismissModal(onSelect)}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingVertical: space.xs,
  },
});
