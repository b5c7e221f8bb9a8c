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
