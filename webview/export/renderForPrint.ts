import type { ExportHostApi, ExportSource } from '../../src/bridge/exportApi';
import { lightPalette } from '../../src/theme/palette';
import { renderWholeDocument } from '../renderer/renderWholeDocument';
import { resolveLinks } from './resolveLinks';

/** Resolves to the finished document, detached. It does not depend on the export options. */
export async function renderForPrint(
  { title, text, tableSorts }: ExportSource,
  readImage: ExportHostApi['readImage'],
): Promise<HTMLElement> {
  const element = document.createElement('div');
  await renderWholeDocument(element, {
    text,
    tableSorts,
    palette: lightPalette,
    readImage,
  });
  for (const section of element.querySelectorAll('details')) {
    // Of the sections that share a name, only one can be open.
    section.removeAttribute('name');
    section.open = true;
  }
  // This hidden copy of each formula would be selected and found with the visible one.
  for (const mathMl of element.querySelectorAll('.katex-mathml')) {
    mathMl.remove();
  }
  resolveLinks(element, title);
  return element;
}
