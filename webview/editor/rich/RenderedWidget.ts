import type { EditorState } from '@codemirror/state';
import { WidgetType, type EditorView } from '@codemirror/view';
import { createElement } from '../../content/createElement';

/** Shows rendered content for `source`. A tap on it puts the caret at that source. */
export class RenderedWidget extends WidgetType {
  constructor(
    readonly className: string,
    readonly source: string,
    protected readonly renderContent: (element: HTMLElement) => Promise<void>,
  ) {
    super();
  }

  override eq(other: RenderedWidget): boolean {
    return other.className === this.className && other.source === this.source;
  }

  protected getCaretOffset(_state: EditorState, widgetOffset: number): number {
    return widgetOffset;
  }

  toDOM(view: EditorView): HTMLElement {
    const content = document.createElement('span');
    const element = createElement('span', this.className, content);
    void this.renderContent(content).then(() => view.requestMeasure());
    // The browser would move its selection into the widget, where typed text is discarded.
    element.addEventListener('mousedown', event => event.preventDefault());
    element.addEventListener('click', event => {
      // A link inside a diagram must not navigate the page.
      event.preventDefault();
      view.dispatch({
        selection: {
          anchor: this.getCaretOffset(view.state, view.posAtDOM(element)),
        },
        userEvent: 'select.pointer',
      });
      view.focus();
    });
    return element;
  }
}
