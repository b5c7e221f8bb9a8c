import type { EditorState } from '@codemirror/state';
import type { EditorView } from '@codemirror/view';
import { RenderedWidget } from './RenderedWidget';

const REDRAW_DELAY_MS = 300;

const redrawTimers = new WeakMap<HTMLElement, number>();

/** The result under a raw block. While its source is being typed, the last result stays. */
export class BlockPreviewWidget extends RenderedWidget {
  constructor(
    source: string,
    private readonly hasCaret: boolean,
    renderContent: (element: HTMLElement) => Promise<void>,
  ) {
    super('cm-blockPreview', source, renderContent);
  }

  /** Returns the end of the source. Text typed after the closing delimiter would reopen the block. */
  protected override getCaretOffset(
    { doc }: EditorState,
    widgetOffset: number,
  ): number {
    const { from, text } = doc.lineAt(widgetOffset);
    const isDelimiterLine = /^[\s>]*[$`~]+\s*$/.test(text);
    return isDelimiterLine
      ? from - 1
      : from + text.replace(/\$\$\s*$/, '').length;
  }

  override updateDOM(element: HTMLElement, view: EditorView): boolean {
    // CodeMirror also offers the element of another block that has left the viewport.
    if (!this.hasCaret) {
      return false;
    }
    window.clearTimeout(redrawTimers.get(element));
    const timer = window.setTimeout(() => {
      const content = document.createElement('span');
      void this.renderContent(content).then(() => {
        if (redrawTimers.get(element) === timer) {
          element.replaceChildren(content);
          view.requestMeasure();
        }
      });
    }, REDRAW_DELAY_MS);
    redrawTimers.set(element, timer);
    return true;
  }
}
