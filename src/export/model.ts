import { z } from 'zod';

export const PAPERS = ['A4', 'B5', 'Letter'] as const;
export const MARGIN_SIDES = ['top', 'right', 'bottom', 'left'] as const;
export const EXPORT_STEPS = ['render', 'convert', 'stamp'] as const;
/** In millimeters. */
export const MARGIN_RANGE = { min: 0, max: 50 };
/** In points. */
export const EXPORT_FONT_SIZE_RANGE = { min: 8, max: 24 };

const marginSchema = z
  .number()
  .min(MARGIN_RANGE.min)
  .max(MARGIN_RANGE.max)
  .default(15);

export const exportOptionsSchema = z.object({
  paper: z.enum(PAPERS).default('A4'),
  margins: z
    .object({
      top: marginSchema,
      right: marginSchema,
      bottom: marginSchema,
      left: marginSchema,
    })
    .prefault({}),
  fontSize: z
    .int()
    .min(EXPORT_FONT_SIZE_RANGE.min)
    .max(EXPORT_FONT_SIZE_RANGE.max)
    .default(11),
  pageNumbers: z.boolean().default(true),
});

export type ExportOptions = z.infer<typeof exportOptionsSchema>;
export type MarginSide = (typeof MARGIN_SIDES)[number];
export type ExportStep = (typeof EXPORT_STEPS)[number];
/** Where a finished PDF goes. */
export type PdfDestination = 'share' | 'print';

export const DEFAULT_EXPORT_OPTIONS: ExportOptions = exportOptionsSchema.parse(
  {},
);

/** Accepts a decimal point or comma. Returns null unless `text` is a number in `MARGIN_RANGE`. */
export function parseMargin(text: string): number | null {
  const decimal = text.trim().replace(',', '.');
  // `Number` alone would also accept "", "1e1" and "0x10".
  return /^[\d.]+$/.test(decimal)
    ? (marginSchema.safeParse(Number(decimal)).data ?? null)
    : null;
}
