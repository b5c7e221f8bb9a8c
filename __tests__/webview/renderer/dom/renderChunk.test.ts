/** @jest-environment jsdom */
import {
  listEmbedElements,
  readEmbed,
} from '../../../../webview/renderer/dom/embeds';
import { renderChunk } from '../../../../webview/renderer/dom/renderChunk';
import {
  EMPTY_MODEL,
  listChunks,
  updateModel,
} from '../../../../webview/renderer/model/documentModel';

function renderText(text: string) {
  const element = document.createElement('div');
  element.append(
    ...listChunks(updateModel(EMPTY_MODEL, text), []).map(renderChunk),
  );
  return element;
}

function listTexts(text: string, selector: string) {
  return [...renderText(text).querySelectorAll(selector)].map(element =>
    element.textContent.trim(),
  );
}

function listEmbeds(text: string) {
  return listEmbedElements(renderText(text)).map(readEmbed);
}

describe('Markdown', () => {
  it.each([
    ['strikethrough', '~~old~~', 's', ['old']],
    [
      'autolinks, but not file names',
      'www.a.test/b, https://c.test and notes.md',
      'a',
      ['www.a.test/b', 'https://c.test'],
    ],
    [
      'emphasis next to CJK punctuation',
      '**「強調」**です',
      'strong',
      ['「強調」'],
    ],
    ['front matter', '---\ntitle: A\n---\nText', '.front-matter', ['title: A']],
    [
      'the text after an unclosed front matter fence',
      '---\n\nText',
      'p',
      ['Text'],
    ],
    ['an alert', '> [!TIP]\n> Rest', '.markdown-alert-tip p', ['tip', 'Rest']],
    [
      'a reference link defined in another block',
      '[a]\n\ntext\n\n[a]: b.md',
      'a[href="b.md"]',
      ['a'],
    ],
    [
      'a task beside a reference named x',
      '- [x] done\n\n[x]: b.md',
      '.task-checked',
      ['done'],
    ],
    [
      'wiki links',
      '[[A]] [[B|label]] [[C#Part]]',
      'a[data-wiki-target]',
      ['A', 'label', 'C#Part'],
    ],
    [
      'a labeled wiki link in a table',
      '| a |\n|-|\n| [[B\\|label]] |',
      '[data-wiki-target="B"]',
      ['label'],
    ],
    [
      'brackets in the label of a link',
      '[[1]](a.md)',
      'a[href="a.md"]',
      ['[1]'],
    ],
  ])('renders %s', (_name, text, selector, expectedTexts) => {
    expect(listTexts(text, selector)).toEqual(expectedTexts);
  });

  it('table-pipe-in-cell: keeps an escaped pipe inside its cell', () => {
    const text =
      '| op | note |\n|---|---|\n| `p\\|q` | or |\n| yes\\|no | keep |\n';

    expect(listTexts(text, 'td')).toEqual(['p|q', 'or', 'yes|no', 'keep']);
  });

  it('math-currency-dollars: renders the one formula and keeps the other dollar signs', () => {
    const text =
      'Lunch was $12 and the taxi $8.50.\n\nUse `$HOME` or `$PWD`; pay \\$4.\n\nArea is $r^2$.\n';

    expect(listEmbeds(text)).toEqual([
      { type: 'math', source: 'r^2', isDisplay: false },
    ]);
    expect(renderText(text).textContent.match(/\$/g)).toHaveLength(5);
  });

  it('renders an image from a long data URL in a reference definition', () => {
    const target = `data:image/png;base64,${'A'.repeat(300_000)}`;

    expect(listEmbeds(`![][a]\n\n[a]: ${target}`)).toMatchObject([
      { reference: { target } },
    ]);
  });
});

describe('footnotes', () => {
  const text =
    'One[^b]\n\nTwo^[inline] three[^b]\n\n[^a]: A\n[^b]: B[^a]\n[^c]: Unused';

  it('numbers the references in reading order across blocks', () => {
    expect(listTexts(text, '.footnote-mark')).toEqual(['1', '2', '1', '3']);
  });

  it('lists the referenced footnotes with a back link for each reference', () => {
    expect(listTexts(text, '.footnote')).toEqual(['B3 ↩︎ ↩︎', 'inline ↩︎', 'A ↩︎']);
  });
});

describe('raw HTML', () => {
  it.each([
    [
      '<details>\n<summary>S</summary>\n\nOne\n\nTwo\n\n</details>\n\nAfter',
      'details > p',
    ],
    [
      '<div align="center">\n\nOne\n\nTwo\n\n</div>\n\nAfter',
      '[align="center"] > p',
    ],
    ['<kbd>One</kbd><br><kbd>Two</kbd>', 'kbd'],
  ])('keeps the elements of %j', (text, selector) => {
    expect(listTexts(text, selector)).toEqual(['One', 'Two']);
  });

  it.each([
    ['<script>run()</script>', 'script'],
    ['<style>p { color: red }</style>', 'style'],
    ['<base href="/other/">', 'base'],
    ['<p onclick="run()">a</p>', '[onclick]'],
    ['<a href="javascript:run()">a</a>', '[href]'],
    ['<form><input name="a"><button>b</button></form>', 'form, input, button'],
    ['<p class="notice" data-embed="{}">a</p>', '.notice, [data-embed]'],
    [
      '<input type="checkbox" data-task-line="0">',
      'input:enabled, [data-task-line]',
    ],
    ['<a id="ReactNativeWebView">a</a>', '#ReactNativeWebView'],
  ])('neutralizes %j', (text, selector) => {
    expect(renderText(text).querySelector(selector)).toBeNull();
  });

  it('shows a mentioned <style> tag as text, with the text after it', () => {
    expect(listTexts('- a <style> tag\n- next', 'li')).toEqual([
      'a <style> tag',
      'next',
    ]);
  });

  it('keeps only the text alignment of an inline style', () => {
    const element = renderText(
      '<p style="position: fixed; text-align: center">a</p>',
    );

    expect(element.querySelector('p').style.cssText).toBe(
      'text-align: center;',
    );
  });
});

describe('very large blocks', () => {
  it('keeps the text inside 1,000 nested quotes', () => {
    expect(listTexts(`${'> '.repeat(1000)}deep`, 'p')).toEqual(['deep']);
  });

  it('shows all of a 1 MB line as plain text, under a message', () => {
    const text = 'word *a* '.repeat(110_000).trim();

    expect(renderText(text).textContent).toBe(
      `Shown as plain text This part of the file is too long to format.${text}`,
    );
  });

  it('shows a paragraph of 10,000 formulas as plain text, under a message', () => {
    const text = '$x^2$ '.repeat(10_000).trim();

    expect(renderText(text).textContent).toBe(
      `Shown as plain text This part of the file is too long to format.${text}`,
    );
  });

  it('continues the numbering across the parts of a long list', () => {
    const lists = renderText('5. item\n'.repeat(250)).querySelectorAll('ol');

    expect([...lists].map(list => [list.start, list.children.length])).toEqual([
      [5, 100],
      [105, 100],
      [205, 50],
    ]);
  });

  it('shows each row of a long table once', () => {
    const cells = Array.from({ length: 601 }, (_cell, index) => String(index));

    expect(
      listTexts(`| n |\n|---|\n| ${cells.join(' |\n| ')} |`, 'td'),
    ).toEqual(cells);
  });
});
