export interface WikiLink {
  /** Such as "Note", "Note#Heading" or "image.png". */
  target: string;
  /** The text of a link, or the alternative text of an image. */
  label: string;
  /** True for `![[…]]` with an image's extension. Any other embed is shown as a link. */
  isImage: boolean;
  /** CSS pixels, from `![[image.png|300]]`. */
  width: string | null;
  /** The offset after the closing brackets. */
  end: number;
}

// Inside a table the separator is written "\|". "[[1]](url)" is a Markdown link.
const WIKI_LINK = /(!?)\[\[([^[\]|\n]+?)(?:\\?\|([^[\]\n]*))?\]\](?!\()/y;
const IMAGE_EXTENSION = /\.(a?png|avif|bmp|gif|heic|ico|jfif|jpe?g|svg|webp)$/i;
const IMAGE_SIZE = /^(\d+)(?:x\d+)?$/;

/** Matches `[[target|label]]` or `![[target|label]]` at `start`. */
export function matchWikiLink(text: string, start: number): WikiLink | null {
  WIKI_LINK.lastIndex = start;
  const match = WIKI_LINK.exec(text);
  const target = match?.[2]?.trim();
  if (!match || !target) {
    return null;
  }
  const label = match[3]?.trim() ?? '';
  const isImage = match[1] === '!' && IMAGE_EXTENSION.test(target);
  const width = (isImage && IMAGE_SIZE.exec(label)?.[1]) || null;
  return {
    target,
    label: label && !width ? label : target,
    isImage,
    width,
    end: WIKI_LINK.lastIndex,
  };
}
