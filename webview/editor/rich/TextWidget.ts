import { WidgetType } from '@codemirror/view';
import { createElement } from '../../content/createElement';

export class TextWidget extends WidgetType {
  constructor(
    readonly className: string,
    readonly text: string,
  ) {
    super();
  }

  override eq(other: TextWidget): boolean {
    return other.className === this.className && other.text === this.text;
  }

  toDOM(): HTMLElement {
    return createElement('span', this.className, this.text);
  }

  override ignoreEvent(): boolean {
    return false;
  }
}
