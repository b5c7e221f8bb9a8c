import type { Range, Text } from '@codemirror/state';
import { BlockWrapper } from '@codemirror/view';
import type { SyntaxNode } from '@lezer/common';

const CONTAINER_CLASSES: Record<string, string> = {
  Blockquote: 'cm-tableQuote',
  ListItem: 'cm-tableListItem',
};

/** Deeper nesting would leave no room for the table on a phone. */
const MAX_CONTAINER_COUNT = 4;

/**
 * Returns the table's scrolling frame, inside one indenting element per enclosing quote or list item.
 * The attributes do not depend on the cells, because a new element would lose its scroll position.
 */
export function wrapTable(doc: Text, node: SyntaxNode): Range<BlockWrapper>[] {
  const containerClasses: string[] = [];
  for (let parent = node.parent; parent; parent = parent.parent) {
    const className = CONTAINER_CLASSES[parent.name];
    if (className) {
      containerClasses.push(className);
    }
  }
  const { from } = doc.lineAt(node.from);
  // A range that reached the table's end would also wrap the button below the table.
  const to = doc.lineAt(node.to).from + 1;
  return ['cm-table', ...containerClasses.slice(-MAX_CONTAINER_COUNT)].map(
    (className, rank) =>
      BlockWrapper.create({
        tagName: 'div',
        attributes: { class: className },
        rank,
      }).range(from, to),
  );
}
