import { isolateHistory } from '@codemirror/commands';
import { WidgetType, type EditorView } from '@codemirror/view';
import { createElement } from '../../../content/createElement';

function toggleTask(view: EditorView, lineOffset: number): void {
  const line = view.state.doc.lineAt(lineOffset);
  const stateIndex = line.text.search(/\[[ xX]\]/) + 1;
  const from = line.from + stateIndex;
  view.dispatch({
    changes: {
      from,
      to: from + 1,
      insert: line.text[stateIndex] === ' ' ? 'x' : ' ',
    },
    annotations: isolateHistory.of('full'),
  });
}

export class CheckboxWidget extends WidgetType {
  readonly isChecked: boolean;

  constructor(taskMarker: string) {
    super();
    this.isChecked = taskMarker !== '[ ]';
  }

  override eq(other: CheckboxWidget): boolean {
    return other.isChecked === this.isChecked;
  }

  toDOM(view: EditorView): HTMLElement {
    const checkbox = createElement('span', 'cm-listMarker cm-checkbox');
    checkbox.setAttribute('role', 'checkbox');
    checkbox.setAttribute('aria-label', 'Done');
    checkbox.setAttribute('aria-checked', String(this.isChecked));
    // A tap neither moves the caret nor opens the soft keyboard.
    checkbox.addEventListener('mousedown', event => event.preventDefault());
    checkbox.addEventListener('click', () =>
      toggleTask(view, view.posAtDOM(checkbox)),
    );
    return checkbox;
  }
}
