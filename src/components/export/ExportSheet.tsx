import type { ReactElement } from 'react';
import Sheet from '../modal/Sheet';
import ExportForm, { type ExportFormProps } from './ExportForm';

export default function ExportSheet(props: ExportFormProps): ReactElement {
  return (
    <Sheet title={props.destination === 'print' ? 'Print' : 'Export PDF'}>
      <ExportForm {...props} />
    </Sheet>
  );
}
