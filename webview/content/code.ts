import { loadLibrary } from './loadLibrary';

/** Longer code stays plain, because highlighting it would block the page. */
const MAX_HIGHLIGHTED_LENGTH = 100_000;

/**
 * Fills `element` with `code`, in nested `hljs-*` spans if `language` is known.
 * Once highlight.js has loaded, it does so before returning.
 */
export async function renderCode(
  element: HTMLElement,
  code: string,
  language: string,
): Promise<void> {
  element.textContent = code;
  if (!language || code.length > MAX_HIGHLIGHTED_LENGTH) {
    return;
  }
  const highlighter =
    window.highlightLibrary ?? (await loadLibrary('highlightLibrary'));
  if (highlighter.getLanguage(language)) {
    element.innerHTML = highlighter.highlight(code, { language }).value;
  }
}
