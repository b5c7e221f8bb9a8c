import type { ReactElement } from 'react';
import { useIsWideLayout } from '../../theme/useIsWideLayout';
import type { Anchor } from '../../store/modalSlice';
import MenuItems, { type MenuItem } from './MenuItems';
import ModalLayer from './ModalLayer';
import PopoverSurface from './PopoverSurface';
import Sheet from './Sheet';

interface MenuProps {
  title: string;
  items: MenuItem[];
  anchor: Anchor;
}

/** A bottom sheet on a phone, and a menu at `anchor` in the wide layout. */
export default function Menu({
  title,
  items,
  anchor,
}: MenuProps): ReactElement {
  const isWideLayout = useIsWideLayout();
  if (isWideLayout) {
    return (
      <ModalLayer label={title} hasScrim={false}>
        <PopoverSurface anchor={anchor}>
          <MenuItems items={items} />
        </PopoverSurface>
      </ModalLayer>
    );
  }
  return (
    <Sheet title={title}>
      <MenuItems items={items} />
    </Sheet>
  );
}
