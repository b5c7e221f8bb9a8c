/** Returns null if `bytes` are not valid UTF-8. A byte order mark stays in the result. */
export function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(
      bytes,
    );
  } catch {
    return null;
  }
}

export function encodeUtf8(content: string): Uint8Array {
  return new TextEncoder().encode(content);
}

/** Returns whether `bytes` are exactly the UTF-8 encoding of `content`. */
export function isEncodingOf(bytes: Uint8Array, content: string): boolean {
  // Encoding first replaces lone surrogates, as it does when `content` is written.
  const expectedBytes = encodeUtf8(content);
  return (
    bytes.length === expectedBytes.length &&
    decodeUtf8(bytes) === decodeUtf8(expectedBytes)
  );
}
