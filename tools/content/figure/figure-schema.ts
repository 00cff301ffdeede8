import * as v from 'valibot';
import { FIGURE_COLORS } from '@/typesetting/figure';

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

const text = v.union([v.string(), v.pipe(v.number(), v.transform(String))]);
const range = v.tuple([v.number(), v.number()]);
const numberTick = v.pipe(
  v.number(),
  v.transform((value) => [value, `$${value}$`] as const),
);
const ticks = v.optional(v.array(v.union([v.tuple([v.number(), text]), numberTick])), []);

const elementFields = v.strictObject({
  type: v.string(),
  values: v.array(v.union([v.number(), v.string()])),
  label: v.optional(text),
  side: v.optional(v.picklist(SIDES)),
  labelAt: v.optional(v.pipe(v.number(), v.minValue(0), v.maxValue(1))),
  text: v.optional(text),
  align: v.optional(v.picklist(['left', 'center', 'right']), 'center'),
  small: v.optional(v.boolean()),
  color: v.optional(v.picklist(FIGURE_COLORS)),
  weight: v.optional(v.picklist(['none', 'thin', 'normal', 'thick'])),
  dashed: v.optional(v.boolean()),
  fill: v.optional(v.picklist(['tint', 'shade', 'solid', 'background', 'hatch'])),
  head: v.optional(v.picklist(['none', 'end', 'both', 'middle'])),
  opaque: v.optional(v.boolean()),
  width: v.optional(v.number()),
  radius: v.optional(v.number()),
  smooth: v.optional(v.boolean()),
  variable: v.optional(v.boolean()),
  rotate: v.optional(v.number(), 0),
  mirror: v.optional(v.boolean()),
  id: v.optional(v.string()),
  domain: v.optional(range),
  fillTo: v.optional(text),
});

/** The first key of an element names its type and holds its values: `{ resistor: [0, 0, 80, 0] }`. */
function normalizeElement(source: unknown): unknown {
  if (typeof source !== 'object' || source === null) return source;
  const [[type, values] = [], ...options] = Object.entries(source);
  return { type, values: [values].flat(2), ...Object.fromEntries(options) };
}

/** A plot or a group, which hold further elements. */
const containerFields = v.strictObject({
  ...elementFields.entries,
  x: v.optional(range),
  y: v.optional(range),
  xLabel: v.optional(text),
  yLabel: v.optional(text),
  xTicks: ticks,
  yTicks: ticks,
  logX: v.optional(v.boolean()),
  logY: v.optional(v.boolean()),
  repeat: v.optional(v.number()),
  step: v.optional(range),
  turn: v.optional(v.number()),
  symmetric: v.optional(v.boolean()),
  draw: v.optional(v.array(v.pipe(v.unknown(), v.transform(normalizeElement), elementFields)), []),
});

export const figureSchema = v.strictObject({
  alt: v.pipe(v.string(), v.trim(), v.minLength(15)),
  draw: v.pipe(v.array(v.pipe(v.unknown(), v.transform(normalizeElement), containerFields)), v.nonEmpty()),
});

export type ElementSource = v.InferOutput<typeof elementFields>;
export type ContainerSource = v.InferOutput<typeof containerFields>;
export type FigureSource = v.InferOutput<typeof figureSchema>;
