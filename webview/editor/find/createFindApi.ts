import { isolateHistory } from '@codemirror/commands';
import { ChangeSet, EditorSelection } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import type { FindApi, FindDirection } from '../../../src/bridge/findApi';
import type { TextChange } from '../../../src/text/textChange';
import { listReplacementRepairs } from '../table/replacementRepair';
import { getMatchIndex, hasCurrentMatch, setMatchIndex } from './findState';
import { MatchIndex } from './MatchIndex';
import type { Match } from './matchPattern';

const MAX_SUGGESTED_QUERY_LENGTH = 200;

/**
 * Joins the matches of a line into one change, which makes a frequent query several times cheaper.
 * No change spans a line break or a pipe: the file's own terminator or a cell's range would be lost.
 */
function listLineChanges(
  text: string,
  matches: Match[],
  replacement: string,
): TextChange[] {
  const changes: TextChange[] = [];
  for (const { from, to } of matches) {
    const previous = changes.at(-1);
    const gap = text.slice(previous?.to, from);
    if (previous && !/[\n|]/.test(gap)) {
      previous.insert += gap + replacement;
      previous.to = to;
    } else {
      changes.push({ from, to, insert: replacement });
    }
  }
  return changes;
}

// Transactions here skip the filters: a table's would move the selection off a match, or refuse to replace a border.
export function createFindApi(
  view: Pick<EditorView, 'state' | 'dispatch'>,
): FindApi {
  /** Selects the first match from `offset` on, or the last one before it. */
  function selectMatchFrom(offset: number, direction: FindDirection): void {
    const { doc } = view.state;
    const index = getMatchIndex(view.state);
    const matchCount = index?.countMatches(doc) ?? 0;
    if (!index || matchCount === 0) {
      return;
    }
    const step = direction === 'next' ? 0 : matchCount - 1;
    const match = index.getMatch(
      doc,
      (index.countMatchesBefore(doc, offset) + step) % matchCount,
    );
    if (match) {
      const range = EditorSelection.range(match.from, match.to);
      view.dispatch({
        selection: range,
        effects: EditorView.scrollIntoView(range, { y: 'center' }),
        userEvent: 'select.search',
        filter: false,
      });
    }
  }

  function replaceMatches(matches: Match[], replacement: string): void {
    const { state } = view;
    const replacements = state.changes(
      listLineChanges(state.doc.toString(), matches, replacement),
    );
    const repairs = listReplacementRepairs(
      state,
      matches,
      replacement,
      replacements,
    );
    const changes = replacements.compose(
      ChangeSet.of(repairs, replacements.newLength),
    );
    view.dispatch({
      changes,
      selection: { anchor: changes.mapPos(state.selection.main.to) },
      annotations: isolateHistory.of('full'),
      userEvent: 'input.replace',
      filter: false,
    });
  }

  return {
    getSuggestedQuery: () => {
      const { from, to } = view.state.selection.main;
      const isSuitable =
        to - from <= MAX_SUGGESTED_QUERY_LENGTH &&
        to <= view.state.doc.lineAt(from).to;
      return isSuitable ? view.state.sliceDoc(from, to) : '';
    },
    setFindQuery: query => {
      const { from } = view.state.selection.main;
      const isMatchOutdated = query !== null && hasCurrentMatch(view.state);
      view.dispatch({
        effects: setMatchIndex.of(query && new MatchIndex(query)),
        selection: isMatchOutdated ? { anchor: from } : undefined,
      });
      selectMatchFrom(from, 'next');
    },
    selectMatch: direction => {
      const { from, to } = view.state.selection.main;
      const isSkipping = direction === 'next' && hasCurrentMatch(view.state);
      selectMatchFrom(isSkipping ? to : from, direction);
    },
    replaceMatch: replacement => {
      const { from, to } = view.state.selection.main;
      if (hasCurrentMatch(view.state)) {
        replaceMatches([{ from, to }], replacement);
        selectMatchFrom(view.state.selection.main.head, 'next');
      } else {
        selectMatchFrom(from, 'next');
      }
    },
    replaceAllMatches: replacement => {
      const { doc } = view.state;
      const matches =
        getMatchIndex(view.state)?.listMatches(doc, 0, doc.length) ?? [];
      replaceMatches(matches, replacement);
      return matches.length;
    },
  };
}
