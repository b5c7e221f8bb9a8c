import { redoDepth, undoDepth } from '@codemirror/commands';
import type { EditorState } from '@codemirror/state';
import type {
  EditorCommand,
  FormatState,
} from '../../../src/bridge/formattingApi';
import {
  findEnclosingNode,
  findTableNode,
  isInLiteralBlock,
} from '../markdown/syntaxContext';
import { findCell } from '../table/tableModel';
import { getHeadingLevel } from './blockFormats';
import { canChangeIndent } from './indentation';
import {
  BOLD,
  CODE,
  isStyleActive,
  ITALIC,
  STRIKETHROUGH,
} from './inlineStyles';
import { getListKind, parseLinePrefix } from './linePrefix';
import { findSelectedLink } from './links';

// A digit after the dollar sign makes a price, and a space a plain symbol.
const UNFINISHED_MATH = /(?:^|[\s(])\$(?![\d\s])[^$`]*$/;
const MAX_UNFINISHED_MATH_LENGTH = 200;

type CommandFlags = Partial<Record<EditorCommand, boolean>>;

function listFlaggedCommands(flags: CommandFlags): EditorCommand[] {
  return (Object.keys(flags) as EditorCommand[]).filter(name => flags[name]);
}

/** Returns whether the caret ends an inline formula that the parser does not yet see as one. */
function isInUnfinishedMath(state: EditorState): boolean {
  const { head, empty } = state.selection.main;
  const line = state.doc.lineAt(head);
  const from = Math.max(line.from, head - MAX_UNFINISHED_MATH_LENGTH);
  return (
    empty &&
    (head === line.to || state.sliceDoc(head, head + 1) === '$') &&
    UNFINISHED_MATH.test(state.sliceDoc(from, head)) &&
    !isInLiteralBlock(state)
  );
}

function getContext(state: EditorState): FormatState['context'] {
  const selection = state.selection.main;
  if (findEnclosingNode(state, selection, ['InlineMath', 'BlockMath'])) {
    return 'math';
  }
  if (findTableNode(state, state.doc.lineAt(selection.head))) {
    return 'table';
  }
  return isInUnfinishedMath(state) ? 'math' : 'text';
}

/** Reads the first selected line only, so that a selection of any size costs the same. */
function getToggleFlags(state: EditorState): CommandFlags {
  const prefix = parseLinePrefix(state.doc.lineAt(state.selection.main.from));
  const headingLevel = getHeadingLevel(state, prefix);
  const listKind = getListKind(prefix);
  const cell = findTableNode(state, prefix.line) && findCell(state);
  return {
    toggleBold: isStyleActive(state, BOLD),
    toggleItalic: isStyleActive(state, ITALIC),
    toggleStrikethrough: isStyleActive(state, STRIKETHROUGH),
    toggleCode: isStyleActive(state, CODE),
    toggleLink: findSelectedLink(state) !== null,
    toggleHeading1: headingLevel === 1,
    toggleHeading2: headingLevel === 2,
    toggleHeading3: headingLevel === 3,
    toggleHeading4: headingLevel === 4,
    toggleHeading5: headingLevel === 5,
    toggleHeading6: headingLevel === 6,
    toggleBulletList: listKind === 'bullet',
    toggleNumberedList: listKind === 'numbered',
    toggleTaskList: listKind === 'task',
    toggleQuote: prefix.quote !== '',
    alignLeft: cell?.alignment === 'left',
    alignCenter: cell?.alignment === 'center',
    alignRight: cell?.alignment === 'right',
  };
}

export function getFormatState(state: EditorState): FormatState {
  const toggleFlags = getToggleFlags(state);
  const isLiteral = isInLiteralBlock(state);
  const isIndentFixed = !canChangeIndent(state);
  return {
    context: getContext(state),
    activeCommands: isLiteral ? [] : listFlaggedCommands(toggleFlags),
    disabledCommands: [
      ...(isLiteral ? (Object.keys(toggleFlags) as EditorCommand[]) : []),
      ...listFlaggedCommands({
        insertFootnote: isLiteral,
        indentLines: isIndentFixed,
        outdentLines: isIndentFixed,
        undo: undoDepth(state) === 0,
        redo: redoDepth(state) === 0,
      }),
    ],
  };
}
