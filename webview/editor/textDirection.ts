import { RangeSetBuilder, type Extension } from '@codemirror/state';
import { Decoration, EditorView, type DecorationSet } from '@codemirror/view';
import { findTouchingNode } from './markdown/syntaxContext';
import { createDecorationPlugin } from './rich/updatePolicy';

// `dir="auto"` would take the "x" of a checked task for the first letter.
const RIGHT_TO_LEFT_START =
  /^(?:\[[xX]\]|\P{L}){0,200}(?=\p{L})[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/u;
const LEFT_TO_RIGHT_BLOCKS = ['Table', 'FencedCode', 'CodeBlock', 'BlockMath'];

const rightToLeftLine = Decoration.line({ attributes: { dir: 'rtl' } });

function markRightToLeftLines({ state, viewport }: EditorView): DecorationSet {
  const builder = new RangeSetBuilder<Decoration>();
  for (let offset = viewport.from; offset <= viewport.to;) {
    const { from, to, text } = state.doc.lineAt(offset);
    if (
      RIGHT_TO_LEFT_START.test(text) &&
      !findTouchingNode(state, to, LEFT_TO_RIGHT_BLOCKS)
    ) {
      builder.add(from, from, rightToLeftLine);
    }
    offset = to + 1;
  }
  return builder.finish();
}

/** Gives each line the direction of its first letter. */
export const textDirection: Extension = [
  EditorView.perLineTextDirection.of(true),
  createDecorationPlugin(markRightToLeftLines),
];
