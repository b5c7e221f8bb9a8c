import { parseBlockTokens } from '../markdown/markdownParser';
import type { ParseEnvironment } from '../markdown/ParseEnvironment';
import type { Block } from './parseBlocks';

const MIN_REFERENCE_BUDGET = 1_000_000;

/** A document's link reference definitions and footnote labels. */
export interface Definitions {
  references: ParseEnvironment['references'];
  footnoteLabels: Record<string, number>;
  /** The blocks that they were read from. */
  blocks: Block[];
  /** Equal for equal definitions. */
  signature: string;
}

export const NO_DEFINITIONS: Definitions = {
  references: undefined,
  footnoteLabels: {},
  blocks: [],
  signature: '',
};

export function collectDefinitions(
  documentBlocks: Block[],
  previous: Definitions,
): Definitions {
  const blocks = documentBlocks.filter(block => block.hasDefinitions);
  if (
    blocks.length === previous.blocks.length &&
    blocks.every(
      ({ source }, index) => source === previous.blocks[index]?.source,
    )
  ) {
    return previous;
  }
  const environment: ParseEnvironment = {};
  for (const { source, hasFrontMatter } of blocks) {
    environment.allowsFrontMatter = hasFrontMatter;
    parseBlockTokens(source, environment);
  }
  const { references, footnotes } = environment;
  const signature = JSON.stringify([references, footnotes]);
  return {
    references,
    footnoteLabels: footnotes?.refs ?? {},
    blocks,
    // The same string instance compares in constant time.
    signature:
      signature === previous.signature ? previous.signature : signature,
  };
}

/** Returns the environment for parsing one part of the document that has these definitions. */
export function createEnvironment({
  references,
  footnoteLabels,
  signature,
}: Definitions): ParseEnvironment {
  return {
    references,
    referenceBudget: MIN_REFERENCE_BUDGET + signature.length,
    // markdown-it-footnote writes to `refs`.
    footnotes: { refs: Object.create(footnoteLabels) as typeof footnoteLabels },
  };
}
