/** @jest-environment jsdom */
import { TableEditor } from '../../../../test/TableEditor';
import { richMode } from '../../../../webview/editor/rich/richMode';

it('leaves no bare text on a short code line for CodeMirror to sample', () => {
  const { view } = new TableEditor('^```\ncode\n```', richMode);

  const codeLine = view.contentDOM.children[1];

  expect(codeLine.firstElementChild.textContent).toBe('code');
});
