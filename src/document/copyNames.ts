import { format } from 'date-fns/format';
import {
  removeMarkdownExtension,
  type NameTemplate,
} from '../library/entryNames';

/** Returns the template of "<name> (<qualifier>).md". */
export function getCopyName(fileName: string, qualifier: string): NameTemplate {
  return {
    stem: removeMarkdownExtension(fileName),
    label: ` (${qualifier})`,
    extension: '.md',
  };
}

export function getConflictCopyName(
  fileName: string,
  date: Date,
): NameTemplate {
  return getCopyName(fileName, `conflict ${format(date, 'yyyy-MM-dd HHmm')}`);
}

/** Returns the original's name without its extension, or null if `fileName` is not a conflict copy's. */
export function getOriginalStem(fileName: string): string | null {
  return (
    /^(.+) \(conflict \d{4}-\d\d-\d\d \d{4}\)( \d+)?\.md$/.exec(
      fileName,
    )?.[1] ?? null
  );
}
