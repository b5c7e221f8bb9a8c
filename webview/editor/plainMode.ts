import { HighlightStyle, syntaxHighlighting } from '@codemirror/language';
import type { Extension } from '@codemirror/state';
import { tags } from '@lezer/highlight';

const highlightStyle = HighlightStyle.define([
  { tag: tags.heading, color: 'var(--primary)', fontWeight: '700' },
  { tag: tags.strong, fontWeight: '700' },
  { tag: tags.emphasis, fontStyle: 'italic' },
  { tag: tags.strikethrough, textDecoration: 'line-through' },
  { tag: tags.link, color: 'var(--primary)' },
  { tag: tags.monospace, color: 'var(--syntaxString)' },
  { tag: tags.quote, color: 'var(--onSurfaceVariant)' },
  {
    tag: [
      tags.processingInstruction,
      tags.url,
      tags.labelName,
      tags.contentSeparator,
    ],
    color: 'var(--syntaxMarker)',
  },
]);

export const plainMode: Extension = syntaxHighlighting(highlightStyle);
