import { Decoration } from '@codemirror/view';
import type { NodeDecorators } from '../DecorationBuilder';
import { CheckboxWidget } from './CheckboxWidget';

const checkedTask = Decoration.mark({ class: 'cm-checkedTask' });

export const task: NodeDecorators = {
  Task(node, builder) {
    const marker = { from: node.from, to: node.from + '[ ]'.length };
    const textFrom = marker.to + 1;
    const widget = new CheckboxWidget(builder.getText(marker));
    if (widget.isChecked) {
      builder.addDecoration({ from: textFrom, to: node.to }, checkedTask);
    }
    // In a bullet list the checkbox is the item's marker. A numbered task keeps its number.
    if (
      node.matchContext(['OrderedList', 'ListItem']) &&
      !builder.isRevealed(marker)
    ) {
      builder.addDecoration(
        { from: marker.from, to: textFrom },
        Decoration.replace({ widget }),
      );
    }
  },
};
