/** @jest-environment jsdom */
import { TestEditor } from '../../../../test/TestEditor';
import { decorateLines } from '../../../../webview/editor/rich/decorateLines';
import { RenderedWidget } from '../../../../webview/editor/rich/RenderedWidget';

function listRenderedSources(text) {
  const sources = [];
  decorateLines(new TestEditor(text).state, { from: 0, to: text.length })
    .buildSet()
    .between(0, text.length, (_from, _to, { spec }) => {
      if (spec.widget instanceof RenderedWidget) {
        sources.push(spec.widget.source);
      }
    });
  return sources;
}

it('unescapes the pipes of a formula in a table cell', () => {
  expect(listRenderedSources('| $\\|x\\|$ |\n| - |')).toEqual(['$|x|$']);
});

it('keeps the norm symbol of a formula outside a table', () => {
  expect(listRenderedSources('$\\|x\\|$')).toEqual(['$\\|x\\|$']);
});
