import { countColumn, findColumn } from '@codemirror/state';
import { Decoration, type WidgetType } from '@codemirror/view';
import type { SyntaxNode } from '@lezer/common';
import {
  hiddenSyntax,
  type DecorationBuilder,
  type NodeDecorators,
} from '../DecorationBuilder';
import type { RichLine } from '../RichLine';
import { TextWidget } from '../TextWidget';
import { CheckboxWidget } from './CheckboxWidget';

const TAB_SIZE = 4;
// In rem.
const LIST_INDENT = 2;
const DIGIT_WIDTH = 0.65;
const BULLET_STYLES = ['disc', 'circle', 'square'];

interface ItemMarker {
  widget: WidgetType;
  /** In rem. */
  width: number;
  /** The offset after the marker's source. */
  to: number;
}

const revealedMarker = Decoration.mark({ class: 'cm-marker cm-listMarker' });

function getBulletStyle(item: SyntaxNode): string {
  let depth = 0;
  for (let node = item.parent; node; node = node.parent) {
    depth += Number(node.name === 'ListItem');
  }
  return BULLET_STYLES[depth] ?? 'square';
}

function readMarker(
  item: SyntaxNode,
  listMark: SyntaxNode,
  builder: DecorationBuilder,
): ItemMarker {
  const { to } = listMark;
  if (item.parent?.name === 'OrderedList') {
    const lastMark = item.parent.lastChild?.firstChild ?? listMark;
    const extraDigitCount = Math.max(
      0,
      lastMark.to - lastMark.from - '10.'.length,
    );
    return {
      widget: new TextWidget(
        'cm-listMarker cm-listNumber',
        builder.getText(listMark),
      ),
      width: LIST_INDENT + extraDigitCount * DIGIT_WIDTH,
      to,
    };
  }
  const taskMarker = listMark.nextSibling?.firstChild;
  if (
    taskMarker?.name === 'TaskMarker' &&
    taskMarker.to <= builder.state.doc.lineAt(to).to
  ) {
    return {
      widget: new CheckboxWidget(builder.getText(taskMarker)),
      width: LIST_INDENT,
      to: taskMarker.to,
    };
  }
  const className = `cm-listMarker cm-bullet cm-bullet-${getBulletStyle(item)}`;
  return { widget: new TextWidget(className, ''), width: LIST_INDENT, to };
}

function getColumn(builder: DecorationBuilder, offset: number): number {
  const { text, from } = builder.state.doc.lineAt(offset);
  return countColumn(text, TAB_SIZE, offset - from);
}

/** Indentation past `contentColumn` stays, because in a code block it is part of the code. */
function hideIndentation(line: RichLine, contentColumn: number): void {
  const { from, text } = line.source;
  const maxLength =
    from + findColumn(text, contentColumn, TAB_SIZE) - line.contentFrom;
  line.consumePrefix(
    Math.min(line.content.search(/[^ \t]|$/), maxLength),
    hiddenSyntax,
  );
}

export const list: NodeDecorators = {
  ListItem(item, builder) {
    const listMark = item.firstChild;
    // A "*" or "1." with no space after it yet can still become "*word*" or "1.5".
    if (
      !listMark ||
      (listMark.to === item.to && builder.isRevealed(listMark))
    ) {
      return;
    }
    const { widget, width, to } = readMarker(item, listMark, builder);
    for (const line of builder.getLines(item)) {
      line.addIndent(width);
      if (line.source.from > item.from) {
        hideIndentation(line, getColumn(builder, listMark.to) + 1);
        continue;
      }
      const { contentFrom: from } = line;
      line.addClass(
        widget instanceof CheckboxWidget ? 'cm-item cm-item-task' : 'cm-item',
      );
      line.consumePrefix(
        Math.min(to + 1, line.source.to) - from,
        builder.isRevealed({ from, to })
          ? revealedMarker
          : Decoration.replace({ widget }),
      );
    }
  },
};
