import type { Text } from '@codemirror/state';
import type { DecorationBuilder } from '../DecorationBuilder';

function hasText(doc: Text, lineNumber: number): boolean {
  return (
    lineNumber >= 1 &&
    lineNumber <= doc.lines &&
    /[^\s>]/.test(doc.line(lineNumber).text)
  );
}

/**
 * The result does not depend on the caret, so moving it shifts no text. In a run of blank lines,
 * the first one is a gap too if typing on the second one would make it one.
 */
function isGap(doc: Text, lineNumber: number): boolean {
  return (
    hasText(doc, lineNumber + 1) ||
    (hasText(doc, lineNumber - 1) &&
      lineNumber < doc.lines &&
      !hasText(doc, lineNumber + 2))
  );
}

/** Shrinks the blank lines that separate blocks to the preview's block spacing. */
export function decorateBlankLines(builder: DecorationBuilder): void {
  for (const line of builder.getLines(builder.viewport)) {
    const { doc } = builder.state;
    const { number } = line.source;
    // An empty quote line has no <br> by which the style sheet could notice the first character.
    const isEditedQuoteLine =
      line.source.length > 0 && builder.isRevealed(line.source);
    if (
      line.content === '' &&
      !isEditedQuoteLine &&
      !hasText(doc, number) &&
      isGap(doc, number)
    ) {
      line.addClass('cm-blockSpacing');
    }
  }
}
