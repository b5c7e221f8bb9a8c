import { syntaxTree } from '@codemirror/language';
import {
  StateEffect,
  StateField,
  type EditorState,
  type Extension,
  type Range,
} from '@codemirror/state';
import {
  Decoration,
  EditorView,
  ViewPlugin,
  type DecorationSet,
} from '@codemirror/view';
import type { SyntaxNode } from '@lezer/common';
import { renderCode } from '../../content/code';
import { getCodeLanguage } from './constructs/codeBlock';
import { shouldRebuildDecorations } from './updatePolicy';

// highlight.js reads a whole block at once, which is too slow for each keystroke.
const HIGHLIGHT_INTERVAL_MS = 100;

const highlightEffect = StateEffect.define<DecorationSet>();

const highlightField = StateField.define<DecorationSet>({
  create: () => Decoration.none,
  update: (decorations, { effects, changes }) =>
    effects.find(effect => effect.is(highlightEffect))?.value ??
    decorations.map(changes),
  provide: field => EditorView.decorations.from(field),
});

function listCodeBlocks({ state, viewport }: EditorView): SyntaxNode[] {
  const blocks: SyntaxNode[] = [];
  syntaxTree(state).iterate({
    ...viewport,
    enter(cursor) {
      if (
        cursor.name === 'FencedCode' &&
        getCodeLanguage(state, cursor.node) !== 'mermaid'
      ) {
        blocks.push(cursor.node);
      }
      return cursor.type.is('BlockContext');
    },
  });
  return blocks;
}

async function highlightBlock(
  state: EditorState,
  block: SyntaxNode,
): Promise<Range<Decoration>[]> {
  const pieces = block.getChildren('CodeText');
  let offset = pieces[0]?.from ?? 0;
  // Spaces replace the syntax of an enclosing quote or list, so that offsets carry over.
  const code = pieces.reduce(
    (text, { from, to }) =>
      text.padEnd(from - offset) + state.sliceDoc(from, to),
    '',
  );
  const root = document.createElement('code');
  await renderCode(root, code, getCodeLanguage(state, block));

  const ranges: Range<Decoration>[] = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { length, parentElement } = walker.currentNode as Text;
    if (parentElement?.className) {
      ranges.push(
        Decoration.mark({ class: parentElement.className }).range(
          offset,
          offset + length,
        ),
      );
    }
    offset += length;
  }
  return ranges;
}

const highlighter = ViewPlugin.define(view => {
  let highlightedBlocks: SyntaxNode[] = [];
  let timer: number | undefined;

  async function highlightViewport(): Promise<void> {
    const { state } = view;
    const blocks = listCodeBlocks(view);
    // The parser reuses the tree of a block that has not changed.
    if (
      blocks.every(({ tree }) =>
        highlightedBlocks.some(block => block.tree === tree),
      )
    ) {
      return;
    }
    const ranges = await Promise.all(
      blocks.map(block => highlightBlock(state, block)),
    );
    if (view.state.doc === state.doc && !view.composing) {
      highlightedBlocks = blocks;
      view.dispatch({
        effects: highlightEffect.of(Decoration.set(ranges.flat(), true)),
      });
    }
  }

  function scheduleHighlight(delayMs: number): void {
    timer ??= window.setTimeout(() => {
      timer = undefined;
      void highlightViewport();
    }, delayMs);
  }

  scheduleHighlight(0);
  return {
    update(update) {
      if (shouldRebuildDecorations(update)) {
        scheduleHighlight(update.docChanged ? HIGHLIGHT_INTERVAL_MS : 0);
      }
    },
    destroy: () => window.clearTimeout(timer),
  };
});

export const codeHighlighting: Extension = [highlightField, highlighter];
