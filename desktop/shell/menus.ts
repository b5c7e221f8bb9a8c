import type {
  ContextMenuParams,
  MenuItemConstructorOptions,
  WebContents,
} from 'electron';
import { SHORTCUTS, type Shortcut } from '../../src/shortcuts/shortcutTable';
import { EVENT_CHANNEL, type WindowEvent } from '../windowApi';

type MenuTemplate = MenuItemConstructorOptions[];

const SEPARATOR = { type: 'separator' } as const;

const CLIPBOARD_ITEMS: MenuTemplate = [
  { role: 'cut' },
  { role: 'copy' },
  { role: 'paste' },
  { role: 'selectAll' },
];

/**
 * Electron's undo and redo roles use the browser's history, where CodeMirror's
 * edits are missing. CodeMirror handles this event, and a text field does not.
 */
function runHistoryCommand(
  webContents: WebContents,
  command: 'Undo' | 'Redo',
): void {
  void webContents.focusedFrame?.executeJavaScript(`
    document.activeElement.dispatchEvent(
      new InputEvent('beforeinput', { inputType: 'history${command}', bubbles: true, cancelable: true }),
    ) && document.execCommand('${command}');
  `);
}

export function createApplicationMenu(
  webContents: WebContents,
  platform: NodeJS.Platform,
): MenuTemplate {
  // The window and the pages act on `keydown` and cancel it, which keeps the key from macOS's menu.
  function listShortcutItems(menu: Shortcut['menu']): MenuTemplate {
    return SHORTCUTS.filter(shortcut => shortcut.menu === menu).map(
      ({ name, key, hasShift, title }) => ({
        label: title,
        accelerator: `CmdOrCtrl+${hasShift ? 'Shift+' : ''}${key.toUpperCase()}`,
        registerAccelerator: false,
        click: () => {
          const event: WindowEvent = { type: 'menuItemSelected', name };
          webContents.send(EVENT_CHANNEL, event);
        },
      }),
    );
  }

  const isMac = platform === 'darwin';
  const menus: MenuTemplate = [
    {
      label: '&File',
      submenu: [
        ...listShortcutItems('file'),
        SEPARATOR,
        { role: isMac ? 'close' : 'quit' },
      ],
    },
    {
      label: '&Edit',
      submenu: [
        {
          label: 'Undo',
          accelerator: 'CmdOrCtrl+Z',
          registerAccelerator: false,
          click: () => runHistoryCommand(webContents, 'Undo'),
        },
        {
          label: 'Redo',
          accelerator: isMac ? 'Cmd+Shift+Z' : 'Ctrl+Y',
          registerAccelerator: false,
          click: () => runHistoryCommand(webContents, 'Redo'),
        },
        SEPARATOR,
        ...CLIPBOARD_ITEMS,
        SEPARATOR,
        ...listShortcutItems('edit'),
      ],
    },
    {
      label: '&View',
      submenu: [
        ...listShortcutItems('view'),
        SEPARATOR,
        { role: 'togglefullscreen' },
      ],
    },
  ];
  return isMac
    ? [{ role: 'appMenu' }, ...menus, { role: 'windowMenu' }]
    : menus;
}

/** Returns the right-click menu for text, which is empty elsewhere. */
export function createTextMenu(
  webContents: WebContents,
  { isEditable, selectionText, dictionarySuggestions }: ContextMenuParams,
): MenuTemplate {
  if (!isEditable) {
    return selectionText ? [{ role: 'copy' }] : [];
  }
  const suggestionItems = dictionarySuggestions.map(word => ({
    label: word,
    click: () => webContents.replaceMisspelling(word),
  }));
  return suggestionItems.length > 0
    ? [...suggestionItems, SEPARATOR, ...CLIPBOARD_ITEMS]
    : CLIPBOARD_ITEMS;
}
