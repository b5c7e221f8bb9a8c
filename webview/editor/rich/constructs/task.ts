import { Decoration } from '@codemirror/view';
import type { NodeDecorators } from '../DecorationBuilder';

const checkedTask = Decoration.mark({ class: 'cm-checkedTask' });

export const task: NodeDecorators = {
  Task({ firstChild: marker, to }, builder) {
    if (marker && builder.getText(marker) !== '[ ]') {
      builder.addDecoration({ from: marker.to + 1, to }, checkedTask);
    }
  },
};
