import type { Transaction } from '@codemirror/state';
import type { TextChange } from '../../../src/text/textChange';
import { listChanges } from '../listChanges';

/** Returns undefined unless `transaction` changes exactly one range. */
export function getSingleChange(
  transaction: Transaction,
): TextChange | undefined {
  const changes = listChanges(transaction.changes);
  return changes.length === 1 ? changes[0] : undefined;
}
