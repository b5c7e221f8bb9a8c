import type { HostInstance } from 'react-native';
import type { Anchor } from '../../store/modalSlice';

/** Returns the middle of the bottom edge of `view`. */
export function getAnchorBelow(view: HostInstance | null): Anchor {
  const rect = view?.getBoundingClientRect();
  return rect
    ? { x: rect.left + rect.width / 2, y: rect.bottom }
    : { x: 0, y: 0 };
}
