import type { EditorState, Range } from '@codemirror/state';
import {
  Decoration,
  type DecorationSet,
  type WidgetType,
} from '@codemirror/view';
import type { SyntaxNode } from '@lezer/common';
import type { TextRange } from '../markdown/syntaxContext';
import { getRevealedOffset } from './revealedOffset';
import { RichLine } from './RichLine';

/** One construct's functions, by the name of the syntax node that each decorates. */
export type NodeDecorators = Record<
  string,
  (node: SyntaxNode, builder: DecorationBuilder) => void
>;

export const hiddenSyntax = Decoration.replace({});
export const visibleSyntax = Decoration.mark({ class: 'cm-marker' });

/** Collects the decorations of one viewport. */
export class DecorationBuilder {
  private readonly ranges: Range<Decoration>[] = [];
  private readonly linesByNumber = new Map<number, RichLine>();
  private readonly revealedOffset: number | null;

  constructor(
    readonly state: EditorState,
    readonly viewport: TextRange,
  ) {
    this.revealedOffset = getRevealedOffset(state);
    for (let offset = viewport.from; offset <= viewport.to;) {
      const line = state.doc.lineAt(offset);
      this.linesByNumber.set(line.number, new RichLine(line));
      offset = line.to + 1;
    }
  }

  getText({ from, to }: TextRange): string {
    return this.state.sliceDoc(from, to);
  }

  /** Returns the lines of `range` that are in the viewport. */
  getLines({ from, to }: TextRange): RichLine[] {
    const { doc } = this.state;
    const lastNumber = doc.lineAt(Math.min(to, this.viewport.to)).number;
    const lines: RichLine[] = [];
    for (
      let { number } = doc.lineAt(Math.max(from, this.viewport.from));
      number <= lastNumber;
      number += 1
    ) {
      const line = this.linesByNumber.get(number);
      if (line) {
        lines.push(line);
      }
    }
    return lines;
  }

  /** Leaves the layout of the lines of `range` to another extension. */
  excludeLines(range: TextRange): void {
    for (const line of this.getLines(range)) {
      this.linesByNumber.delete(line.source.number);
    }
  }

  isRevealed({ from, to }: TextRange): boolean {
    return (
      this.revealedOffset !== null &&
      from <= this.revealedOffset &&
      this.revealedOffset <= to
    );
  }

  addDecoration({ from, to }: TextRange, decoration: Decoration): void {
    if (from < to) {
      this.ranges.push(decoration.range(from, to));
    }
  }

  /** `side` is -1 to draw `widget` before a caret at `offset`, and 1 to draw it after. */
  addWidget(offset: number, widget: WidgetType, side: -1 | 1): void {
    this.ranges.push(Decoration.widget({ widget, side }).range(offset));
  }

  /** Hides the syntax in `range` unless the caret is at `construct`. */
  addSyntax(range: TextRange, construct: TextRange): void {
    if (this.isRevealed(construct)) {
      this.addDecoration(range, visibleSyntax);
      return;
    }
    // A view plugin must not replace a line break.
    for (let { from } = range; from < range.to;) {
      const to = Math.min(this.state.doc.lineAt(from).to, range.to);
      this.addDecoration({ from, to }, hiddenSyntax);
      from = to + 1;
    }
  }

  buildSet(): DecorationSet {
    const lineRanges = [...this.linesByNumber.values()].flatMap(line =>
      line.listRanges(),
    );
    return Decoration.set(lineRanges.concat(this.ranges), true);
  }
}
