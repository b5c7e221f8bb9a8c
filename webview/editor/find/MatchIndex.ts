import type { Text } from '@codemirror/state';
import type { FindQuery } from '../../../src/bridge/findApi';
import { createMatcher, type Match } from './matchPattern';

/**
 * The matches of one query, cached for each node of CodeMirror's text tree. An
 * edit replaces only the nodes that it touches, so only those are searched again.
 * Nodes hold whole lines, and a match never spans two lines.
 */
export class MatchIndex {
  private readonly findMatches: (text: string) => Match[];
  private readonly leafMatches = new WeakMap<Text, Match[]>();
  private readonly branchCounts = new WeakMap<Text, number>();

  constructor(query: FindQuery) {
    this.findMatches = createMatcher(query);
  }

  countMatches(node: Text): number {
    if (!node.children) {
      return this.getLeafMatches(node).length;
    }
    let count = this.branchCounts.get(node);
    if (count === undefined) {
      count = node.children.reduce(
        (sum, child) => sum + this.countMatches(child),
        0,
      );
      this.branchCounts.set(node, count);
    }
    return count;
  }

  /** Counts the matches that start before `offset`. */
  countMatchesBefore(node: Text, offset: number): number {
    if (offset <= 0) {
      return 0;
    }
    if (offset >= node.length) {
      return this.countMatches(node);
    }
    if (!node.children) {
      const matches = this.getLeafMatches(node);
      return matches.findLastIndex(({ from }) => from < offset) + 1;
    }
    let count = 0;
    let childStart = 0;
    for (const child of node.children) {
      count += this.countMatchesBefore(child, offset - childStart);
      childStart += child.length + 1;
    }
    return count;
  }

  /** Returns the match at the 0-based `index`. `start` is the document offset of `node`. */
  getMatch(node: Text, index: number, start = 0): Match | undefined {
    if (!node.children) {
      const match = this.getLeafMatches(node)[index];
      return match && { from: start + match.from, to: start + match.to };
    }
    let childIndex = index;
    let childStart = start;
    for (const child of node.children) {
      const count = this.countMatches(child);
      if (childIndex < count) {
        return this.getMatch(child, childIndex, childStart);
      }
      childIndex -= count;
      childStart += child.length + 1;
    }
    return undefined;
  }

  /** Lists the matches that overlap the range. `start` is the document offset of `node`. */
  listMatches(node: Text, from: number, to: number, start = 0): Match[] {
    if (start >= to || start + node.length <= from) {
      return [];
    }
    if (!node.children) {
      return this.getLeafMatches(node)
        .filter(match => start + match.from < to && start + match.to > from)
        .map(match => ({ from: start + match.from, to: start + match.to }));
    }
    let childStart = start;
    return node.children.flatMap(child => {
      const matches = this.listMatches(child, from, to, childStart);
      childStart += child.length + 1;
      return matches;
    });
  }

  private getLeafMatches(leaf: Text): Match[] {
    let matches = this.leafMatches.get(leaf);
    if (!matches) {
      matches = this.findMatches(leaf.toString());
      this.leafMatches.set(leaf, matches);
    }
    return matches;
  }
}
