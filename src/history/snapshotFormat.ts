import { z } from 'zod';
import { decodeBase64, encodeBase64 } from '../text/base64';

/** A file's exact characters, or its bytes if they are not UTF-8. */
export type SnapshotContent = string | Uint8Array;

const snapshotFileSchema = z.union([
  z.string(),
  z.object({ base64: z.string() }),
]);

/** JSON escapes NUL, at which a native string can be cut. */
export function serializeSnapshot(content: SnapshotContent): string {
  return JSON.stringify(
    typeof content === 'string' ? content : { base64: encodeBase64(content) },
  );
}

/** Throws if `fileText` is not a snapshot file. */
export function parseSnapshot(fileText: string): SnapshotContent {
  const file = snapshotFileSchema.parse(JSON.parse(fileText));
  return typeof file === 'string' ? file : decodeBase64(file.base64);
}
