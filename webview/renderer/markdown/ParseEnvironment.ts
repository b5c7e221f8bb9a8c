import type { Env } from 'markdown-it';

/** The start of a top-level construct that parses the same without the text before it. */
export interface Boundary {
  line: number;
  offset: number;
  tokenIndex: number;
  /** True if a closing delimiter anywhere in the later text would change this construct. */
  isUnclosed: boolean;
}

export interface ParseEnvironment extends Env {
  allowsFrontMatter?: boolean;
  /** The block rules append to this if it is present. */
  boundaries?: Boundary[];
  /** The state of markdown-it-footnote. */
  footnotes?: {
    refs?: Record<string, number>;
    list?: { content?: string }[];
  };
}

export function markUnclosed({ boundaries }: ParseEnvironment): void {
  const boundary = boundaries?.at(-1);
  if (boundary) {
    boundary.isUnclosed = true;
  }
}
