import { readlink, realpath } from 'node:fs/promises';
import path from 'node:path';
import { FileError } from '../../src/services/FileError';
import { isWithinDirectory } from './entryPaths';

/** Linux's limit for one path. It ends a link cycle. */
const MAX_LINK_COUNT = 40;

function splitBelowRoot(rootPath: string, entryPath: string): string[] {
  if (!isWithinDirectory(entryPath, rootPath)) {
    throw new FileError('permissionDenied', 'splitBelowRoot', entryPath);
  }
  return path.relative(rootPath, entryPath).split(path.sep).filter(Boolean);
}

/** An absolute link can name the root through another link, such as macOS's /tmp. */
async function resolveParentLinks(entryPath: string): Promise<string> {
  const { dir, base } = path.parse(entryPath);
  return path.join(await realpath(dir).catch(() => dir), base);
}

/**
 * Resolves `relativePath` name by name, also where entries are missing. Returns
 * the entries below the root that it passed, symbolic links included, and the
 * last path inside the root that it reached.
 */
export async function listTraversedPaths(
  rootPath: string,
  relativePath: string,
): Promise<{ traversedPaths: string[]; targetPath: string }> {
  const traversedPaths: string[] = [];
  let targetPath = rootPath;
  let linkCount = 0;
  const names = splitBelowRoot(rootPath, path.join(rootPath, relativePath));

  for (let name = names.shift(); name; name = names.shift()) {
    const entryPath = path.join(targetPath, name);
    traversedPaths.push(entryPath);
    const linkText = await readlink(entryPath).catch(() => null);
    if (linkText === null) {
      targetPath = entryPath;
      continue;
    }
    const linkTarget = await resolveParentLinks(
      path.resolve(targetPath, linkText),
    );
    linkCount += 1;
    if (
      linkCount > MAX_LINK_COUNT ||
      !isWithinDirectory(linkTarget, rootPath)
    ) {
      break;
    }
    targetPath = rootPath;
    names.unshift(...splitBelowRoot(rootPath, linkTarget));
  }
  return { traversedPaths, targetPath };
}
