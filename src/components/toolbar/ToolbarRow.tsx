import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type HostInstance } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { focusEditor, notifyEditor } from '../../editor/editorCalls';
import { insertPhoto } from '../../photos/insertPhoto';
import { useAppDispatch, useServices } from '../../store/hooks';
import type { Palette } from '../../theme/palette';
import { space } from '../../theme/tokens';
import { useStyles } from '../../theme/usePalette';
import IconButton from '../IconButton';
import { UNDO_ITEM } from './textItems';
import ToolbarButton from './ToolbarButton';
import type { ToolbarItem } from './toolbarItem';
import ToolbarScroller from './ToolbarScroller';

interface ToolbarRowProps {
  items: ToolbarItem[];
  /** True after the Tab key has moved focus from the editor into the row. */
  hasFocus: boolean;
  onFocusChange: (hasFocus: boolean) => void;
}

// In the DOM, mousedown moves focus for both a click and a tap. A native press moves none.
const keepFocusProps = {
  onMouseDown: (event: Event) => event.preventDefault(),
};

/** A menu replaces the row's buttons, because a `Modal` would hide Android's keyboard. */
export default function ToolbarRow({
  items,
  hasFocus,
  onFocusChange,
}: ToolbarRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const { photoPicker, desktop } = useServices();
  const styles = useStyles(buildStyles);
  const row = useRef<HostInstance>(null);
  const [menuItems, setMenuItems] = useState<ToolbarItem[] | null>(null);

  function showMenu(nextItems: ToolbarItem[] | null): void {
    if (hasFocus) {
      // The focused button is about to unmount.
      row.current?.focus();
    }
    setMenuItems(nextItems);
  }

  function runItem(item: ToolbarItem): void {
    if (item.type === 'menu') {
      showMenu(item.items);
      return;
    }
    showMenu(null);
    if (hasFocus) {
      dispatch(focusEditor());
    }
    if (item.type === 'photo') {
      void dispatch(insertPhoto(item.source));
    } else if (item.type === 'symbol') {
      dispatch(notifyEditor('typeText', item.label));
    } else {
      dispatch(notifyEditor('runCommand', item.command));
    }
  }

  function hideKeyboard(): void {
    onFocusChange(false);
    dispatch(notifyEditor('setFocus', false));
    void KeyboardController.dismiss();
  }

  const visibleItems = (menuItems ?? items).filter(
    item =>
      item.type !== 'photo' ||
      item.source !== 'camera' ||
      photoPicker.hasCamera,
  );

  return (
    <View
      {...keepFocusProps}
      ref={row}
      role="toolbar"
      aria-label="Formatting"
      tabIndex={-1}
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
      style={styles.row}
    >
      {menuItems && (
        <>
          <IconButton
            icon={ChevronLeft}
            label="Close menu"
            onPress={() => showMenu(null)}
          />
          <View style={styles.divider} />
        </>
      )}
      <ToolbarScroller key={menuItems ? 'menu' : 'row'}>
        {visibleItems.map(item => (
          <ToolbarButton
            key={item.label}
            item={item}
            isInMenu={menuItems !== null}
            onPress={runItem}
          />
        ))}
      </ToolbarScroller>
      {!menuItems && (
        <>
          <View style={styles.divider} />
          <ToolbarButton item={UNDO_ITEM} onPress={runItem} />
          {!desktop && (
            <IconButton
              icon={KeyboardOff}
              label="Hide keyboard"
              onPress={hideKeyboard}
            />
          )}
        </>
      )}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      paddingHorizontal: 2,
      backgroundColor: palette.background,
      outlineColor: palette.primary,
      outlineOffset: -2,
    },
    divider: {
      width: 1,
      marginVertical: space.md,
      backgroundColor: palette.outlineVariant,
    },
  });
