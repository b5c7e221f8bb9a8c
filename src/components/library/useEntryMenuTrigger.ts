import { useRef, type RefObject } from 'react';
import type { HostInstance } from 'react-native';
import type { EntryReference } from '../../library/model';
import { useAppDispatch } from '../../store/hooks';
import { modalOpened, type Anchor } from '../../store/modalSlice';
import { getAnchorBelow } from '../modal/getAnchorBelow';

interface ContextMenuEvent {
  clientX: number;
  clientY: number;
  preventDefault: () => void;
}

interface EntryMenuTrigger {
  ref: RefObject<HostInstance | null>;
  onLongPress: () => void;
  /** Fires on a right-click and on the keyboard's menu key. */
  onContextMenu: (event: ContextMenuEvent) => void;
  accessibilityActions: { name: string; label: string }[];
  onAccessibilityAction: () => void;
}

const accessibilityActions = [{ name: 'openMenu', label: 'More options' }];

/** Returns the props that make a row open the menu of `entry`. */
export function useEntryMenuTrigger(entry: EntryReference): EntryMenuTrigger {
  const dispatch = useAppDispatch();
  const ref = useRef<HostInstance>(null);

  function openMenu(anchor: Anchor): void {
    dispatch(modalOpened({ type: 'entryMenu', entry, anchor }));
  }

  function openMenuAtRow(): void {
    openMenu(getAnchorBelow(ref.current));
  }

  return {
    ref,
    onLongPress: openMenuAtRow,
    onContextMenu: event => {
      event.preventDefault();
      openMenu({ x: event.clientX, y: event.clientY });
    },
    accessibilityActions,
    onAccessibilityAction: openMenuAtRow,
  };
}
