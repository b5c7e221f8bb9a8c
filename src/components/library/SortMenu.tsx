import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { settingsChanged } from '../../settings/settingsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { Anchor } from '../../store/modalSlice';
import Menu from '../modal/Menu';

const choices = [
  { sortOrder: 'name', label: 'Name', icon: ArrowDownAZ },
  { sortOrder: 'modifiedAt', label: 'Date modified', icon: Clock },
] as const;

interface SortMenuProps {
  anchor: Anchor;
}

export default function SortMenu({ anchor }: SortMenuProps): ReactElement {
  const dispatch = useAppDispatch();
  const currentOrder = useAppSelector(state => state.settings.sortOrder);
  const items = choices.map(({ sortOrder, label, icon }) => ({
    label,
    icon,
    isChecked: sortOrder === currentOrder,
    onSelect: () => dispatch(settingsChanged({ sortOrder })),
  }));
  return <Menu title="Sort by" items={items} anchor={anchor} />;
}
