/** @jest-environment jsdom */
import { TableEditor } from '../../../../test/TableEditor';
import { richMode } from '../../../../webview/editor/rich/richMode';

it.each(['$$\nx^\n$$', '$$x^$$', '> $$\n> x^\n> $$', '```mermaid\npie^\n```'])(
  'a tap on the rendered result puts the caret at %j',
  expectedText => {
    const editor = new TableEditor(
      `^${expectedText.replace('^', '')}`,
      richMode,
    );

    editor.view.dom.querySelector<HTMLElement>('.cm-blockPreview').click();

    expect(editor.markedText).toBe(expectedText);
  },
);
