/** Circuit symbols after JIS C 0617, as SVG paths centred on the origin with y pointing down. */
export interface SymbolShape {
  stroke: string;
  solid?: string;
  /** Drawn without the symbol's rotation. */
  upright?: string;
  /** Distance from the centre at which a label may start. */
  clearance: number;
  /** Hides wires that pass underneath. */
  opaque?: boolean;
}

export function traceEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0z`;
}

const RING = traceEllipse(0, 0, 13);
const BODY = 'M-16 -6h32v12h-32z';
const BLADE = 'M-13 0L11 -12';
const DIODE = 'M-8 -8v16L8 0zM8 -8v16M-8 0h16';

/** Two-terminal parts. They run along the x axis and their leads start at ±halfLength. */
export const PARTS: Record<string, SymbolShape & { halfLength: number }> = {
  resistor: { halfLength: 16, clearance: 6, stroke: BODY },
  inductor: { halfLength: 18, clearance: 2, stroke: `M-18 0${'a4.5 6 0 0 1 9 0'.repeat(4)}` },
  capacitor: { halfLength: 3.5, clearance: 11, stroke: 'M-3.5 -11v22M3.5 -11v22' },
  battery: { halfLength: 3, clearance: 12, stroke: 'M3 -12v24M-3 -6v12' },
  'ac-source': { halfLength: 13, clearance: 13, stroke: RING, upright: 'M-8 0q4 -9 8 0t8 0' },
  'voltage-source': { halfLength: 13, clearance: 13, stroke: `${RING}M-13 0h26M16 -9h6M19 -12v6` },
  'current-source': { halfLength: 13, clearance: 13, stroke: `${RING}M0 -13v26`, solid: 'M24 0l-7 -3v6z' },
  meter: { halfLength: 13, clearance: 13, stroke: RING },
  lamp: { halfLength: 13, clearance: 13, stroke: `${RING}M-9 -9L9 9M-9 9L9 -9` },
  switch: { halfLength: 13, clearance: 4, stroke: BLADE },
  'closed-switch': { halfLength: 13, clearance: 4, stroke: 'M-13 0L16 -7M13 0v-9' },
  breaker: { halfLength: 13, clearance: 4, stroke: `${BLADE}M9.5 -3.5l7 7M9.5 3.5l7 -7` },
  disconnector: { halfLength: 13, clearance: 4, stroke: `${BLADE}M13 -5v10` },
  fuse: { halfLength: 16, clearance: 6, stroke: `${BODY}M-16 0h32` },
  arrester: { halfLength: 16, clearance: 6, stroke: `${BODY}M-16 0h16`, solid: 'M8 0l-9 -3.5v7z' },
  gap: { halfLength: 11, clearance: 4, stroke: '', solid: 'M-3 0l-8 -4v8zM3 0l8 -4v8z' },
  crystal: { halfLength: 8, clearance: 11, stroke: 'M-8 -8v16M8 -8v16M-4 -11h8v22h-8z' },
  diode: { halfLength: 8, clearance: 8, stroke: DIODE },
  zener: { halfLength: 8, clearance: 8, stroke: `${DIODE}M8 8h-4` },
  thyristor: { halfLength: 8, clearance: 8, stroke: `${DIODE}M8 -3l6 -6v-6` },
  'igbt-switch': {
    halfLength: 12,
    clearance: 2,
    stroke: 'M-12 0L-5 12M12 0L5 12M-10 12h20M-8 16h16M5 16v7',
    solid: 'M12 0l-6.5 5l5 3z',
  },
  transformer: { halfLength: 19, clearance: 12, stroke: traceEllipse(-7, 0, 12) + traceEllipse(7, 0, 12) },
  ct: { halfLength: 0, clearance: 8, stroke: traceEllipse(0, 0, 8) },
};

const BIPOLAR = 'M-20 0h16M-4 -11v22M-4 -4L10 -12v-8M-4 4L10 12v8';
const MOSFET = 'M-20 0h12M-8 -10v20M-3 -13v7M-3 -3.5v7M-3 6v7M-3 -10h13v-10M-3 10h13M-3 0h13v20';
const AND_BODY = 'M-16 -16h16a16 16 0 0 1 0 32h-16zM-30 -10h14M-30 10h14';
const OR_BODY = 'M-18 -16q24 0 34 16q-10 16 -34 16q9 -16 0 -32zM-30 -10h14.5M-30 10h14.5';
const OUTPUT = 'M16 0h14';
const INVERTED_OUTPUT = `${traceEllipse(19.5, 0, 3.5)}M23 0h7`;
const SMALL_RING = traceEllipse(0, 0, 7);

/** Symbols drawn at one point. docs/figures.md lists their pin offsets. */
export const POINT_SYMBOLS: Record<string, SymbolShape> = {
  dot: { clearance: 3, stroke: '', solid: traceEllipse(0, 0, 2.8) },
  terminal: { clearance: 3, stroke: traceEllipse(0, 0, 3), opaque: true },
  ground: { clearance: 6, stroke: 'M0 0v8M-10 8h20M-6.5 12h13M-3 16h6' },
  fault: { clearance: 6, stroke: 'M-6 -6L6 6M-6 6L6 -6' },
  junction: { clearance: 7, stroke: SMALL_RING, opaque: true },
  'into-page': { clearance: 7, stroke: `${SMALL_RING}M-5 -5L5 5M-5 5L5 -5`, opaque: true },
  'out-of-page': { clearance: 7, stroke: SMALL_RING, solid: traceEllipse(0, 0, 2), opaque: true },
  positive: { clearance: 7, stroke: `${SMALL_RING}M-4 0h8M0 -4v8`, opaque: true },
  negative: { clearance: 7, stroke: `${SMALL_RING}M-4 0h8`, opaque: true },
  wye: { clearance: 7, stroke: 'M0 0v7M0 0L-6 -4M0 0L6 -4' },
  delta: { clearance: 7, stroke: 'M0 -7L6 4h-12z' },
  npn: { clearance: 10, stroke: BIPOLAR, solid: 'M10 12l-8.5 -1l3.3 -5.7z' },
  pnp: { clearance: 10, stroke: BIPOLAR, solid: 'M-3 4.6l8.5 1l-3.3 5.7z' },
  nmos: { clearance: 10, stroke: MOSFET, solid: 'M-2 0l7 -3v6z' },
  pmos: { clearance: 10, stroke: MOSFET, solid: 'M9 0l-7 -3v6z' },
  jfet: { clearance: 10, stroke: 'M-20 0h17M-3 -13v26M-3 -9h13v-11M-3 9h13v11', solid: 'M-4 0l-7 -3v6z' },
  opamp: {
    clearance: 16,
    stroke: 'M-20 -22v44L22 0zM-30 -10h10M-30 10h10M22 0h8M-16 -10h6M-16 10h6M-13 7v6',
  },
  and: { clearance: 16, stroke: AND_BODY + OUTPUT },
  nand: { clearance: 16, stroke: AND_BODY + INVERTED_OUTPUT },
  or: { clearance: 16, stroke: OR_BODY + OUTPUT },
  nor: { clearance: 16, stroke: OR_BODY + INVERTED_OUTPUT },
  xor: { clearance: 16, stroke: `${OR_BODY}${OUTPUT}M-23 -16q9 16 0 32` },
  not: { clearance: 14, stroke: `M-12 -14v28L16 0zM-30 0h18${INVERTED_OUTPUT}` },
};
