import fc from 'fast-check';
import { decodeBase64, encodeBase64 } from '../../src/text/base64';

const encodeWithNode = bytes => Buffer.from(bytes).toString('base64');

it('encodes any bytes as Node does', () => {
  fc.assert(
    fc.property(fc.uint8Array(), bytes => {
      expect(encodeBase64(bytes)).toBe(encodeWithNode(bytes));
    }),
  );
});

it('decodes what Node encodes', () => {
  fc.assert(
    fc.property(fc.uint8Array(), bytes => {
      expect(decodeBase64(encodeWithNode(bytes))).toEqual(bytes);
    }),
  );
});

it('encodes more bytes than one call can take as arguments', () => {
  const bytes = new Uint8Array(1_000_001).map((_byte, index) => index % 251);

  expect(encodeBase64(bytes)).toBe(encodeWithNode(bytes));
});
