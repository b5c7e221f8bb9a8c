import { createElement } from './createElement';
import { loadLibrary } from './loadLibrary';
import { createNotice } from './notice';

const ERROR_TITLE = "Couldn't show this formula";
/** In em. Bounds `\rule` and similar commands. */
const MAX_ELEMENT_SIZE = 50;

/** Fills `element` with a formula or its error. Once KaTeX has loaded, it does so before returning. */
export async function renderMath(
  element: HTMLElement,
  source: string,
  isDisplay: boolean,
): Promise<void> {
  element.classList.add(isDisplay ? 'math-display' : 'math-inline');
  const katex = window.katexLibrary ?? (await loadLibrary('katexLibrary'));
  try {
    katex.render(source, element, {
      displayMode: isDisplay,
      strict: false,
      maxSize: MAX_ELEMENT_SIZE,
    });
  } catch (error) {
    const reason =
      error instanceof katex.ParseError
        ? error.rawMessage
        : 'It is too complex';
    element.replaceChildren(
      isDisplay
        ? createNotice('error', ERROR_TITLE, reason)
        : createElement('span', 'inline-error', `${ERROR_TITLE}: ${reason}`),
    );
  }
}
