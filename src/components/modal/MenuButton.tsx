import type { LucideIcon } from 'lucide-react-native';
import { useRef, type ReactElement } from 'react';
import type { HostInstance } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import {
  modalOpened,
  type Anchor,
  type ModalRequest,
} from '../../store/modalSlice';
import IconButton from '../IconButton';
import { getAnchorBelow } from './getAnchorBelow';

interface MenuButtonProps {
  icon: LucideIcon;
  label: string;
  createRequest: (anchor: Anchor) => ModalRequest;
}

/** An icon button that opens a menu anchored to itself. */
export default function MenuButton({
  icon,
  label,
  createRequest,
}: MenuButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const button = useRef<HostInstance>(null);
  return (
    <IconButton
      ref={button}
      icon={icon}
      label={label}
      onPress={() =>
        dispatch(modalOpened(createRequest(getAnchorBelow(button.current))))
      }
    />
  );
}
