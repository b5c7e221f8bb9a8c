import {
  autocompletion,
  CompletionContext,
  completionStatus,
  insertCompletionText,
  startCompletion,
  type Completion,
  type CompletionResult,
} from '@codemirror/autocomplete';
import type { Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import type { EditorHostApi } from '../../../src/bridge/editorApi';
import { findTouchingNode } from '../markdown/syntaxContext';

const OPEN_WIKI_LINK = /\[\[[^[\]|#]*$/;
const PARTIAL_TARGET = /^[^[\]|#]*$/;
const REST_OF_LINK = /^[^[\]|#\\]*([^[\]]*)\]\]/;
const LITERAL_NODES = [
  'InlineCode',
  'FencedCode',
  'CodeBlock',
  'InlineMath',
  'BlockMath',
];

/** Closes a new link. In an existing one it replaces the target, and keeps the heading and the label. */
function applySuggestion(
  view: EditorView,
  { label }: Completion,
  from: number,
  to: number,
): void {
  const { state } = view;
  const [rest = '', suffix = ''] =
    REST_OF_LINK.exec(state.sliceDoc(to, state.doc.lineAt(to).to)) ?? [];
  view.dispatch(
    insertCompletionText(state, `${label}${suffix}]]`, from, to + rest.length),
  );
}

/** `activateOnTyping` would cost a query and a second transaction for every keystroke. */
const completionTrigger = EditorView.updateListener.of(
  ({ view, state, transactions }) => {
    if (
      transactions.some(transaction => transaction.isUserEvent('input.type')) &&
      completionStatus(state) === null &&
      new CompletionContext(
        state,
        state.selection.main.head,
        false,
      ).matchBefore(OPEN_WIKI_LINK)
    ) {
      startCompletion(view);
    }
  },
);

/** Suggests note names after `[[`. */
export function createNoteCompletion(
  listNoteSuggestions: EditorHostApi['listNoteSuggestions'],
): Extension {
  async function suggestNotes(
    context: CompletionContext,
  ): Promise<CompletionResult | null> {
    const match = context.matchBefore(OPEN_WIKI_LINK);
    if (!match || findTouchingNode(context.state, context.pos, LITERAL_NODES)) {
      return null;
    }
    const suggestions = await listNoteSuggestions();
    return {
      from: match.from + '[['.length,
      validFor: PARTIAL_TARGET,
      options: suggestions.map(({ target, location }) => ({
        // Keyboards type composed accents, whichever form the file name has.
        label: target.normalize('NFC'),
        detail: location,
        apply: applySuggestion,
      })),
    };
  }

  return [
    completionTrigger,
    autocompletion({
      override: [suggestNotes],
      activateOnTyping: false,
      icons: false,
    }),
  ];
}
