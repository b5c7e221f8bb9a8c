import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import AppIcon from './AppIcon';
import ListRow from './ListRow';

/** A row that opens another screen. */
export default function LinkRow(
  props: ComponentProps<typeof ListRow>,
): ReactElement {
  return (
    <ListRow
      {...props}
      trailing={<AppIcon icon={ChevronRight} size={18} />}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: space.md, minHeight: 52 },
});
