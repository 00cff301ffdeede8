import { z } from 'zod';
import { FIGURE_COLORS } from '@/rules/figure';

export const SIDES = [
  'top',
  'right',
  'bottom',
  'left',
  'top-right',
  'top-left',
  'bottom-right',
  'bottom-left',
] as const;
export type Side = (typeof SIDES)[number];

const text = z.union([z.string(), z.number().transform(String)]);
const range = z.tuple([z.number(), z.number()]);
const ticks = z
  .array(
    z.union([z.tuple([z.number(), text]), z.number().transform((value) => [value, `$${value}$`] as const)]),
  )
  .default([]);

const elementFields = z.strictObject({
  type: z.string(),
  values: z.array(z.union([z.number(), z.string()])),
  label: text.optional(),
  side: z.enum(SIDES).optional(),
  labelAt: z.number().min(0).max(1).optional(),
  text: text.optional(),
  align: z.enum(['left', 'center', 'right']).default('center'),
  small: z.boolean().optional(),
  color: z.enum(FIGURE_COLORS).optional(),
  weight: z.enum(['none', 'thin', 'normal', 'thick']).optional(),
  dashed: z.boolean().optional(),
  fill: z.enum(['tint', 'solid', 'background']).optional(),
  head: z.enum(['none', 'end', 'both', 'middle']).optional(),
  smooth: z.boolean().optional(),
  variable: z.boolean().optional(),
  rotate: z.number().default(0),
  mirror: z.boolean().optional(),
  id: z.string().optional(),
  domain: range.optional(),
  fillTo: text.optional(),
});

/** The first key of an element names its type and holds its values: `{ resistor: [0, 0, 80, 0] }`. */
function normalizeElement(source: unknown): unknown {
  if (typeof source !== 'object' || source === null) return source;
  const [[type, values] = [], ...options] = Object.entries(source);
  return { type, values: [values].flat(2), ...Object.fromEntries(options) };
}

const plotFields = elementFields.extend({
  x: range.optional(),
  y: range.optional(),
  xLabel: text.optional(),
  yLabel: text.optional(),
  xTicks: ticks,
  yTicks: ticks,
  logX: z.boolean().optional(),
  logY: z.boolean().optional(),
  draw: z.array(z.preprocess(normalizeElement, elementFields)).default([]),
});

export const figureSchema = z.strictObject({
  alt: z.string().trim().min(15),
  draw: z.array(z.preprocess(normalizeElement, plotFields)).min(1),
});

export type ElementSource = z.infer<typeof elementFields>;
export type PlotSource = z.infer<typeof plotFields>;
export type FigureSource = z.infer<typeof figureSchema>;
