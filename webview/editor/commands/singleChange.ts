import type { Transaction } from '@codemirror/state';
import type { TextChange } from '../../../src/text/textChange';

/** Returns undefined unless `transaction` changes exactly one range. */
export function getSingleChange(
  transaction: Transaction,
): TextChange | undefined {
  const changes: TextChange[] = [];
  transaction.changes.iterChanges((from, to, _newFrom, _newTo, inserted) =>
    changes.push({ from, to, insert: inserted.toString() }),
  );
  return changes.length === 1 ? changes[0] : undefined;
}
