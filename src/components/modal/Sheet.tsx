import type { ReactElement, ReactNode } from 'react';
import { useIsWideLayout } from '../../theme/useIsWideLayout';
import BottomSheetSurface from './BottomSheetSurface';
import DialogSurface from './DialogSurface';
import ModalLayer from './ModalLayer';
import ModalTitle from './ModalTitle';

interface SheetProps {
  title: string;
  /** Must scroll, because the sheet shrinks to fit the window. */
  children: ReactNode;
}

/** A bottom sheet on a phone, and a centered dialog in the wide layout. */
export default function Sheet({ title, children }: SheetProps): ReactElement {
  const isWideLayout = useIsWideLayout();
  const header = <ModalTitle text={title} />;
  return (
    <ModalLayer label={title}>
      {isWideLayout ? (
        <DialogSurface>
          {header}
          {children}
        </DialogSurface>
      ) : (
        <BottomSheetSurface header={header}>{children}</BottomSheetSurface>
      )}
    </ModalLayer>
  );
}
