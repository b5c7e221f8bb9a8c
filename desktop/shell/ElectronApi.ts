import type * as electron from 'electron';

/** The part of Electron that the shell uses. The entry point passes it in, so that tests need no binary. */
export type ElectronApi = Pick<
  typeof electron,
  | 'app'
  | 'BrowserWindow'
  | 'clipboard'
  | 'dialog'
  | 'Menu'
  | 'nativeTheme'
  | 'protocol'
  | 'session'
  | 'shell'
>;
