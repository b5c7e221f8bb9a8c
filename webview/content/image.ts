import type { ImageResult, LinkReference } from '../../src/bridge/pageApi';
import { createNotice } from './notice';
import { StringCache } from './StringCache';

const MAX_CACHE_LENGTH = 48_000_000;
const MAX_PATH_LENGTH = 200;

export interface ImageDescription {
  reference: LinkReference;
  alt: string;
  /** The values of the HTML attributes. */
  title?: string | null;
  width?: string | null;
  height?: string | null;
}

/**
 * Fills `element` with the image as a data URL, or with a placeholder that gives its path.
 * A recently read image is there before this returns. Resolves when its size is known.
 */
export type ImageRenderer = (
  element: HTMLElement,
  description: ImageDescription,
) => Promise<void>;

function createPlaceholder(target: string, reason: string): HTMLElement {
  const path =
    target.length > MAX_PATH_LENGTH
      ? `${target.slice(0, MAX_PATH_LENGTH)}…`
      : target;
  try {
    return createNotice('image', reason, decodeURI(path));
  } catch {
    // A name such as "100%.png" is not an escape sequence.
    return createNotice('image', reason, path);
  }
}

function showImage(
  element: HTMLElement,
  url: string,
  { reference, alt, title, width, height }: ImageDescription,
): Promise<void> {
  const image = Object.assign(new Image(), { src: url, alt });
  for (const [name, value] of Object.entries({ title, width, height })) {
    if (value) {
      image.setAttribute(name, value);
    }
  }
  element.replaceChildren(image);
  return new Promise(resolve => {
    image.onload = () => resolve();
    image.onerror = () => {
      image.replaceWith(
        createPlaceholder(reference.target, "Couldn't show this image"),
      );
      resolve();
    };
  });
}

/** Create one for each opened document: it caches images by their relative paths. */
export function createImageRenderer(
  readImage: (reference: LinkReference) => Promise<ImageResult>,
): ImageRenderer {
  const urlCache = new StringCache(MAX_CACHE_LENGTH);

  return async (element, description) => {
    const { syntax, target } = description.reference;
    const cacheKey = `${syntax}:${target}`;
    element.classList.add('image');

    let url = /^data:image\//i.test(target) ? target : urlCache.get(cacheKey);
    if (!url) {
      const result = await readImage({ syntax, target });
      if ('failure' in result) {
        element.replaceChildren(createPlaceholder(target, result.failure));
        return;
      }
      url = `data:${result.mimeType};base64,${result.base64}`;
      urlCache.set(cacheKey, url);
    }
    await showImage(element, url, description);
  };
}
