import { redo, undo } from '@codemirror/commands';
import type { StateCommand } from '@codemirror/state';
import type { EditorCommand } from '../../../src/bridge/formattingApi';
import { tableCommands } from '../table/tableCommands';
import {
  planHeadingToggle,
  planListToggle,
  planQuoteToggle,
} from './blockFormats';
import { createCommand } from './createCommand';
import { indentLines, outdentLines } from './indentation';
import {
  BOLD,
  CODE,
  ITALIC,
  planStyleToggle,
  STRIKETHROUGH,
} from './inlineStyles';
import {
  planCodeBlock,
  planDiagram,
  planFootnote,
  planMathBlock,
  planRule,
  planTable,
} from './insertions';
import { planLinkToggle } from './links';

export const editorCommands: Record<EditorCommand, StateCommand> = {
  toggleBold: createCommand(state => planStyleToggle(state, BOLD)),
  toggleItalic: createCommand(state => planStyleToggle(state, ITALIC)),
  toggleStrikethrough: createCommand(state =>
    planStyleToggle(state, STRIKETHROUGH),
  ),
  toggleCode: createCommand(state => planStyleToggle(state, CODE)),
  toggleLink: createCommand(planLinkToggle),
  toggleHeading1: createCommand(state => planHeadingToggle(state, 1)),
  toggleHeading2: createCommand(state => planHeadingToggle(state, 2)),
  toggleHeading3: createCommand(state => planHeadingToggle(state, 3)),
  toggleHeading4: createCommand(state => planHeadingToggle(state, 4)),
  toggleHeading5: createCommand(state => planHeadingToggle(state, 5)),
  toggleHeading6: createCommand(state => planHeadingToggle(state, 6)),
  toggleBulletList: createCommand(state => planListToggle(state, 'bullet')),
  toggleNumberedList: createCommand(state => planListToggle(state, 'numbered')),
  toggleTaskList: createCommand(state => planListToggle(state, 'task')),
  toggleQuote: createCommand(planQuoteToggle),
  indentLines,
  outdentLines,
  insertTable: createCommand(planTable),
  insertCodeBlock: createCommand(planCodeBlock),
  insertMath: createCommand(planMathBlock),
  insertDiagram: createCommand(planDiagram),
  insertFootnote: createCommand(planFootnote),
  insertRule: createCommand(planRule),
  undo,
  redo,
  ...tableCommands,
};
