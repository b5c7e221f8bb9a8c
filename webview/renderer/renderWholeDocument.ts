import GithubSlugger from 'github-slugger';
import pLimit from 'p-limit';
import type { PageHostApi } from '../../src/bridge/pageApi';
import type { TableSortState } from '../../src/bridge/rendererApi';
import type { Palette } from '../../src/theme/palette';
import { createImageRenderer } from '../content/image';
import { listEmbedElements, renderEmbed } from './dom/embeds';
import { renderChunk } from './dom/renderChunk';
import { USER_ID_PREFIX } from './model/anchors';
import { EMPTY_MODEL, listChunks, updateModel } from './model/documentModel';

/** Bounds how many images cross the bridge at once. */
const MAX_CONCURRENT_EMBEDS = 4;

interface WholeDocumentOptions {
  text: string;
  tableSorts: TableSortState[];
  palette: Palette;
  readImage: PageHostApi['readImage'];
}

/**
 * Renders all of `text` into `element`, for styles/document.css, and resolves once every image,
 * formula, diagram and code block is finished. The id of a heading or of a raw HTML element
 * is `USER_ID_PREFIX` plus its anchor.
 */
export async function renderWholeDocument(
  element: HTMLElement,
  { text, tableSorts, palette, readImage }: WholeDocumentOptions,
): Promise<void> {
  element.classList.add('document');
  for (const [role, color] of Object.entries(palette)) {
    element.style.setProperty(`--${role}`, color);
  }
  element.replaceChildren();
  for (const chunk of listChunks(updateModel(EMPTY_MODEL, text), tableSorts)) {
    element.append(renderChunk(chunk));
  }

  const slugger = new GithubSlugger();
  for (const heading of element.querySelectorAll('h1, h2, h3, h4, h5, h6')) {
    const slug = slugger.slug(heading.textContent.normalize());
    heading.id ||= USER_ID_PREFIX + slug;
  }

  const renderImage = createImageRenderer(readImage);
  await pLimit(MAX_CONCURRENT_EMBEDS).map(
    listEmbedElements(element),
    async embedElement => {
      await renderEmbed(embedElement, renderImage);
      delete embedElement.dataset.embed;
    },
  );
}
