import { z } from 'zod';

export const editorModeSchema = z.enum(['rich', 'plain']);

export const fileViewPrefsSchema = z.object({
  /** Null until the user picks a mode for this file. The default mode applies until then. */
  mode: editorModeSchema.nullable(),
  layout: z.enum(['editor', 'split', 'preview']),
  scrollLine: z.number(),
});

export type FileViewPrefs = z.infer<typeof fileViewPrefsSchema>;
export type Layout = FileViewPrefs['layout'];

export const DEFAULT_VIEW_PREFS: FileViewPrefs = {
  mode: null,
  layout: 'editor',
  scrollLine: 1,
};
export const PREFS_KEY_PREFIX = 'prefs:';
