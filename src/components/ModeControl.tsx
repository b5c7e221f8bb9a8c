import type { ReactElement } from 'react';
import type { EditorMode } from '../bridge/editorApi';
import SegmentedControl, { type Segment } from './SegmentedControl';

const segments: Segment<EditorMode>[] = [
  { value: 'rich', label: 'Rich' },
  { value: 'plain', label: 'Plain' },
];

interface ModeControlProps {
  label: string;
  value: EditorMode;
  onChange: (mode: EditorMode) => void;
}

export default function ModeControl(props: ModeControlProps): ReactElement {
  return <SegmentedControl {...props} segments={segments} />;
}
