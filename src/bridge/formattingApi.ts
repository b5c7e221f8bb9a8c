export const TABLE_COMMANDS = [
  'insertRowAbove',
  'insertRowBelow',
  'insertColumnBefore',
  'insertColumnAfter',
  'deleteRow',
  'deleteColumn',
  'deleteTable',
  'alignLeft',
  'alignCenter',
  'alignRight',
  'selectNextCell',
  'exitTable',
] as const;

export type TableCommand = (typeof TABLE_COMMANDS)[number];

type HeadingLevel = 1 | 2 | 3 | 4 | 5 | 6;

export type EditorCommand =
  | 'toggleBold'
  | 'toggleItalic'
  | 'toggleStrikethrough'
  | 'toggleCode'
  | 'toggleLink'
  | `toggleHeading${HeadingLevel}`
  | 'toggleBulletList'
  | 'toggleNumberedList'
  | 'toggleTaskList'
  | 'toggleQuote'
  | 'indentLines'
  | 'outdentLines'
  | 'insertTable'
  | 'insertCodeBlock'
  | 'insertMath'
  | 'insertDiagram'
  | 'insertFootnote'
  | 'insertRule'
  | 'undo'
  | 'redo'
  | TableCommand;

/** What the toolbar shows for the current selection. */
export interface FormatState {
  context: 'text' | 'table' | 'math';
  activeCommands: EditorCommand[];
  disabledCommands: EditorCommand[];
}

/** The toolbar's calls on the editor page. */
export interface FormattingApi {
  runCommand: (command: EditorCommand) => void;
  /** Replaces the selection, as typing `text` would. */
  typeText: (text: string) => void;
}

export interface FormattingHostApi {
  /** Called for a loaded document, and then only when the state changes. */
  reportFormatState: (state: FormatState) => void;
}
