import fs from 'node:fs';
import path from 'node:path';

const LICENSE_FILE_NAME = /^(licen[cs]e|copying|notice)/i;
const FONT_LICENSES_DIRECTORY = 'assets/font-licenses';

interface LockedPackage {
  license?: string;
  dev?: boolean;
  devOptional?: boolean;
  optional?: boolean;
  link?: boolean;
}

interface LicenseNotice {
  name: string;
  text: string;
}

function readLicenseFiles(packageDirectory: string): string {
  return fs
    .readdirSync(packageDirectory, { withFileTypes: true })
    .filter(entry => entry.isFile() && LICENSE_FILE_NAME.test(entry.name))
    .map(entry =>
      fs.readFileSync(path.join(packageDirectory, entry.name), 'utf8'),
    )
    .join('\n\n');
}

function listPackageNotices(): LicenseNotice[] {
  const { packages } = JSON.parse(
    fs.readFileSync('package-lock.json', 'utf8'),
  ) as { packages: Record<string, LockedPackage> };
  return Object.entries(packages)
    .filter(([directory]) => directory.startsWith('node_modules/'))
    .filter(
      ([, { dev, devOptional, optional, link }]) =>
        !(dev ?? devOptional ?? optional ?? link),
    )
    .map(([directory, { license }]) => ({
      name: directory.replace(/.*node_modules\//, ''),
      text:
        readLicenseFiles(directory) ||
        `License: ${license ?? 'see the package'}`,
    }));
}

function listFontNotices(): LicenseNotice[] {
  return fs.readdirSync(FONT_LICENSES_DIRECTORY).map(fileName => ({
    name: path.parse(fileName).name,
    text: fs.readFileSync(path.join(FONT_LICENSES_DIRECTORY, fileName), 'utf8'),
  }));
}

/** Joins hard-wrapped lines, so that they fit a phone, and escapes whatever Markdown would format. */
function convertToParagraphs(plainText: string): string {
  return plainText
    .replace(/^\s*[-=*]{3,}\s*$|^#+ /gm, '')
    .split(/\n\s*\n/)
    .map(paragraph =>
      paragraph
        .replace(/\s+/g, ' ')
        .trim()
        .replace(/[!-/:-@[-`{-~]/g, '\\$&'),
    )
    .join('\n\n')
    .trim();
}

function formatSection(names: string[], paragraphs: string): string {
  const isShared = names.length > 1;
  const summary = isShared
    ? `${names[0]} and ${names.length - 1} more`
    : names[0];
  const nameList = isShared
    ? `${convertToParagraphs(names.join(', '))}\n\n`
    : '';
  return `<details>\n<summary>${summary}</summary>\n\n${nameList}${paragraphs}\n\n</details>`;
}

/** Returns the licenses of the fonts and the production dependencies as Markdown. */
export function createLicensesDocument(): string {
  const namesByText = new Map<string, Set<string>>();
  for (const { name, text } of [
    ...listFontNotices(),
    ...listPackageNotices(),
  ]) {
    const paragraphs = convertToParagraphs(text);
    namesByText.set(
      paragraphs,
      (namesByText.get(paragraphs) ?? new Set<string>()).add(name),
    );
  }
  const sections = [...namesByText].map(([paragraphs, names]) =>
    formatSection([...names], paragraphs),
  );
  return [
    'Birchmark is built with these fonts and libraries. Tap a name to read its license.',
    ...sections,
  ].join('\n\n');
}
