import type { ChangeSet } from '@codemirror/state';
import type { TextChange } from '../../src/text/textChange';

export function listChanges(changeSet: ChangeSet): TextChange[] {
  const changes: TextChange[] = [];
  changeSet.iterChanges((from, to, _newFrom, _newTo, inserted) =>
    changes.push({ from, to, insert: inserted.toString() }),
  );
  return changes;
}
