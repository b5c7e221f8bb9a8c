import type { EditorState, Text, TransactionSpec } from '@codemirror/state';
import {
  findAncestor,
  findLiteralBlock,
  isInLiteralBlock,
  isProseLine,
} from '../markdown/syntaxContext';
import { createCodeFence } from './inlineMarkers';

const MULTILINE_BLOCK_NAMES = [
  'Paragraph',
  'Task',
  'Table',
  'SetextHeading1',
  'SetextHeading2',
];

/** The text of a new block, in three parts. `selected` is for the user to type over. */
interface BlockTemplate {
  before: string;
  selected: string;
  after: string;
  /** A fenced block that would end the document gets a line below it, where a tap leaves it. */
  isFenced?: boolean;
}

function hasTextOnLine(doc: Text, lineNumber: number): boolean {
  return (
    lineNumber >= 1 &&
    lineNumber <= doc.lines &&
    doc.line(lineNumber).text.trim() !== ''
  );
}

/** Inserts a block on the caret's empty line or after the caret's block, with a blank line on each side. */
function planBlockInsertion(
  state: EditorState,
  { before, selected, after, isFenced }: BlockTemplate,
): TransactionSpec {
  const { doc } = state;
  const caretLine = doc.lineAt(state.selection.main.to);
  const block =
    findLiteralBlock(state, caretLine) ??
    findAncestor(state, caretLine.to, -1, MULTILINE_BLOCK_NAMES);
  const line = doc.lineAt((block ?? caretLine).to);

  let leading = '';
  if (hasTextOnLine(doc, line.number)) {
    leading = '\n\n';
  } else if (line.length > 0 || hasTextOnLine(doc, line.number - 1)) {
    leading = '\n';
  }
  let trailing = '';
  if (hasTextOnLine(doc, line.number + 1)) {
    trailing = '\n';
  } else if (isFenced && line.number === doc.lines) {
    trailing = '\n\n';
  }
  const anchor = line.to + leading.length + before.length;
  return {
    changes: {
      from: line.to,
      insert: leading + before + selected + after + trailing,
    },
    selection: { anchor, head: anchor + selected.length },
    // A table's input filter would fold the block into the caret's cell.
    filter: false,
  };
}

/** Puts the selected lines between two fences, or inserts an empty block. */
function planFencedBlock(state: EditorState, fence: string): TransactionSpec {
  const { doc, selection } = state;
  const { from, to, empty } = selection.main;
  const before = `${fence}\n`;
  const after = `\n${fence}`;
  if (empty || !isProseLine(state, doc.lineAt(from))) {
    return planBlockInsertion(state, {
      before,
      selected: '',
      after,
      isFenced: true,
    });
  }
  return {
    changes: [
      { from: doc.lineAt(from).from, insert: before },
      { from: doc.lineAt(to - 1).to, insert: after },
    ],
  };
}

export function planCodeBlock(state: EditorState): TransactionSpec {
  const { from, to } = state.selection.main;
  return planFencedBlock(state, createCodeFence(state.sliceDoc(from, to), 3));
}

export function planMathBlock(state: EditorState): TransactionSpec {
  return planFencedBlock(state, '$$');
}

export function planTable(state: EditorState): TransactionSpec {
  return planBlockInsertion(state, {
    before: '| ',
    selected: 'Column 1',
    after: ' | Column 2 |\n| --- | --- |\n|  |  |',
  });
}

export function planDiagram(state: EditorState): TransactionSpec {
  return planBlockInsertion(state, {
    before: '```mermaid\nflowchart TD\n  ',
    selected: 'Start --> Finish',
    after: '\n```',
    isFenced: true,
  });
}

export function planRule(state: EditorState): TransactionSpec {
  // On the first line, "---" would open front matter.
  const rule = state.selection.main.to === 0 ? '***' : '---';
  return planBlockInsertion(state, {
    before: `${rule}\n\n`,
    selected: '',
    after: '',
  });
}

/** Inserts a reference with an unused number, and moves the caret to its definition at the end. */
export function planFootnote(state: EditorState): TransactionSpec | null {
  if (isInLiteralBlock(state)) {
    return null;
  }
  const usedLabels = new Set(state.doc.toString().match(/\[\^\d+\]/g));
  let number = 1;
  while (usedLabels.has(`[^${number}]`)) {
    number += 1;
  }
  const label = `[^${number}]`;
  const { to } = state.selection.main;
  const { length } = state.doc;
  const ending = state.sliceDoc(Math.max(to, length - 2));
  const lineBreakCount = ending.length - ending.replace(/\n+$/, '').length;
  const changes = state.changes([
    { from: to, insert: label },
    { from: length, insert: `${'\n'.repeat(2 - lineBreakCount)}${label}: ` },
  ]);
  return { changes, selection: { anchor: changes.newLength }, filter: false };
}
