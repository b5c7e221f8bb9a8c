import type { DirectoryEntry } from '../services/FolderStore';
import { encodeUtf8 } from '../text/utf8';

const MARKDOWN_EXTENSION = /\.(md|markdown)$/i;
const MAX_NAME_BYTE_COUNT = 255;

export type NameError =
  | 'empty'
  | 'forbiddenCharacter'
  | 'leadingDot'
  | 'reserved'
  | 'tooLong'
  | 'taken';

export function isMarkdownName(name: string): boolean {
  return MARKDOWN_EXTENSION.test(name);
}

export function isHiddenName(name: string): boolean {
  return name.startsWith('.') || name === 'node_modules';
}

export function isVisibleEntry({ name, kind }: DirectoryEntry): boolean {
  return !isHiddenName(name) && (kind === 'folder' || isMarkdownName(name));
}

export function removeMarkdownExtension(name: string): string {
  return name.replace(MARKDOWN_EXTENSION, '');
}

/** Returns a key that is equal for names that some file system treats as one name. */
export function getNameKey(name: string): string {
  return name.normalize('NFC').toLowerCase();
}

/** Adds the extension of `currentName`, or ".md", unless `input` has a Markdown extension. */
export function completeFileName(input: string, currentName = ''): string {
  const name = input.trim();
  const extension = MARKDOWN_EXTENSION.exec(currentName)?.[0] ?? '.md';
  return name === '' || isMarkdownName(name) ? name : name + extension;
}

export function findNameError(
  name: string,
  siblingNames: string[],
): NameError | null {
  if (name === '') {
    return 'empty';
  }
  if (/[/:]/.test(name)) {
    return 'forbiddenCharacter';
  }
  if (name.startsWith('.')) {
    return 'leadingDot';
  }
  if (isHiddenName(name)) {
    return 'reserved';
  }
  if (isNameTooLong(name)) {
    return 'tooLong';
  }
  return siblingNames.map(getNameKey).includes(getNameKey(name))
    ? 'taken'
    : null;
}

function isNameTooLong(name: string): boolean {
  return encodeUtf8(name).length > MAX_NAME_BYTE_COUNT;
}

export interface NameTemplate {
  /** Shortened if the whole name would be too long for a file system. */
  stem: string;
  label: string;
  extension: string;
}

/** Returns "<stem><label><extension>", with " 2", " 3" and so on added while that is taken. */
export function findAvailableName(
  { stem, label, extension }: NameTemplate,
  siblingNames: string[],
): string {
  const takenKeys = new Set(siblingNames.map(getNameKey));
  const stemCharacters = [...stem];
  for (let copyNumber = 1; ; copyNumber += 1) {
    const ending =
      label + (copyNumber === 1 ? '' : ` ${copyNumber}`) + extension;
    while (isNameTooLong(stemCharacters.join('') + ending)) {
      stemCharacters.pop();
    }
    const name = stemCharacters.join('') + ending;
    if (!takenKeys.has(getNameKey(name))) {
      return name;
    }
  }
}
