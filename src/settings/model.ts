import { z } from 'zod';
import { editorModeSchema } from '../view/model';

export const FONT_SIZE_RANGE = { min: 12, max: 28 };

export const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  fontSize: z
    .number()
    .min(FONT_SIZE_RANGE.min)
    .max(FONT_SIZE_RANGE.max)
    .default(16),
  monospace: z.boolean().default(false),
  defaultMode: editorModeSchema.default('rich'),
  autosave: z.boolean().default(true),
  sortOrder: z.enum(['name', 'modifiedAt']).default('name'),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
