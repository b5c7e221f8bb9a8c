import fc from 'fast-check';
import { applyTextChanges } from '../../src/text/textChange';
import {
  mapTextFormat,
  parseContent,
  serializeContent,
} from '../../src/text/textCodec';
import { decodeUtf8, encodeUtf8 } from '../../src/text/utf8';

const textUnits = [
  'a',
  ' ',
  '\t',
  '\n',
  '\0',
  '\x1B',
  'e\u0301',
  '😀',
  '\u2028',
  '\uFEFF',
];
const editorText = fc.string({ unit: fc.constantFrom(...textUnits) });
const fileContent = fc.string({
  unit: fc.constantFrom(...textUnits, '\r', '\r\n'),
  maxLength: 30,
});

/** Splits content into the units that the editor sees as one character each. */
const splitContent = content =>
  content.replace(/^\uFEFF/, '').match(/\r\n|[^]/gu) ?? [];
const getEditorLength = units => units.join('').replaceAll('\r\n', '\n').length;

const editedContent = fc
  .tuple(fileContent, fc.nat(30), fc.nat(5), editorText)
  .map(([content, startIndex, deletedCount, insert]) => {
    const units = splitContent(content);
    const bom = content.startsWith('\uFEFF') ? '\uFEFF' : '';
    return {
      content,
      prefix: bom + units.slice(0, startIndex).join(''),
      suffix: units.slice(startIndex + deletedCount).join(''),
      change: {
        from: getEditorLength(units.slice(0, startIndex)),
        to: getEditorLength(units.slice(0, startIndex + deletedCount)),
        insert,
      },
    };
  });

function editFile(content, changes) {
  const { text, format } = parseContent(decodeUtf8(Buffer.from(content)));
  const edited = {
    text: applyTextChanges(text, changes),
    format: mapTextFormat(format, changes),
  };
  return {
    text: edited.text,
    bytes: Buffer.from(encodeUtf8(serializeContent(edited))),
  };
}

it('returns the same bytes without an edit', () => {
  fc.assert(
    fc.property(fileContent, content =>
      editFile(content, []).bytes.equals(Buffer.from(content)),
    ),
    { numRuns: 1000 },
  );
});

it('preserves every byte before and after an edit', () => {
  fc.assert(
    fc.property(editedContent, ({ content, prefix, suffix, change }) => {
      const [prefixHex, suffixHex] = [prefix, suffix].map(part =>
        Buffer.from(part).toString('hex'),
      );

      expect(editFile(content, [change]).bytes.toString('hex')).toMatch(
        new RegExp(`^${prefixHex}.*${suffixHex}$`),
      );
    }),
    { numRuns: 2000 },
  );
});

it('encodes an edited text so that it decodes to the same text', () => {
  fc.assert(
    fc.property(editedContent, ({ content, change }) => {
      const { text, bytes } = editFile(content, [change]);

      expect(parseContent(decodeUtf8(bytes)).text).toBe(text);
    }),
    { numRuns: 2000 },
  );
});

it.each([
  ['a\r\nb\r\nc\n', 'x\r\na\r\nb\r\nc\n'],
  ['a\rb', 'x\ra\rb'],
  ['a', 'x\na'],
])(
  'gives a new line the dominant terminator of %j',
  (content, expectedContent) => {
    expect(
      editFile(content, [{ from: 0, to: 0, insert: 'x\n' }]).bytes.toString(),
    ).toBe(expectedContent);
  },
);

it('keeps the terminators between the changes of one transaction', () => {
  const changes = [
    { from: 0, to: 1, insert: 'first' },
    { from: 6, to: 7, insert: '' },
  ];

  expect(editFile('a\r\nb\rc\nde\n', changes).bytes.toString()).toBe(
    'first\r\nb\rc\ne\n',
  );
});
