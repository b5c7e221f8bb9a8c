import { expect, type Page } from '@playwright/test';
import type { TestDisk } from './TestDisk';

export const NOTE_PATH = 'Notes/note.md';

/** Operates the app through its UI, by role and accessible name. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly disk: TestDisk,
    readonly url: string,
  ) {}

  get editorFrame() {
    return this.page.frameLocator('iframe[title="Markdown editor"]');
  }

  get editor() {
    return this.editorFrame.getByRole('textbox');
  }

  get preview() {
    return this.page.frameLocator('iframe[title="Markdown preview"]');
  }

  getButton(name: string) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getText(text: string) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Returns the tree row of a file or directory. Recent files and unsaved edits come before it. */
  getRow(name: string) {
    return this.page
      .getByRole('button')
      .filter({ has: this.getText(name) })
      .last();
  }

  /** Selects a segment, such as "Plain" or "Preview". */
  async selectOption(name: string) {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async launchApp() {
    await this.page.goto(this.url);
  }

  async pickFolder(name: string) {
    await this.page
      .getByRole('dialog', { name: 'Choose a folder' })
      .getByRole('button', { name, exact: true })
      .click();
  }

  async addFolder(name: string) {
    await this.getButton('Add a folder').click();
    await this.pickFolder(name);
  }

  /** Writes `files`, launches the app and adds each top-level directory as a root. */
  async launchWithFiles(files: Record<string, string | Uint8Array>) {
    this.disk.writeFiles(files);
    await this.launchApp();
    const nestedPaths = Object.keys(files).filter(filePath =>
      filePath.includes('/'),
    );
    for (const rootName of new Set(
      nestedPaths.map(filePath => filePath.replace(/\/.*/, '')),
    )) {
      await this.addFolder(rootName);
    }
  }

  async openFile(name: string) {
    await this.getRow(name).click();
    await expect(this.page.getByText(/ characters?$/)).toBeVisible();
  }

  /** Waits for the Library, because until then `getRow` would match the file name in the header. */
  async closeFile() {
    await this.getButton('Back').click();
    await expect(this.getButton('Back')).toBeHidden();
  }

  /** Launches the app and opens `NOTE_PATH`, which holds `content`. */
  async openNote(
    content: string | Uint8Array,
    otherFiles: Record<string, string | Uint8Array> = {},
  ) {
    await this.launchWithFiles({ [NOTE_PATH]: content, ...otherFiles });
    await this.openFile('note.md');
  }

  async typeAtEnd(text: string) {
    await this.editor.press('ControlOrMeta+End');
    await this.page.keyboard.type(text);
  }

  async selectMenuItem(rowName: string, itemName: string) {
    await this.getRow(rowName).hover();
    await this.page.mouse.down();
    await expect(this.page.getByRole('dialog')).toBeVisible();
    await this.page.mouse.up();
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name: itemName })
      .click();
  }

  async selectDocumentMenuItem(itemName: string) {
    await this.getButton('More options').last().click();
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name: itemName })
      .click();
  }

  async expectFileText(expectedText: string, filePath = NOTE_PATH) {
    await expect
      .poll(() => this.disk.readText(filePath), { intervals: [50] })
      .toBe(expectedText);
  }

  /** react-native-web derives `AppState` from the page's visibility. */
  async setAppState(state: 'active' | 'background') {
    await this.page.evaluate(
      visibilityState => {
        Object.defineProperty(document, 'visibilityState', {
          value: visibilityState,
          configurable: true,
        });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      state === 'active' ? 'visible' : 'hidden',
    );
  }
}
