// Hermes has no JIT and no Uint8Array.fromBase64, so its native btoa and atob outrun any JavaScript codec.

// Well below every engine's limit on the number of arguments.
const CHUNK_BYTE_COUNT = 8192;

export function encodeBase64(bytes: Uint8Array): string {
  let binaryString = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const chunk = bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
    // A spread argument would go through the iterator protocol for every byte.
    binaryString += Reflect.apply(String.fromCharCode, null, chunk) as string;
  }
  return btoa(binaryString);
}

export function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  const binaryString = atob(base64);
  const byteCount = binaryString.length;
  const bytes = new Uint8Array(byteCount);
  for (let index = 0; index < byteCount; index += 1) {
    bytes[index] = binaryString.charCodeAt(index);
  }
  return bytes;
}
