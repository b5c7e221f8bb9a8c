import { StateEffect, StateField, type Extension } from '@codemirror/state';
import { Decoration, EditorView, type DecorationSet } from '@codemirror/view';
import type { LineRange } from '../../src/bridge/editorApi';
import { clampNumber } from '../../src/utils/clampNumber';

const markEffect = StateEffect.define<DecorationSet>();
const mark = Decoration.mark({ class: 'cm-markedRange' });

/** Shows the range of `markRange` until the caret moves or the text changes. */
export const markedRange: Extension = StateField.define<DecorationSet>({
  create: () => Decoration.none,
  update: (decorations, { effects, docChanged, selection }) =>
    effects.find(effect => effect.is(markEffect))?.value ??
    (docChanged || selection ? Decoration.none : decorations),
  provide: field => EditorView.decorations.from(field),
});

export function markRange(view: EditorView, range: LineRange): void {
  const { doc } = view.state;
  const line = doc.line(clampNumber(range.line, 1, doc.lines));
  const from = Math.min(line.from + range.from, line.to);
  const to = Math.min(line.from + range.to, line.to);
  view.dispatch({
    // A caret, because the next key would replace a selected match.
    selection: { anchor: to },
    effects: [
      markEffect.of(Decoration.set(from < to ? mark.range(from, to) : [])),
      EditorView.scrollIntoView(to, { y: 'center' }),
    ],
  });
}
