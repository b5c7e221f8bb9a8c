import Settings from 'lucide-react-native/icons/settings';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { closeDocument } from '../../document/openDocument';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { modalOpened, type Anchor } from '../../store/modalSlice';
import { useIsWideLayout } from '../../theme/useIsWideLayout';
import { getEntryName } from '../../utils/uri';
import Menu from '../modal/Menu';
import type { MenuItem } from '../modal/MenuItems';

interface DocumentMenuProps {
  uri: string;
  anchor: Anchor;
}

export default function DocumentMenu({
  uri,
  anchor,
}: DocumentMenuProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isWideLayout = useIsWideLayout();
  const name = getEntryName(uri);

  const items: MenuItem[] = [
    {
      label: 'Rename',
      icon: TextCursorInput,
      onSelect: () =>
        dispatch(
          modalOpened({
            type: 'renameEntry',
            entry: { uri, name, kind: 'file' },
          }),
        ),
    },
    {
      label: 'Settings',
      icon: Settings,
      onSelect: () => navigation.navigate('Settings'),
    },
  ];
  if (isWideLayout) {
    items.push({
      label: 'Close file',
      icon: X,
      onSelect: () => void dispatch(closeDocument()),
    });
  }
  return <Menu title={name} items={items} anchor={anchor} />;
}
