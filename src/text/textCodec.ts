// "Content" is a file's exact characters. "Text" is what the editor sees: the
// content with LF line endings and without a byte order mark.

import type { TextChange } from './textChange';

const BOM = '\uFEFF';

interface LineBreak {
  /** The offset of the LF in the text. */
  offset: number;
  terminator: string;
}

/** What is needed to turn text back into content. */
export interface TextFormat {
  hasBom: boolean;
  /** The most frequent terminator. New lines get this one. */
  terminator: string;
  /** The line breaks that have another terminator, sorted by offset. */
  exceptions: LineBreak[];
}

export interface FormattedText {
  text: string;
  format: TextFormat;
}

function findLineBreaks(content: string): LineBreak[] {
  const lineBreaks: LineBreak[] = [];
  let removedLength = 0;
  for (const match of content.matchAll(/\r\n?|\n/g)) {
    lineBreaks.push({
      offset: match.index - removedLength,
      terminator: match[0],
    });
    removedLength += match[0].length - 1;
  }
  return lineBreaks;
}

function findDominantTerminator(lineBreaks: LineBreak[]): string {
  const countUses = (terminator: string): number =>
    lineBreaks.filter(lineBreak => lineBreak.terminator === terminator).length;
  return ['\n', '\r\n', '\r'].reduce((dominant, candidate) =>
    countUses(candidate) > countUses(dominant) ? candidate : dominant,
  );
}

export function parseContent(content: string): FormattedText {
  const hasBom = content.startsWith(BOM);
  const body = hasBom ? content.slice(BOM.length) : content;
  const lineBreaks = body.includes('\r') ? findLineBreaks(body) : [];
  const terminator = findDominantTerminator(lineBreaks);
  return {
    text: body.replace(/\r\n?/g, '\n'),
    format: {
      hasBom,
      terminator,
      exceptions: lineBreaks.filter(
        lineBreak => lineBreak.terminator !== terminator,
      ),
    },
  };
}

/** The inverse of `parseContent`. The result always parses to the same `text`. */
export function serializeContent({ text, format }: FormattedText): string {
  // Without a BOM in front, a leading U+FEFF of the text would be read as one.
  const parts = format.hasBom || text.startsWith(BOM) ? [BOM] : [];

  function appendPart(part: string): void {
    // An edit can put an LF line break right after a CR one. The extra CR keeps them two.
    if (part.startsWith('\n') && parts.at(-1)?.endsWith('\r')) {
      parts.push('\r');
    }
    if (part !== '') {
      parts.push(part);
    }
  }

  function appendLines(lines: string): void {
    appendPart(
      format.terminator === '\n'
        ? lines
        : lines.replaceAll('\n', format.terminator),
    );
  }

  let start = 0;
  for (const { offset, terminator } of format.exceptions) {
    appendLines(text.slice(start, offset));
    appendPart(terminator);
    start = offset + 1;
  }
  appendLines(text.slice(start));
  return parts.join('');
}

/** Moves the exceptions of `format` with their lines and drops those that `changes` delete. */
export function mapTextFormat(
  format: TextFormat,
  changes: readonly TextChange[],
): TextFormat {
  const exceptions: LineBreak[] = [];
  let changeIndex = 0;
  let shift = 0;
  for (const { offset, terminator } of format.exceptions) {
    let change = changes[changeIndex];
    while (change && change.to <= offset) {
      shift += change.insert.length - (change.to - change.from);
      changeIndex += 1;
      change = changes[changeIndex];
    }
    if (!change || offset < change.from) {
      exceptions.push({ offset: offset + shift, terminator });
    }
  }
  return { ...format, exceptions };
}
