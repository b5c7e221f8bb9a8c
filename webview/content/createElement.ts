export function createElement<TagName extends keyof HTMLElementTagNameMap>(
  tagName: TagName,
  className: string,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[TagName] {
  const element = document.createElement(tagName);
  element.className = className;
  element.append(...children);
  return element;
}
