import { z } from 'zod';
import { BYTES_PER_MEGABYTE } from '../utils/format';

export const RETENTION_DAY_COUNT = 30;
export const MAX_HISTORY_BYTE_COUNT = 100 * BYTES_PER_MEGABYTE;

export const snapshotSchema = z.object({
  /** The private file that holds the content. It also identifies the snapshot. */
  fileName: z.string(),
  createdAt: z.number(),
  byteCount: z.number(),
  /**
   * - `firstEdit`, `reload`, `restore`, `delete`: the text just before that event.
   * - `lastSave`: the text last saved on this device. A file has at most one.
   * - `earlierSave`: a former `lastSave` that was kept.
   */
  cause: z.enum([
    'firstEdit',
    'earlierSave',
    'lastSave',
    'reload',
    'restore',
    'delete',
  ]),
  /** For `lastSave`: the user knows that it was overwritten. For `delete`: the file was restored. */
  isResolved: z.boolean(),
});

export type Snapshot = z.infer<typeof snapshotSchema>;
export type SnapshotCause = Snapshot['cause'];

export interface FileSnapshot extends Snapshot {
  uri: string;
}
