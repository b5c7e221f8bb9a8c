import { StateField, type Extension } from '@codemirror/state';
import {
  EditorView,
  keymap,
  showTooltip,
  type Tooltip,
} from '@codemirror/view';
import type { LinkReference, PageHostApi } from '../../../src/bridge/pageApi';
import { createElement } from '../../content/createElement';
import { getRevealedOffset } from '../rich/revealedOffset';
import { linkDefinitions } from './linkDefinitions';
import { findLinkReference } from './readLink';

type OpenLink = PageHostApi['openLink'];

function createOpenButton(
  reference: LinkReference,
  openLink: OpenLink,
): HTMLElement {
  const button = createElement(
    'button',
    'cm-openLink',
    createElement('span', 'cm-openLink-action', 'Open'),
    ' ',
    createElement(
      'span',
      'cm-openLink-target',
      reference.target.replace(/^(https?:\/\/|mailto:)/, ''),
    ),
  );
  // Keeps the focus, and with it the soft keyboard, in the editor.
  button.addEventListener('mousedown', event => event.preventDefault());
  button.addEventListener('click', () => openLink(reference));
  return button;
}

/** The button appears when the caret is moved into a link, and stays out of the way while typing. */
function createLinkTooltip(openLink: OpenLink): Extension {
  return StateField.define<Tooltip | null>({
    create: () => null,
    update(tooltip, { state, startState, docChanged }) {
      const offset = getRevealedOffset(state);
      const { head, empty } = state.selection.main;
      if (docChanged || !empty || offset !== head) {
        return null;
      }
      if (offset === getRevealedOffset(startState)) {
        return tooltip;
      }
      const reference = findLinkReference(state, head);
      return reference?.target
        ? {
            pos: head,
            create: () => ({
              dom: createOpenButton(reference, openLink),
              // Clears the caret's drag handle on Android.
              offset: { x: -24, y: 24 },
            }),
          }
        : null;
    },
    provide: field => showTooltip.from(field),
  });
}

/** Opens a link by rich mode's button, by Alt+Enter, or by a click with Cmd or Ctrl. */
export function createLinkOpener(openLink: OpenLink): Extension {
  function openLinkAt(view: EditorView, offset: number | null): boolean {
    const reference =
      offset === null ? null : findLinkReference(view.state, offset);
    if (reference) {
      openLink(reference);
    }
    return reference !== null;
  }

  return [
    linkDefinitions,
    createLinkTooltip(openLink),
    keymap.of([
      {
        key: 'Alt-Enter',
        run: view => openLinkAt(view, view.state.selection.main.head),
      },
    ]),
    EditorView.domEventHandlers({
      mousedown: (event, view) =>
        (event.metaKey || event.ctrlKey) &&
        openLinkAt(view, view.posAtCoords(event)),
    }),
  ];
}
