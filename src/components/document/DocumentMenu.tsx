import FileDiff from 'lucide-react-native/icons/file-diff';
import FileOutput from 'lucide-react-native/icons/file-output';
import Printer from 'lucide-react-native/icons/printer';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Settings from 'lucide-react-native/icons/settings';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { getOriginalStem } from '../../document/copyNames';
import { closeDocument } from '../../document/openDocument';
import { selectIsDocumentReady } from '../../document/selectors';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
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
  const isReady = useAppSelector(selectIsDocumentReady);
  const name = getEntryName(uri);

  const items: MenuItem[] = [];
  if (isReady) {
    items.push(
      {
        label: 'Export PDF',
        icon: FileOutput,
        onSelect: () =>
          dispatch(modalOpened({ type: 'export', destination: 'share' })),
      },
      {
        label: 'Print',
        icon: Printer,
        onSelect: () =>
          dispatch(modalOpened({ type: 'export', destination: 'print' })),
      },
      {
        label: 'Version history',
        icon: RotateCcwClock,
        onSelect: () => navigation.navigate('VersionHistory'),
      },
    );
  }
  if (isReady && getOriginalStem(name) !== null) {
    items.push({
      label: 'Compare with original',
      icon: FileDiff,
      onSelect: () =>
        navigation.navigate('ConflictComparison', { copyUri: uri }),
    });
  }
  items.push(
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
  );
  if (isWideLayout) {
    items.push({
      label: 'Close file',
      icon: X,
      onSelect: () => void dispatch(closeDocument()),
    });
  }
  return <Menu title={name} items={items} anchor={anchor} />;
}
