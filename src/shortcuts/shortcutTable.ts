/** A key pressed with Cmd on Apple platforms and with Ctrl elsewhere. */
export interface Shortcut {
  name:
    | 'showEditor'
    | 'showSplit'
    | 'showPreview'
    | 'toggleMode'
    | 'findInDocument'
    | 'searchAllFolders'
    | 'createFile'
    | 'saveDocument';
  /** A lowercase letter or a digit. */
  key: string;
  hasShift: boolean;
  /** Shown in the desktop menu and in the system's list of shortcuts. */
  title: string;
  menu: 'file' | 'edit' | 'view';
}

export type ShortcutName = Shortcut['name'];

export const SHORTCUTS: Shortcut[] = [
  {
    name: 'createFile',
    key: 'n',
    hasShift: false,
    title: 'New file',
    menu: 'file',
  },
  {
    name: 'saveDocument',
    key: 's',
    hasShift: false,
    title: 'Save',
    menu: 'file',
  },
  {
    name: 'findInDocument',
    key: 'f',
    hasShift: false,
    title: 'Find',
    menu: 'edit',
  },
  {
    name: 'searchAllFolders',
    key: 'f',
    hasShift: true,
    title: 'Search all folders',
    menu: 'edit',
  },
  {
    name: 'showEditor',
    key: '1',
    hasShift: false,
    title: 'Editor',
    menu: 'view',
  },
  {
    name: 'showSplit',
    key: '2',
    hasShift: false,
    title: 'Split',
    menu: 'view',
  },
  {
    name: 'showPreview',
    key: '3',
    hasShift: false,
    title: 'Preview',
    menu: 'view',
  },
  {
    name: 'toggleMode',
    key: 'e',
    hasShift: false,
    title: 'Switch between Rich and Plain',
    menu: 'view',
  },
];
