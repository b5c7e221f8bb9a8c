import type { TextChange } from '../../../src/text/textChange';
import { getLineOffset } from '../../shared/lines';

const TEXT_BEFORE_TASK_STATE = /^[^\n]*?\[(?=[ xX]\])/;

/** Returns the change that sets the task on `line`, or null if that line has no task marker. */
export function createTaskChange(
  text: string,
  line: number,
  isChecked: boolean,
): TextChange | null {
  const lineOffset = getLineOffset(text, line);
  const prefix = TEXT_BEFORE_TASK_STATE.exec(text.slice(lineOffset))?.[0];
  if (!prefix) {
    return null;
  }
  const from = lineOffset + prefix.length;
  return { from, to: from + 1, insert: isChecked ? 'x' : ' ' };
}
