import fs from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { coalesceRuns } from '../../src/watch/coalesceRuns';
import { replaceFile } from '../main/replaceFile';

const shellStateSchema = z.object({
  /** The real paths of the directories that the user has picked. */
  grantedPaths: z.array(z.string()),
  theme: z.enum(['system', 'light', 'dark']),
});

type ShellState = z.infer<typeof shellStateSchema>;

/** What the main process needs before the window exists, or must not take from it on trust. */
export class ShellStorage {
  private readonly writeState = coalesceRuns(async () => {
    await fs.mkdir(path.dirname(this.filePath), { recursive: true });
    await replaceFile(this.filePath, JSON.stringify(this.state));
  });

  private constructor(
    private readonly filePath: string,
    public state: ShellState,
  ) {}

  /** Starts from the defaults if the file is missing or invalid. */
  static async openFile(filePath: string): Promise<ShellStorage> {
    const state = await fs
      .readFile(filePath, 'utf8')
      .then(json => shellStateSchema.parse(JSON.parse(json)))
      .catch((): ShellState => ({ grantedPaths: [], theme: 'system' }));
    return new ShellStorage(filePath, state);
  }

  async updateState(fields: Partial<ShellState>): Promise<void> {
    this.state = shellStateSchema.parse({ ...this.state, ...fields });
    await this.writeState();
  }
}
