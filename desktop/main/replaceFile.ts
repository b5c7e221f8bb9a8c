import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

/**
 * Writes `content` to `filePath` atomically, and keeps the mode and, where the
 * process may set them, the owner and group of a file that exists there.
 */
export async function replaceFile(
  filePath: string,
  content: Uint8Array | string,
): Promise<void> {
  const stats = await fs.stat(filePath).catch(() => null);
  // Hidden from the tree, and not derived from a name that may have the maximum length already.
  const temporaryPath = path.join(
    path.dirname(filePath),
    `.birchmark-${randomUUID()}.tmp`,
  );
  const file = await fs.open(temporaryPath, 'wx', stats?.mode);
  try {
    try {
      await file.writeFile(content);
      if (stats) {
        // Only root can assign another owner, and FAT and some network volumes have neither.
        await Promise.allSettled([
          file.chown(stats.uid, stats.gid),
          file.chown(-1, stats.gid),
          file.chmod(stats.mode),
        ]);
      }
      await file.sync();
    } finally {
      await file.close();
    }
    await fs.rename(temporaryPath, filePath);
  } catch (error) {
    await fs.rm(temporaryPath, { force: true });
    throw error;
  }
}
