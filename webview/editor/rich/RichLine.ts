import type { Line, Range } from '@codemirror/state';
import { Decoration } from '@codemirror/view';
import type { SyntaxNode } from '@lezer/common';

/** In rem. Deeper nesting would leave no room for text on a phone. */
const MAX_INDENT = 10;
const MAX_SAMPLE_LINE_LENGTH = 20;

/**
 * CodeMirror takes its default line height from the first short line of undecorated text, and drops
 * every measured height when that changes. A code line as the sample would make the viewport oscillate.
 */
const sampleExclusion = Decoration.mark({});

const lineDecorationCache = new Map<string, Decoration>();

/** Collects what each enclosing block adds to one source line, outermost block first. */
export class RichLine {
  /** The offset after the quote and list syntax that has been read so far. */
  contentFrom: number;
  className = '';
  /** Shown in the corner of a raw block. */
  label = '';
  hasSpellcheck = true;
  private indent = 0;
  /** The innermost block's share of `indent`, in which a list marker hangs. */
  private markerWidth = 0;
  private readonly quoteIndents = new Set<number>();
  private readonly prefixRanges: Range<Decoration>[] = [];

  constructor(readonly source: Line) {
    this.contentFrom = source.from;
  }

  get content(): string {
    return this.source.text.slice(this.contentFrom - this.source.from);
  }

  addClass(className: string): void {
    this.className += ` ${className}`;
  }

  /** Adds `className`, and the same with "-first" or "-last" on the edge lines of `block`. */
  addBlockClass(className: string, block: SyntaxNode): void {
    this.addClass(className);
    if (this.source.from <= block.from) {
      this.addClass(`${className}-first`);
    }
    if (this.source.to >= block.to) {
      this.addClass(`${className}-last`);
    }
  }

  /** `width` is in rem. */
  addIndent(width: number): void {
    this.markerWidth = width;
    this.indent = Math.min(this.indent + width, MAX_INDENT);
  }

  addQuoteRule(): void {
    this.quoteIndents.add(this.indent);
  }

  /** Moves `contentFrom` past `length` characters, and applies `decoration` to them. */
  consumePrefix(length: number, decoration: Decoration): void {
    if (length > 0) {
      this.prefixRanges.push(
        decoration.range(this.contentFrom, this.contentFrom + length),
      );
      this.contentFrom += length;
    }
  }

  listRanges(): Range<Decoration>[] {
    if (!this.className && this.indent === 0) {
      return this.prefixRanges;
    }
    const { from, to, length } = this.source;
    const isSampleCandidate =
      this.prefixRanges.length === 0 &&
      length > 0 &&
      length <= MAX_SAMPLE_LINE_LENGTH;
    return [
      this.getLineDecoration().range(from),
      ...(isSampleCandidate
        ? [sampleExclusion.range(from, to)]
        : this.prefixRanges),
    ];
  }

  private getLineDecoration(): Decoration {
    const rules = [...this.quoteIndents].map(
      indent => `var(--quoteRule) ${indent}rem 0 / 3px no-repeat`,
    );
    const style = `--indent:${this.indent}rem;--markerWidth:${this.markerWidth}rem;--quoteRules:${rules.join()}`;
    const key = `${this.className}\n${this.label}\n${style}`;
    const decoration =
      lineDecorationCache.get(key) ??
      Decoration.line({
        attributes: {
          class: this.className,
          style,
          'data-label': this.label,
          spellcheck: String(this.hasSpellcheck),
        },
      });
    lineDecorationCache.set(key, decoration);
    return decoration;
  }
}
