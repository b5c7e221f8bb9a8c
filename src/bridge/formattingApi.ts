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

export type EditorCommand = TableCommand;

export interface FormatState {
  context: 'text' | 'table' | 'math';
  activeCommands: EditorCommand[];
}

/** The toolbar's calls on the editor page. */
export interface FormattingApi {
  runCommand: (command: EditorCommand) => void;
}

export interface FormattingHostApi {
  reportFormatState: (state: FormatState) => void;
}
