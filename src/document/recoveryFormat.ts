import { z } from 'zod';
import { applyTextChanges } from '../text/textChange';
import { parseContent, serializeContent } from '../text/textCodec';
import { findChangedRange } from '../text/textDiff';
import type { TextBuffer } from './model';

export const recoveryRecordSchema = z.object({
  fileName: z.string(),
  /** Whether a write of the recovery file's own content started. */
  isContentAttempted: z.boolean(),
});

const changeSchema = z.object({
  from: z.number(),
  to: z.number(),
  insert: z.string(),
});

// The base and an earlier attempted write differ little from the content, so each is a change to it.
const recoveryFileSchema = z.object({
  content: z.string(),
  baseChange: changeSchema,
  attemptedChange: changeSchema.nullable(),
});

interface SerializedBuffer {
  fileText: string;
  /** Kept out of `fileText`, so that starting a write changes only the small record. */
  isContentAttempted: boolean;
}

export function serializeBuffer(buffer: TextBuffer): SerializedBuffer {
  const content = serializeContent(buffer);
  const { attemptedContent } = buffer;
  const isContentAttempted = attemptedContent === content;
  const file: z.infer<typeof recoveryFileSchema> = {
    content,
    baseChange: findChangedRange(content, serializeContent(buffer.base)),
    attemptedChange:
      attemptedContent === null || isContentAttempted
        ? null
        : findChangedRange(content, attemptedContent),
  };
  return { fileText: JSON.stringify(file), isContentAttempted };
}

/** Throws if `fileText` is not a recovery file. */
export function parseBuffer({
  fileText,
  isContentAttempted,
}: SerializedBuffer): TextBuffer {
  const { content, baseChange, attemptedChange } = recoveryFileSchema.parse(
    JSON.parse(fileText),
  );
  const earlierAttempt =
    attemptedChange && applyTextChanges(content, [attemptedChange]);
  return {
    ...parseContent(content),
    base: parseContent(applyTextChanges(content, [baseChange])),
    attemptedContent: isContentAttempted ? content : earlierAttempt,
  };
}
