import fs from 'node:fs';
import path from 'node:path';

/** The real directory that the app under test edits. Paths start with a root's name, as in "Notes/a.md". */
export class TestDisk {
  constructor(readonly rootDirectory: string) {}

  resolvePath(relativePath: string) {
    return path.join(this.rootDirectory, relativePath);
  }

  /** A path that ends with "/" becomes an empty directory. */
  writeFiles(files: Record<string, string | Uint8Array>) {
    for (const [relativePath, content] of Object.entries(files)) {
      const entryPath = this.resolvePath(relativePath);
      const isDirectory = relativePath.endsWith('/');
      fs.mkdirSync(isDirectory ? entryPath : path.dirname(entryPath), {
        recursive: true,
      });
      if (!isDirectory) {
        fs.writeFileSync(entryPath, content);
      }
    }
  }

  copySamples() {
    fs.cpSync('dev/samples', this.rootDirectory, { recursive: true });
  }

  readBytes(relativePath: string) {
    return fs.readFileSync(this.resolvePath(relativePath));
  }

  readText(relativePath: string) {
    return this.readBytes(relativePath).toString('utf8');
  }

  listNames(relativePath: string) {
    return fs.readdirSync(this.resolvePath(relativePath)).sort();
  }

  setMode(relativePath: string, mode: number) {
    fs.chmodSync(this.resolvePath(relativePath), mode);
  }

  renameEntry(oldPath: string, newPath: string) {
    fs.renameSync(this.resolvePath(oldPath), this.resolvePath(newPath));
  }

  deleteEntry(relativePath: string) {
    fs.rmSync(this.resolvePath(relativePath), {
      recursive: true,
      force: true,
      maxRetries: 3,
    });
  }

  deleteAllEntries() {
    for (const name of this.listNames('')) {
      this.setMode(name, 0o755);
      this.deleteEntry(name);
    }
  }
}
