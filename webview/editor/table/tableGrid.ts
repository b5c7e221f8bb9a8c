import { Prec, type Extension } from '@codemirror/state';
import { activeCell } from './activeCell';
import { caretRules } from './caretRules';
import { compositionRepair } from './compositionRepair';
import { editRules } from './editRules';
import { exitButton } from './exitButton';
import { gridView } from './gridView';
import { inputPreparation } from './inputPreparation';
import { isGridEnabled } from './replacementRepair';
import { scrollRestoration } from './scrollRestoration';
import { tableKeymap } from './tableKeymap';
import './table.css';

/** Rich mode's editable tables. */
export const tableGrid: Extension = [
  // The highest precedence nests innermost, so a hidden backslash does not split a code span.
  Prec.highest(gridView),
  isGridEnabled.of(true),
  activeCell,
  scrollRestoration,
  exitButton,
  tableKeymap,
  inputPreparation,
  compositionRepair,
  // Transaction filters run last to first, so the caret is placed after an edit is rewritten.
  caretRules,
  editRules,
];
