/** @jest-environment jsdom */
import { history, undo } from '@codemirror/commands';
import { EditorView } from '@codemirror/view';
import fc from 'fast-check';
import { markdownLanguage } from '../../../../webview/editor/markdown/markdownLanguage';
import { createModeSwitch } from '../../../../webview/editor/modeSwitch';
import { imageRenderer } from '../../../../webview/editor/rich/constructs/image';
import { EditorState } from '@codemirror/state';

// With a stopped clock, the parser never runs out of its time budget.
jest.useFakeTimers();

const view = new EditorView();
const { createExtension, setMode } = createModeSwitch(view);
const renderImage = jest.fn(async () => {});
const reportException = jest.fn();

function openDocument(doc) {
  jest.clearAllMocks();
  setMode('rich');
  const extensions = [
    markdownLanguage,
    history(),
    createExtension(),
    imageRenderer.of(renderImage),
    EditorView.exceptionSink.of(reportException),
  ];
  view.setState(EditorState.create({ doc, extensions }));
}

function listTexts(selector) {
  return [...view.contentDOM.querySelectorAll(selector)].map(
    element => element.textContent,
  );
}

describe.each([
  ['## Title ##', '.cm-heading2', 'Title '],
  ['**bold**', '.cm-strong', 'bold'],
  ['_italic_', '.cm-emphasis', 'italic'],
  ['~~old~~', '.cm-strikethrough', 'old'],
  ['`code`', '.cm-inlineCode', 'code'],
  ['[text](a.md)', '.cm-link', 'text'],
  ['<https://a.no>', '.cm-link', 'https://a.no'],
  ['[[Note|label]]', '.cm-link', 'label'],
  ['[^note]', '.cm-footnoteMark', 'note'],
  ['&copy;', '.cm-entity', '©'],
  ['\\*', '.cm-line', '*'],
  ['***', '.cm-rule', ''],
  ['> quote', '.cm-quote', 'quote'],
  ['> [!TIP]', '.cm-alertTitle', 'tip'],
  ['- item', '.cm-item', 'item'],
  ['- [x] done', '.cm-checkedTask', 'done'],
])('%s', (source, selector, expectedText) => {
  it('is formatted, with its markers hidden', () => {
    openDocument(source);

    expect(listTexts(selector)).toEqual([expectedText]);
    expect(listTexts('.cm-line')).toEqual([expectedText]);
  });

  it('shows its source at the caret', () => {
    openDocument(source);

    view.dispatch({ selection: { anchor: 0 } });

    expect(listTexts('.cm-line')).toEqual([source]);
  });
});

it('shows the markers of the construct at the caret only', () => {
  openDocument('**one** and *two*');

  view.dispatch({ selection: { anchor: 3 } });

  expect(listTexts('.cm-line')).toEqual(['**one** and two']);
});

it('keeps the brackets of text that is not a link', () => {
  openDocument('[sic]');

  expect(listTexts('.cm-line')).toEqual(['[sic]']);
});

it('keeps the indentation of code inside a list item', () => {
  openDocument('- a\n  ```\n    b\n  ```');

  expect(listTexts('.cm-raw')).toEqual(['', '  b', '']);
});

it('keeps the number of a numbered task', () => {
  openDocument('7. [ ] task');

  expect(listTexts('.cm-listNumber, [role=checkbox]')).toEqual(['7.', '']);
});

it.each([
  ['HTML', '<div>\n</div>'],
  ['Math', '$$\nx\n$$'],
  ['Diagram', '```mermaid\npie\n```'],
  ['Front matter', '---\na: 1\n---'],
])('shows %s as a labelled raw block', (label, source) => {
  openDocument(source);

  expect(listTexts(`.cm-raw[data-label="${label}"]`)).toEqual(
    source.split('\n'),
  );
});

it.each([
  ['![alt](img/a.png)', { syntax: 'markdown', target: 'img/a.png' }],
  ['![[a.png|300]]', { syntax: 'wiki', target: 'a.png' }],
])('renders the image of %s', (source, reference) => {
  openDocument(source);

  expect(renderImage.mock.lastCall[1]).toMatchObject({ reference });
});

describe('a pointer selection', () => {
  beforeEach(() => {
    openDocument('**bold**');
    view.dispatch({ selection: { anchor: 3 }, userEvent: 'select.pointer' });
  });

  it('moves no text while the gesture can continue', () => {
    expect(listTexts('.cm-line')).toEqual(['bold']);
  });

  it('shows the markers with the first typed character', () => {
    view.dispatch(view.state.replaceSelection('!'));

    expect(listTexts('.cm-line')).toEqual(['**b!old**']);
  });
});

it.each([
  ['a **b‸**', 'a **b**‸'],
  ['[*a‸*](b)', '[*a*](b)‸'],
  ['‸- [ ] a', '- [ ] ‸a'],
  ['```\na\n‸```', '```\na\n```‸'],
  ['**a‸** b', '**a‸** b'],
])('moves a caret tapped at %j to %j', (text, expectedText) => {
  openDocument(text.replace('‸', ''));

  view.dispatch({
    selection: { anchor: text.indexOf('‸') },
    userEvent: 'select.pointer',
  });

  expect(view.state.selection.main.head).toBe(expectedText.indexOf('‸'));
});

describe('a mode switch', () => {
  it('keeps the selection', () => {
    openDocument('**bold**');
    view.dispatch({ selection: { anchor: 2, head: 4 } });

    setMode('plain');

    expect(view.state.selection.main).toMatchObject({ from: 2, to: 4 });
  });

  it('keeps the undo history', () => {
    openDocument('a');
    view.dispatch({ changes: { from: 1, insert: 'b' } });

    setMode('plain');
    undo(view);

    expect(view.state.sliceDoc()).toBe('a');
  });
});

it('never changes a document through mode switches and caret moves', () => {
  const unit = fc.constantFrom(
    ...'a \t*_`$\\[]()|<>#-=!😀ש',
    ...[
      '\n',
      '\n',
      '\n\n',
      '\n- ',
      '\n1. ',
      '\n> ',
      '\n# ',
      '\n  ',
      '[ ] ',
      '**',
      '~~',
      '```',
      '$$',
      '---',
      '](a)',
      '[[a]]',
      '[^a]',
      ': ',
      '![a](b)',
      '&amp;',
      '<div>',
      'mermaid',
      '[!NOTE]',
      '\n| a | b |\n|-|-|\n',
    ],
  );
  const action = fc.oneof(fc.constantFrom('rich', 'plain'), fc.nat());

  fc.assert(
    fc.property(
      fc.string({ unit, maxLength: 40, size: 'max' }),
      fc.array(action),
      (text, actions) => {
        openDocument(text);

        for (const modeOrOffset of actions) {
          if (typeof modeOrOffset === 'string') {
            setMode(modeOrOffset);
          } else {
            view.dispatch({
              selection: { anchor: modeOrOffset % (text.length + 1) },
              userEvent: 'select',
              scrollIntoView: true,
            });
          }
        }

        expect(view.state.sliceDoc()).toBe(text);
        expect(reportException).not.toHaveBeenCalled();
      },
    ),
    { numRuns: 150 },
  );
});
