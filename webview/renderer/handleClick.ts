import type { LinkReference } from '../../src/bridge/pageApi';
import { parseLocalTarget } from '../../src/links/linkTarget';
import type { Preview } from './Preview';
import { markSectionToggled } from './view/interactionState';

type LinkOpener = (reference: LinkReference) => void;

function followLink(
  preview: Preview,
  link: Element,
  openLink: LinkOpener,
): void {
  const wikiTarget = link.getAttribute('data-wiki-target');
  const reference: LinkReference = wikiTarget
    ? { syntax: 'wiki', target: wikiTarget }
    : { syntax: 'markdown', target: link.getAttribute('href') ?? '' };
  if (reference.target.startsWith('#')) {
    preview.jumpToAnchor(parseLocalTarget(reference)?.anchor ?? '');
  } else if (reference.target) {
    openLink(reference);
  }
}

async function toggleTask(
  preview: Preview,
  checkbox: HTMLInputElement,
): Promise<void> {
  const chunkLine = preview.view.findSourceLine(checkbox);
  const isAccepted =
    chunkLine !== undefined &&
    (await preview.setTaskState(
      chunkLine + Number(checkbox.dataset.taskLine),
      checkbox.checked,
    ));
  if (!isAccepted) {
    checkbox.checked = checkbox.defaultChecked;
  }
}

function sortByHeader(preview: Preview, header: HTMLTableCellElement): void {
  const chunkLine = preview.view.findSourceLine(header);
  if (chunkLine !== undefined) {
    const tableLine = chunkLine + Number(header.closest('table')?.dataset.line);
    preview.cycleTableSort(tableLine, header.cellIndex);
  }
}

export function handleClick(
  preview: Preview,
  target: Element,
  openLink: LinkOpener,
): void {
  const link = target.closest('a[href]');
  const header = target.closest('th');
  const section = target.closest('summary')?.closest('details');
  if (target instanceof HTMLInputElement && target.dataset.taskLine) {
    void toggleTask(preview, target);
  } else if (link) {
    followLink(preview, link, openLink);
  } else if (header?.querySelector(':scope > .sort-button')) {
    sortByHeader(preview, header);
  } else if (section) {
    markSectionToggled(section);
  }
}
