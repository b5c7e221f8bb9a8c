import { USER_ID_PREFIX } from '../model/anchors';
import type { DocumentView } from './DocumentView';
import { markSectionToggled } from './interactionState';

function findAnchorElement(
  view: DocumentView,
  anchor: string,
  line: number,
): Element | undefined {
  const chunk = view
    .renderLine(line)
    ?.listRenderedChunks()
    .findLast(candidate => candidate.line <= line);
  if (!chunk) {
    return undefined;
  }
  const expectedIds = [anchor, USER_ID_PREFIX + anchor];
  return (
    [...chunk.element.querySelectorAll('[id], [name]')].find(element =>
      expectedIds.includes(element.getAttribute('name') ?? element.id),
    ) ??
    chunk.element.querySelector(`[data-line="${line - chunk.line}"]`) ??
    undefined
  );
}

/** Renders the target of `anchor` at `line`, opens the sections around it and returns its top. */
export function revealAnchor(
  view: DocumentView,
  anchor: string,
  line: number,
): number {
  const element = findAnchorElement(view, anchor, line);
  if (!element) {
    return view.getLineTop(line);
  }
  let section: HTMLDetailsElement | null;
  while ((section = element.closest('details:not([open])'))) {
    section.open = true;
    markSectionToggled(section);
  }
  return element.getBoundingClientRect().top;
}
