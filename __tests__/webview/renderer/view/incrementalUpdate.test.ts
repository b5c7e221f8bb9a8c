/** @jest-environment jsdom */
import fc from 'fast-check';
import {
  EMPTY_MODEL,
  listChunks,
  updateModel,
} from '../../../../webview/renderer/model/documentModel';
import { createLineMapper } from '../../../../webview/shared/lineMapping';
import { parseBlocks } from '../../../../webview/renderer/model/parseBlocks';
import { parseBlockTokens } from '../../../../webview/renderer/markdown/markdownParser';
import { DocumentView } from '../../../../webview/renderer/view/DocumentView';

// jsdom has no layout, and so no IntersectionObserver.
window.IntersectionObserver = class {
  observe() {}
  unobserve() {}
};

const fragment = fc.constantFrom(
  ...[
    'text',
    '# Title',
    '===',
    '---',
    '...',
    '- ',
    '- [ ] task',
    '1. item',
    '> ',
    '> [!NOTE]',
    '  ',
    '    ',
  ],
  ...[
    '```',
    '~~~js',
    '$$',
    '$$x$$',
    '$y$',
    '| a | b |',
    '|-|-|',
    '| a |\n|---|\n| 1 |',
  ],
  ...[
    '[link]',
    '[link]: /a',
    '[link]: /b',
    '"title',
    'title"',
    '![](a.png)',
    '[[Note]]',
  ],
  ...['see[^a]', 'see[^b]', '[^a]: first', '[^b]: second[^a]', '^[inline]'],
  ...[
    '<details>',
    '</details>',
    '<div>',
    '</div>',
    '<!--',
    '-->',
    '<pre>',
    '</pre>',
  ],
);
const createTextArbitrary = (maxLength: number) =>
  fc
    .array(
      fc.tuple(fragment, fc.constantFrom('', '\n', '\n', '\n\n', '\n\n')),
      { maxLength, size: 'max' },
    )
    .map(parts => parts.flat().join(''));

/** A text, followed by its states after a few edits. */
const revisions = fc
  .tuple(
    createTextArbitrary(30),
    fc.array(
      fc.tuple(fc.noBias(fc.nat(1000)), fc.nat(12), createTextArbitrary(2)),
      { minLength: 1, maxLength: 4 },
    ),
  )
  .map(([firstText, edits]) => {
    const texts = [firstText];
    for (const [position, deletedLength, insert] of edits) {
      const text = texts.at(-1);
      const from = position % (text.length + 1);
      texts.push(
        text.slice(0, from) + insert + text.slice(from + deletedLength),
      );
    }
    return texts;
  });

function renderRevisions(texts: string[]) {
  const view = new DocumentView(document.createElement('main'), jest.fn());
  let model = EMPTY_MODEL;
  for (const text of texts) {
    const mapLine = createLineMapper(model.text, text);
    model = updateModel(model, text);
    view.setChunks(listChunks(model, []), mapLine);
    while (view.renderNextGroup(-Infinity, Infinity));
  }
  return view.element;
}

it('gives the same DOM after edits as a fresh render', () => {
  fc.assert(
    fc.property(revisions, texts => {
      expect(renderRevisions(texts).innerHTML).toBe(
        renderRevisions(texts.slice(-1)).innerHTML,
      );
    }),
    { numRuns: 80 },
  );
});

it('gives the same blocks after edits as a fresh parse', () => {
  fc.assert(
    fc.property(revisions, texts => {
      const { blocks } = texts.reduce(updateModel, EMPTY_MODEL);

      expect(blocks).toEqual(parseBlocks(texts.at(-1), true));
    }),
    { numRuns: 1000 },
  );
});

it('parses each block alone as it does within the document', () => {
  const listTokens = (source: string, allowsFrontMatter: boolean) =>
    parseBlockTokens(source, { allowsFrontMatter }).map(({ type, content }) => [
      type,
      content.trim(),
    ]);

  fc.assert(
    fc.property(createTextArbitrary(30), text => {
      const tokens = parseBlocks(text, true).flatMap(block =>
        listTokens(block.source, block.hasFrontMatter),
      );

      expect(tokens).toEqual(listTokens(text, true));
    }),
    { numRuns: 500 },
  );
});
