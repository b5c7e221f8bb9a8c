import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Rows2 from 'lucide-react-native/icons/rows-2';
import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { Layout } from '../../view/model';
import { selectLayout, selectMode } from '../../view/selectors';
import { viewActions } from '../../view/viewSlice';
import ModeControl from '../ModeControl';
import SegmentedControl, { type Segment } from '../SegmentedControl';

const iconSegments: Segment<Layout>[] = [
  { value: 'editor', label: 'Editor', icon: Pencil },
  { value: 'split', label: 'Split', icon: Rows2 },
  { value: 'preview', label: 'Preview', icon: Eye },
];
const textSegments = iconSegments.map(({ value, label }) => ({ value, label }));

interface ViewControlsProps {
  hasTextLabels: boolean;
}

export default function ViewControls({
  hasTextLabels,
}: ViewControlsProps): ReactElement {
  const dispatch = useAppDispatch();
  const mode = useAppSelector(selectMode);
  const layout = useAppSelector(selectLayout);
  return (
    <>
      <ModeControl
        label="Mode"
        value={mode}
        onChange={value => dispatch(viewActions.modeChanged(value))}
      />
      <SegmentedControl
        label="Layout"
        segments={hasTextLabels ? textSegments : iconSegments}
        value={layout}
        onChange={value => dispatch(viewActions.layoutChanged(value))}
      />
    </>
  );
}
