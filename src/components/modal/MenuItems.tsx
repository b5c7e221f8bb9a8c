import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import AppIcon from '../AppIcon';
import ListRow from '../ListRow';
import { useEnclosingModal } from './useModalTransition';

export interface MenuItem {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  /** Makes the item one of several choices. */
  isChecked?: boolean;
  /** Called after the menu has closed. */
  onSelect: () => void;
}

interface MenuItemsProps {
  items: MenuItem[];
}

export default function MenuItems({ items }: MenuItemsProps): ReactElement {
  const { dismissModal } = useEnclosingModal();
  return (
    <ScrollView
      contentContainerStyle={styles.list}
      bounces={false}
      keyboardShouldPersistTaps="handled"
    >
      {items.map(
        ({ label, icon, isDestructive, isChecked, onSelect }, index) => (
          <ListRow
            key={index}
            role={isChecked === undefined ? 'button' : 'radio'}
            aria-checked={isChecked}
            title={label}
            icon={icon}
            color={isDestructive ? 'error' : undefined}
            trailing={
              isChecked && <AppIcon icon={Check} color="primary" size={20} />
            }
            onPress={() => dismissModal(onSelect)}
            style={styles.item}
          />
        ),
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: space.sm },
  item: { minHeight: 52, gap: space.lg, paddingHorizontal: space.xxl },
});
